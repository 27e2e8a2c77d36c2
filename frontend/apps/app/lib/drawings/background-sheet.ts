import { create } from "zustand"

export const useBackgroundSheetOpen = create(() => false)

export const setBackgroundSheetOpen = (open: boolean): void => useBackgroundSheetOpen.setState(open)
