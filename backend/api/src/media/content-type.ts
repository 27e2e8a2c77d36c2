import type { MediaKind } from "@sitenote/notebook/drawing/media"
import { fileTypeFromBuffer } from "file-type"

export const SNIFFED_BYTES = 64 * 1024
export const UNKNOWN_TYPE = "application/octet-stream"

/** Nothing that a browser would run: no HTML, XML or SVG. */
const SAFE_TYPE = /^(image\/(jpeg|png|webp|tiff|gif|avif|hei[cf])$|video\/|audio\/)/
const TIFF_SIGNATURES = ["II*\0", "MM\0*", "II+\0", "MM\0+"]
const ALIASES: Record<string, string> = {
  "image/apng": "image/png",
  "image/heic-sequence": "image/heic",
  "image/heif-sequence": "image/heif",
}

/** The type that the file's first bytes show. Its name and the sender's word count for nothing. */
export async function sniffContentType(head: Buffer, kind: MediaKind): Promise<string> {
  const found = (await fileTypeFromBuffer(head).catch(() => undefined))?.mime
  // file-type looks for a TIFF's directory, which scanners write at the end of the file.
  const tiff = TIFF_SIGNATURES.includes(head.toString("latin1", 0, 4)) ? "image/tiff" : undefined
  const type = ALIASES[found ?? ""] ?? found ?? tiff
  if (type && SAFE_TYPE.test(type)) {
    // WebM and MP4 look the same with and without a picture.
    return kind === "audio" ? type.replace("video/", "audio/") : type
  }
  // Mail gateways and web scripts put text before a PDF's header, and viewers accept that.
  const isPdf = type === "application/pdf" || ((!type || kind === "pdf") && head.includes("%PDF-"))
  return isPdf && type !== "application/zip" ? "application/pdf" : UNKNOWN_TYPE
}
