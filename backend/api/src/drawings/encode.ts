import type { EncodedImage } from "@sitenote/notebook/drawing/tile-bundle"
import { fromRaster } from "./pictures/picture-file"
import type { Raster } from "./raster"

/** A prime, so that the samples do not line up with a drawing's grid. */
const SAMPLE_STEP = 61

/** Line work as PNG, which is exact and as small as JPEG for it; photos and scans as JPEG. */
export async function encodeRaster(raster: Raster): Promise<EncodedImage> {
  const { flat, opaque } = survey(raster)
  const image = opaque ? fromRaster(raster).removeAlpha() : fromRaster(raster)
  if (flat || !opaque) {
    return { contentType: "image/png", bytes: await image.png({ compressionLevel: 2 }).toBuffer() }
  }
  const bytes = await image.jpeg({ quality: 86, optimiseCoding: false }).toBuffer()
  return { contentType: "image/jpeg", bytes }
}

function survey({ pixels }: Raster): { flat: boolean; opaque: boolean } {
  let samples = 0
  let repeats = 0
  for (let at = 4; at < pixels.length; at += 4 * SAMPLE_STEP) {
    samples++
    if (pixels[at] === pixels[at - 4] && pixels[at + 1] === pixels[at - 3]) repeats++
  }
  let opaque = true
  for (let at = 3; opaque && at < pixels.length; at += 4) opaque = pixels[at] === 255
  return { flat: repeats > samples * 0.7, opaque }
}
