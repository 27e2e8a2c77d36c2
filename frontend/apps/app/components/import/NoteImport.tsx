import type { ReactElement } from "react"

import { useEditor } from "@/lib/editor/context"
import { useImportedPages } from "@/lib/import/arrivals"
import { placeOnPage } from "@/lib/import/import-files"
import { useImporter } from "@/lib/import/use-importer"

import { DropZone } from "./DropZone"

/** Takes files dropped or pasted on the editor, and shows the pages that imports add. */
export function NoteImport(): ReactElement {
  const editor = useEditor()
  const importer = useImporter()
  useImportedPages(editor)
  return <DropZone onFiles={files => placeOnPage(importer, editor, { files })} />
}
