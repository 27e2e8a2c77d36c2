import type { DeviceFile } from "@sitenote/client/media/file-store"
import { File } from "expo-file-system"

/** Describes what a camera or a recorder left at `uri`. */
export async function fileAt(uri: string, name: string, mimeType?: string): Promise<DeviceFile> {
  return { uri, name, mimeType, sizeBytes: new File(uri).size }
}
