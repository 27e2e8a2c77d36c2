import type { Box } from "../geometry/box"
import { IDENTITY, invert, type Matrix, multiply, scaling } from "../geometry/matrix"
import { type DrawingBackground, sheetToShown } from "../model/page"

/** How a PDF page says which part of its plane is shown, and which way up. */
export interface PdfPageFrame {
  /** The CropBox within the MediaBox, in the PDF's coordinates, where y runs upwards. */
  box: Box
  rotate: 0 | 90 | 180 | 270
}

type Placement = Pick<DrawingBackground, "widthPt" | "heightPt" | "alignment">

/** From a source page as the unit square, upright, to the sheet that it is the background of. */
export function sourceToSheet({ widthPt, heightPt, alignment = IDENTITY }: Placement): Matrix {
  return multiply(alignment, scaling(widthPt, heightPt))
}

/**
 * From a PDF page's own coordinates to the sheet. Tiles stretch the same box over the same size,
 * which is where UserUnit comes in: it is part of the background's `widthPt` and `heightPt`.
 */
export function pdfToSheet({ box, rotate }: PdfPageFrame, background: Placement): Matrix {
  const width = box.maxX - box.minX
  const height = box.maxY - box.minY
  const toUnitSquare: Matrix = [1 / width, 0, 0, -1 / height, -box.minX / width, box.maxY / height]
  const upright = sheetToShown({ widthPt: 1, heightPt: 1, rotation: rotate })
  return multiply(sourceToSheet(background), multiply(upright, toUnitSquare))
}

/** From an earlier revision's unit square to the current one's, as compare tiles take it. */
export function revisionMatrix(earlier: Placement, current: Placement): Matrix {
  return multiply(invert(sourceToSheet(current)), sourceToSheet(earlier))
}
