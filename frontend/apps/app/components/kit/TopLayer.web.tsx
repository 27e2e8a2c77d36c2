import type { ReactNode } from "react"
import { createPortal } from "react-dom"

/** A browser's sheets are attached to the body, so what must cover them is too. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div className="fixed inset-x-0 top-0 z-[10000]">{children}</div>,
    document.body
  )
}
