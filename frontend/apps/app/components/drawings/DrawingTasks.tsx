import { type ReactElement, useEffect } from "react"

import { NoteImport } from "@/components/import/NoteImport"
import { setBackgroundSheetOpen, useBackgroundSheetOpen } from "@/lib/drawings/background-sheet"

import { BackgroundSheet } from "./BackgroundSheet"

const close = (): void => setBackgroundSheetOpen(false)

/** The editor's work with files, which goes on after the panel that started it has closed. */
export function DrawingTasks(): ReactElement {
  const open = useBackgroundSheetOpen()
  useEffect(() => close, [])
  return (
    <>
      <BackgroundSheet open={open} onClose={close} />
      <NoteImport />
    </>
  )
}
