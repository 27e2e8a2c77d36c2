import type { NewNote } from "@sitenote/client/sync-client"
import type { ReactElement } from "react"

import { type Arrival, importIntoFolder } from "@/lib/import/import-files"
import { useT } from "@/lib/import/strings"
import { useImporter } from "@/lib/import/use-importer"
import { openNote } from "@/lib/notes/open"

import { DropZone } from "./DropZone"
import { SourceSheet } from "./SourceSheet"

interface FolderImportProps {
  folder: NewNote["folder"]
  open: boolean
  onClose: () => void
}

/** Turns files into notes of a folder: from a sheet, and in a browser by drop or paste. */
export function FolderImport({ folder, ...sheet }: FolderImportProps): ReactElement {
  const t = useT()
  const importer = useImporter()
  async function receive(arrival: Arrival): Promise<void> {
    const note = await importIntoFolder(importer, folder, arrival)
    if (note) openNote(note.id)
  }
  return (
    <>
      <SourceSheet {...sheet} title={t("import")} onPick={receive} />
      <DropZone onFiles={files => receive({ files })} />
    </>
  )
}
