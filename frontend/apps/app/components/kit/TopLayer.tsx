import type { ReactNode } from "react"

/** On a phone, what is drawn last at the root is already above the sheets. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children
}
