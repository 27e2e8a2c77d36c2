import { useWindowDimensions } from "react-native"

const WIDE_FROM = 900

/** Whether there is room to dock a panel beside the content. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM
}
