import { type Box, boxAround, grow } from "../../geometry/box"
import { scaleOf } from "../../geometry/matrix"
import { decodeInk, positions, readPositions } from "../../ink/codec"
import type { Stroke } from "../../items/item"
import type { PathDrawable } from "../drawable"
import { writeCentreLine, writeOutline } from "../ink/outline"
import { inkDrawable } from "../ink/paint"
import { PathWriter } from "../ink/path-writer"
import { simplify } from "../ink/samples"
import { spineOf, WIDEST } from "../ink/spine"
import { transformLine, uncutLines } from "../ink/visible-lines"

/** How far an exported edge may stray, as a share of the pen's width. */
const TOLERANCE = 0.015

/** The most that a curve swings out from the points it joins, as a share of their spacing. */
const MOST_SWING = 0.15

/** In full detail, for a reader that may be zoomed to any size. The screen has `traceStroke`. */
export function drawStroke(stroke: Stroke): PathDrawable[] {
  const spine = spineOf(decodeInk(stroke.ink), stroke)
  const lines = uncutLines(spine, stroke.cuts).map(line => transformLine(stroke.transform, line))
  if (lines.length === 0) return []
  const width = stroke.width * scaleOf(stroke.transform)
  const even = spine.every(sample => sample.radius === spine[0]!.radius)
  const path = new PathWriter(width < 1 ? 1000 : 100, width / 4)
  const write = even ? writeCentreLine : writeOutline
  for (const line of lines) write(path, simplify(line, Math.min(width, 4) * TOLERANCE))
  return [inkDrawable(path.toString(), stroke, even ? lines[0]![0]!.radius * 2 : null)]
}

/** Holds all that is left of the stroke. An uncut one is measured without working out its curve. */
export function strokeBounds(stroke: Stroke): Box | null {
  const radius = (stroke.width * scaleOf(stroke.transform)) / 2
  const reach = (stroke.pen ?? "pressure") === "pressure" ? radius * WIDEST : radius
  if (stroke.cuts.length === 0) {
    const { box, swing } = measurePoints(stroke)
    if (swing <= radius * 2) return grow(box, reach + swing)
  }
  const lines = uncutLines(spineOf(decodeInk(stroke.ink), stroke), stroke.cuts)
  if (lines.length === 0) return null
  return grow(boxAround(transformLine(stroke.transform, lines.flat())), reach)
}

/** The box of the stored points on the sheet, and how far the curve through them may leave it. */
function measurePoints({ ink, transform }: Stroke): { box: Box; swing: number } {
  const count = readPositions(ink)
  const a = transform[0]
  const b = transform[1]
  const c = transform[2]
  const d = transform[3]
  let lastX = a * positions[0]! + c * positions[1]!
  let lastY = b * positions[0]! + d * positions[1]!
  let minX = lastX
  let maxX = lastX
  let minY = lastY
  let maxY = lastY
  let longestStep = 0
  for (let i = 2; i < count; i += 2) {
    const x = a * positions[i]! + c * positions[i + 1]!
    const y = b * positions[i]! + d * positions[i + 1]!
    if (x < minX) minX = x
    else if (x > maxX) maxX = x
    if (y < minY) minY = y
    else if (y > maxY) maxY = y
    const step = (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY)
    if (step > longestStep) longestStep = step
    lastX = x
    lastY = y
  }
  const box = {
    minX: minX / 100 + transform[4],
    minY: minY / 100 + transform[5],
    maxX: maxX / 100 + transform[4],
    maxY: maxY / 100 + transform[5],
  }
  return { box, swing: count > 4 ? (Math.sqrt(longestStep) / 100) * MOST_SWING : 0 }
}
