import { useMediaLibrary } from "@/lib/media/library"
import { useClient } from "@/lib/sync/hooks"

import type { Importer } from "./import-files"

export function useImporter(): Importer {
  return { client: useClient(), media: useMediaLibrary() }
}
