import { createContext, type ReactNode } from "react"

export const InsideSheet = createContext(false)

/** What the phone's and the browser's sheet frames both take. A frame is open while mounted. */
export interface SheetFrameProps {
  label: string
  onClose: () => void
  header: ReactNode
  children: ReactNode
}

export const SHEET_MAX_WIDTH = 520
