import type { SourceSize } from "./tiles"

const POINTS_PER_INCH = 72
const A4_LONG_SIDE_PT = 841.89

/**
 * The size in points of a page made from a picture. A scan keeps the size of its paper, so that
 * lengths measured on it are true. A photo has no paper and gets the long side of A4.
 */
export function picturePageSize(
  pixels: SourceSize,
  scanDpi?: { x: number; y: number }
): SourceSize {
  const photoScale = A4_LONG_SIDE_PT / Math.max(pixels.width, pixels.height)
  return {
    width: pixels.width * (scanDpi ? POINTS_PER_INCH / scanDpi.x : photoScale),
    height: pixels.height * (scanDpi ? POINTS_PER_INCH / scanDpi.y : photoScale),
  }
}
