import { type Box, grow } from "../../geometry/box"
import { scaleOf } from "../../geometry/matrix"
import { decodeInk, walkInk } from "../../ink/codec"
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
  const [a, b, c, d, e, f] = stroke.transform
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity }
  let count = 0
  let lastX = 0
  let lastY = 0
  let longestStep = 0
  const include = (ownX: number, ownY: number): void => {
    const x = a * ownX + c * ownY + e
    const y = b * ownX + d * ownY + f
    if (x < box.minX) box.minX = x
    if (x > box.maxX) box.maxX = x
    if (y < box.minY) box.minY = y
    if (y > box.maxY) box.maxY = y
    const step = (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY)
    if (count++ > 0 && step > longestStep) longestStep = step
    lastX = x
    lastY = y
  }
  const radius = (stroke.width * scaleOf(stroke.transform)) / 2
  const reach = (stroke.pen ?? "pressure") === "pressure" ? radius * WIDEST : radius

  if (stroke.cuts.length === 0) walkInk(stroke.ink, include)
  if (count > 0 && count < 3) return grow(box, reach)
  const swing = Math.sqrt(longestStep) * MOST_SWING
  if (count > 0 && swing <= radius * 2) return grow(box, reach + swing)

  const lines = uncutLines(spineOf(decodeInk(stroke.ink), stroke), stroke.cuts)
  for (const line of lines) for (const { x, y } of line) include(x, y)
  return lines.length > 0 ? grow(box, reach) : null
}
