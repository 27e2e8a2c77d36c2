import type { DeviceFile } from "@sitenote/client/media/file-store"
import type { ReactElement } from "react"

export interface DropZoneProps {
  onFiles: (files: DeviceFile[]) => Promise<unknown>
}

/** Files are dropped and pasted only in a browser. */
export function DropZone(_props: DropZoneProps): ReactElement | null {
  return null
}
