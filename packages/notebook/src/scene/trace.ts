import { writeCentreLine, writeOutline } from "../draw/ink/outline"
import { PathWriter } from "../draw/ink/path-writer"
import { distance, type Sample, simplify } from "../draw/ink/samples"
import type { Nib } from "../draw/ink/spine"
import { linesWithin, uncutLines } from "../draw/ink/visible-lines"
import type { Box } from "../geometry/box"
import { IDENTITY, type Matrix, multiply, scaleOf } from "../geometry/matrix"
import { positions, readPositions } from "../ink/codec"
import type { Stroke } from "../items/item"
import { type Lens, PIXEL } from "./lens"
import { placedSpine } from "./spine-cache"

/** Below this width, pressure cannot be seen. */
const THINNEST_OUTLINE = 1.5 * PIXEL
/** Far-off ink stays faintly there, however fine the pen. */
const THINNEST_LINE = 0.5 * PIXEL
/** Below this size, neither can the smoothing of a thin stroke. */
const LARGEST_SKETCH = 32 * PIXEL

const TOLERANCE = 0.15 * PIXEL
const SKETCH_TOLERANCE = 0.3 * PIXEL
const SKETCH_STEP = 0.75 * PIXEL
const LEAST_CURVE = 4 * PIXEL

export const createScreenPath = (): PathWriter => new PathWriter(1, LEAST_CURVE)

/** The width to stroke a centre line with, or null where the ink is drawn as an outline. */
export function lineWidthOf(nib: Nib & { transform?: Matrix }, lens: Lens): number | null {
  const width = nib.width * scaleOf(nib.transform ?? IDENTITY) * lens.scale
  if ((nib.pen ?? "pressure") === "pressure" && width >= THINNEST_OUTLINE) return null
  return Math.round(Math.max(width, THINNEST_LINE) * 4) / 4
}

/** Adds a stroke to a path, in no more detail than the lens can show. */
export function traceStroke(
  path: PathWriter,
  stroke: Stroke,
  bounds: Box,
  lens: Lens,
  lineWidth: number | null
): void {
  const matrix = multiply(lens.matrix, stroke.transform)
  const size = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * lens.scale
  const isThin = lineWidth !== null && lineWidth < THINNEST_OUTLINE
  if (isThin && size < LARGEST_SKETCH && stroke.cuts.length === 0) {
    return sketch(path, stroke.ink, matrix)
  }
  for (const line of uncutLines(placedSpine(stroke, matrix), stroke.cuts)) {
    traceLine(path, line, lens, lineWidth)
  }
}

/** `line` is in path units. Only what can touch the lens is written. */
export function traceLine(
  path: PathWriter,
  line: readonly Sample[],
  lens: Lens,
  lineWidth: number | null
): void {
  const write = lineWidth === null ? writeOutline : writeCentreLine
  for (const part of linesWithin(simplify(line, TOLERANCE), lens.box)) write(path, part)
}

/** Straight from the stored points: this is what a whole drawing's worth of notes goes through. */
function sketch(path: PathWriter, ink: string, matrix: Matrix): void {
  const count = readPositions(ink)
  const a = matrix[0] / 100
  const b = matrix[1] / 100
  const c = matrix[2] / 100
  const d = matrix[3] / 100
  const leastStep = SKETCH_STEP * SKETCH_STEP
  const samples: Sample[] = []
  let keptX = Infinity
  let keptY = Infinity
  for (let i = 0; i < count; i += 2) {
    const x = a * positions[i]! + c * positions[i + 1]! + matrix[4]
    const y = b * positions[i]! + d * positions[i + 1]! + matrix[5]
    if (i < count - 2 && (x - keptX) * (x - keptX) + (y - keptY) * (y - keptY) < leastStep) continue
    samples.push({ x: Math.round(x) | 0, y: Math.round(y) | 0, radius: 0, at: 0 })
    keptX = x
    keptY = y
  }

  const kept = simplify(samples, SKETCH_TOLERANCE)
  const first = kept[0]!
  path.moveTo(first)
  // A hairline has next to no caps, so a dot needs some length to show.
  if (kept.length < 3 && distance(first, kept[kept.length - 1]!) < PIXEL / 2) {
    path.lineTo({ x: first.x + PIXEL / 2, y: first.y })
  } else for (let i = 1; i < kept.length; i++) path.lineTo(kept[i]!)
}
