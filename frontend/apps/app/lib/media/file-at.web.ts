import type { DeviceFile } from "@sitenote/client/media/file-store"

export async function fileAt(uri: string, name: string, mimeType?: string): Promise<DeviceFile> {
  const blob = await (await fetch(uri)).blob()
  return { uri, name, mimeType: mimeType ?? blob.type, sizeBytes: blob.size, blob }
}
