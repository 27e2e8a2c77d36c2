import { LEVEL_STEP, type Tile } from "./tiles"

/**
 * Many tiles in one reply: a run of records, each a header and an image. The header holds the
 * format's version, the image type and the level in steps (a byte each), then the column and row (two bytes
 * each) and the image's length (four), big-endian.
 */

export const TILE_BUNDLE_TYPE = "application/vnd.sitenote.tiles"
export const MOST_TILES_IN_BUNDLE = 64

const VERSION = 1
const HEADER_BYTES = 11
const IMAGE_TYPES = ["image/png", "image/jpeg"] as const

export interface EncodedImage {
  contentType: (typeof IMAGE_TYPES)[number]
  bytes: Uint8Array
}

export interface TileImage extends EncodedImage {
  tile: Tile
}

export function encodeTileBundle(images: readonly TileImage[]): Uint8Array<ArrayBuffer> {
  const total = images.reduce((sum, image) => sum + HEADER_BYTES + image.bytes.length, 0)
  const bundle = new Uint8Array(total)
  const view = new DataView(bundle.buffer)
  let at = 0
  for (const { tile, contentType, bytes } of images) {
    bundle.set([VERSION, IMAGE_TYPES.indexOf(contentType), tile.level / LEVEL_STEP], at)
    view.setUint16(at + 3, tile.column)
    view.setUint16(at + 5, tile.row)
    view.setUint32(at + 7, bytes.length)
    bundle.set(bytes, at + HEADER_BYTES)
    at += HEADER_BYTES + bytes.length
  }
  return bundle
}

export function decodeTileBundle(bundle: Uint8Array): TileImage[] {
  const view = new DataView(bundle.buffer, bundle.byteOffset, bundle.byteLength)
  const images: TileImage[] = []
  for (let at = 0; at < bundle.length;) {
    const start = at + HEADER_BYTES
    if (start > bundle.length) throw new Error("The tile bundle is cut short")
    const contentType = IMAGE_TYPES[view.getUint8(at + 1)]
    if (view.getUint8(at) !== VERSION || !contentType) throw new Error("Unknown tile bundle format")
    const end = start + view.getUint32(at + 7)
    if (end > bundle.length) throw new Error("The tile bundle is cut short")
    images.push({
      tile: {
        level: view.getUint8(at + 2) * LEVEL_STEP,
        column: view.getUint16(at + 3),
        row: view.getUint16(at + 5),
      },
      contentType,
      bytes: bundle.subarray(start, end),
    })
    at = end
  }
  return images
}
