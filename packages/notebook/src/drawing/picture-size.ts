import type { SourceSize } from "./tiles"

const POINTS_PER_INCH = 72
const A4_LONG_SIDE_PT = 841.89

/**
 * The size in points of a page made from a picture. A scan keeps the size of its paper, so that
 * lengths measured on it are true. A photo has no paper and gets the long side of A4.
 */
export function picturePageSize(pixels: SourceSize, scanDpi?: number): SourceSize {
  const scale = scanDpi
    ? POINTS_PER_INCH / scanDpi
    : A4_LONG_SIDE_PT / Math.max(pixels.width, pixels.height)
  return { width: pixels.width * scale, height: pixels.height * scale }
}

/** Short and long sides in millimetres: ISO A, JIS B, and the American sheets. */
const PAPERS_MM = [
  ...[0, 1, 2, 3, 4, 5].map(n => [841, 1189].map(side => side / Math.SQRT2 ** n)),
  ...[0, 1, 2, 3, 4, 5].map(n => [1030, 1456].map(side => side / Math.SQRT2 ** n)),
  [216, 279],
  [216, 356],
  [279, 432],
  [559, 864],
  [610, 914],
]

/** Cameras write a resolution too, so it is believed only if it gives a sheet of real paper. */
export function isPaperSized(pixels: SourceSize, dpi: number): boolean {
  const sides = [pixels.width, pixels.height].sort((a, b) => a - b).map(n => (n / dpi) * 25.4)
  return PAPERS_MM.some(paper => paper.every((mm, i) => Math.abs(sides[i]! / mm - 1) < 0.02))
}
