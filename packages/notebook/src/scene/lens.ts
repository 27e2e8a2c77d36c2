import type { Box } from "../geometry/box"
import { type Matrix, multiply, scaleOf, scaling } from "../geometry/matrix"

/** Screen paths are in whole eighths of a device pixel: short to print, and exact at any zoom. */
export const PIXEL = 8

/** How one `<Svg>` sees the sheet. */
export interface Lens {
  /** From the sheet to path units. */
  matrix: Matrix
  /** Path units to a point. */
  scale: number
  /** What the `<Svg>` shows, in path units. */
  box: Box
}

/** `toSurface` takes the sheet to a surface of `width` by `height` dp. */
export function createLens(
  toSurface: Matrix,
  { width, height }: { width: number; height: number },
  pixelRatio: number
): Lens {
  const units = PIXEL * pixelRatio
  const matrix = multiply(scaling(units), toSurface)
  const box = { minX: 0, minY: 0, maxX: width * units, maxY: height * units }
  return { matrix, scale: scaleOf(matrix), box }
}
