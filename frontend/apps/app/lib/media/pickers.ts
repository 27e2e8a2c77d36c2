import type { DeviceFile } from "@sitenote/client/media/file-store"
import dayjs from "dayjs"
import { getDocumentAsync } from "expo-document-picker"
import * as ImagePicker from "expo-image-picker"

import { ensurePermission } from "@/lib/permissions/ensure"

import { fileAt } from "./file-at"

/** Full quality in the format it was shot in, so the system hands over the bytes untouched. */
const UNTOUCHED: ImagePicker.ImagePickerOptions = {
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
}

interface Picked {
  uri: string
  mimeType?: string
  file?: Blob
}

async function deviceFileOf({ uri, mimeType, file }: Picked, name: string): Promise<DeviceFile> {
  return file
    ? { uri, name, mimeType, sizeBytes: file.size, blob: file }
    : fileAt(uri, name, mimeType)
}

function filesOf({ assets }: ImagePicker.ImagePickerResult): Promise<DeviceFile[]> {
  const unnamed = (uri: string) =>
    dayjs().format("YYYY-MM-DD HHmmss") + (/\.\w+$/.exec(uri)?.[0] ?? "")
  return Promise.all(
    (assets ?? []).map(asset => deviceFileOf(asset, asset.fileName ?? unnamed(asset.uri)))
  )
}

/** Each picker gives no files when the user backs out. */
export async function pickDocuments(mimeTypes: string[], multiple = true): Promise<DeviceFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false })
  return Promise.all((assets ?? []).map(asset => deviceFileOf(asset, asset.name)))
}

export async function pickFromLibrary(
  mediaTypes: ImagePicker.MediaType[] = ["images"]
): Promise<DeviceFile[]> {
  const options = { mediaTypes, allowsMultipleSelection: true, orderedSelection: true }
  return filesOf(await ImagePicker.launchImageLibraryAsync({ ...UNTOUCHED, ...options }))
}

export async function takePhoto(): Promise<DeviceFile[]> {
  if (!(await ensurePermission("camera", ImagePicker.requestCameraPermissionsAsync))) return []
  return filesOf(await ImagePicker.launchCameraAsync({ ...UNTOUCHED, mediaTypes: ["images"] }))
}
