import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import sharp, { type Sharp } from "sharp"
import type { Raster, Region } from "../raster"

const BLOCK_PIXELS = 256

/** Writes a picture once as a tiled TIFF at every half size, so that a tile decodes only itself. */
export function writePyramid(picture: Sharp, lossy: boolean, file: string): Promise<unknown> {
  return picture
    .tiff({
      tile: true,
      pyramid: true,
      tileWidth: BLOCK_PIXELS,
      tileHeight: BLOCK_PIXELS,
      compression: lossy ? "jpeg" : "deflate",
      quality: 95,
    })
    .toFile(file)
}

export function openPyramid(file: string, halvings = 0): Sharp {
  return sharp(file, { page: halvings, sequentialRead: false, limitInputPixels: false })
}

export async function readPyramid(
  file: string,
  native: SourceSize,
  { whole, rect }: Region
): Promise<Raster> {
  const { pages = 1 } = await openPyramid(file).metadata()
  const shrink = Math.min(native.width / whole.width, native.height / whole.height)
  const halvings = Math.min(pages - 1, Math.max(0, Math.floor(Math.log2(shrink))))
  return toRaster(
    openPyramid(file, halvings)
      .resize(whole.width, whole.height, { fit: "fill" })
      .extract({ left: rect.x, top: rect.y, width: rect.width, height: rect.height })
  )
}

export async function toRaster(picture: Sharp): Promise<Raster> {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: data }
}
