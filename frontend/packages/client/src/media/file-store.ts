import type { EncodedImage } from "@sitenote/notebook/drawing/tile-bundle"

/** A file that a picker, a camera or a recorder handed over. It may vanish once the app closes. */
export interface DeviceFile {
  name: string
  sizeBytes: number
  mimeType?: string
  uri: string
  /** In a browser, the bytes behind `uri`. */
  blob?: Blob
}

export interface NamedImage extends EncodedImage {
  name: string
}

export interface WrittenImages {
  /** Ready to show before `stored` settles. */
  uris: string[]
  stored: Promise<void>
}

/**
 * One person's files on this device, where the system does not evict them. They lie in flat
 * folders, and a folder is the unit of removal.
 */
export interface FileStore {
  /** Copies a file in. It is whole or absent, never cut short. */
  adopt(folder: string, name: string, file: DeviceFile): Promise<void>
  download(folder: string, name: string, url: string): Promise<void>
  write(folder: string, images: readonly NamedImage[]): WrittenImages
  list(folder: string): Promise<string[]>
  /** An address to show or play each file from; undefined for one that is not here. */
  find(folder: string, names: readonly string[]): Promise<(string | undefined)[]>
  read(folder: string, name: string, start: number, length: number): Promise<ArrayBuffer>
  sha256(folder: string, name: string): Promise<string>
  remove(folder: string): Promise<void>
}

export const originalFolder = (mediaId: string): string => `${mediaId}_original`

export const pageFolder = (mediaId: string, pageIndex: number): string => `${mediaId}_${pageIndex}`

export const mediaIdOfFolder = (folder: string): string => folder.slice(0, folder.indexOf("_"))

/** Phones' players tell a format from the extension, so that much of the user's name is kept. */
export const originalName = (name: string): string =>
  `original${/\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? ""}`
