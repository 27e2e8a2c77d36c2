import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import type { Box } from "@sitenote/notebook/geometry/box"
import type { Sharp } from "sharp"
import { decoding } from "../drawings/pictures/picture-file"
import type { EmbeddedPicture } from "./job"

const PNG_SIGNATURE_BYTES = 8
const LONGEST_JPEG_SIDE = 65_500

export interface Cutting {
  /** The upright picture's resolution. */
  pixels: SourceSize
  crop: Box
  /** Photos go in as JPEG; scans and line work without loss. */
  lossy: boolean
  /** For a raster export, which has no use for more. */
  longSide?: number
}

/** Encodes the cropped pixels afresh, so that neither the rest nor EXIF reaches the export. */
export function embedPicture(picture: Sharp, cutting: Cutting): Promise<EmbeddedPicture> {
  return decoding(async () => {
    const { hasAlpha, channels } = await picture.metadata()
    const area = cropArea(cutting)
    const { longSide = Math.max(area.width, area.height) } = cutting
    const cut = picture
      .extract(area)
      .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })

    const grey = channels < 3
    const format = cutting.lossy && longSide <= LONGEST_JPEG_SIDE ? "jpeg" : "png"
    const colour = cut
      .clone()
      .removeAlpha()
      .toColourspace(grey ? "b-w" : "srgb")
    const encoded = format === "jpeg" ? colour.jpeg({ quality: 92 }) : colour.png()
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true })
    const mask = hasAlpha && cut.clone().extractChannel("alpha").toColourspace("b-w").png()
    return {
      width: info.width,
      height: info.height,
      format,
      grey,
      bytes: format === "jpeg" ? data : compressedRows(data),
      alpha: mask ? compressedRows(await mask.toBuffer()) : undefined,
    }
  })
}

function cropArea({ pixels, crop }: Cutting): SourceSize & { left: number; top: number } {
  const left = Math.min(pixels.width - 1, Math.round(crop.minX * pixels.width))
  const top = Math.min(pixels.height - 1, Math.round(crop.minY * pixels.height))
  return {
    left,
    top,
    width: Math.max(1, Math.round(crop.maxX * pixels.width) - left),
    height: Math.max(1, Math.round(crop.maxY * pixels.height) - top),
  }
}

/** A PNG's IDAT chunks, joined, are a Flate stream with predictors just as PDF defines it. */
function compressedRows(png: Buffer): Buffer {
  const chunks: Buffer[] = []
  for (let at = PNG_SIGNATURE_BYTES; at < png.length; at += png.readUInt32BE(at) + 12) {
    const data = png.subarray(at + 8, at + 8 + png.readUInt32BE(at))
    if (png.toString("latin1", at + 4, at + 8) === "IDAT") chunks.push(data)
  }
  return Buffer.concat(chunks)
}
