import type { SourceRect, SourceSize } from "@sitenote/notebook/drawing/tiles"

/** Rows of RGBA bytes. */
export interface Raster extends SourceSize {
  pixels: Uint8Array
}

/** The part `rect` of a page that is stretched to `whole` pixels. */
export interface Region {
  whole: SourceSize
  rect: SourceRect
}

export const wholeRegion = (whole: SourceSize): Region => ({
  whole,
  rect: { x: 0, y: 0, ...whole },
})
