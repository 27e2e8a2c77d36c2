import { boxAround, centreOf, cornersOf } from "../geometry/box"
import { about, rotation, transformPoint, type Vec } from "../geometry/matrix"
import { distanceToSegment } from "../hit/segments"

const SAMPLES = 64
/** A shape this close to level, plumb or (for a line) diagonal was meant to be. */
const ANGLE_TOLERANCE = (5 * Math.PI) / 180
const ELLIPSE_SEGMENTS = 96

export interface Snapped {
  shape: "line" | "rectangle" | "ellipse"
  points: Vec[]
}

const gap = (a: Vec, b: Vec): number => Math.hypot(a.x - b.x, a.y - b.y)
const mean = (values: number[]): number => values.reduce((sum, v) => sum + v, 0) / values.length

function roundAngle(angle: number, step: number, tolerance: number): number {
  const nearest = Math.round(angle / step) * step
  return Math.abs(nearest - angle) <= tolerance ? nearest : angle
}

/** A straight line, made level, plumb or diagonal if it nearly is. */
export function snapLine(from: Vec, to: Vec): Vec[] {
  const angle = Math.atan2(to.y - from.y, to.x - from.x)
  const snapped = roundAngle(angle, Math.PI / 4, ANGLE_TOLERANCE / 2)
  const length = gap(from, to)
  return [from, { x: from.x + length * Math.cos(snapped), y: from.y + length * Math.sin(snapped) }]
}

/** Evenly spaced, so that a slow part of the stroke weighs no more than a quick one. */
function resample(points: readonly Vec[]): Vec[] {
  const steps = points.map((point, i) => gap(points[i - 1] ?? point, point))
  const spacing = (mean(steps) * steps.length) / SAMPLES
  const even = [points[0]!]
  let walked = 0
  steps.forEach((step, i) => {
    for (; step > 0 && even.length * spacing <= walked + step;) {
      const t = (even.length * spacing - walked) / step
      const [a, b] = [points[i - 1]!, points[i]!]
      even.push({ x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t })
    }
    walked += step
  })
  return even
}

const lengthOf = (points: Vec[]): number =>
  points.reduce((sum, point, i) => sum + gap(points[i - 1] ?? point, point), 0)

/** The outline, turned by `angle`, that fills the stroke's bounds; and how far the stroke is off it. */
function fit(
  shape: "rectangle" | "ellipse",
  points: Vec[],
  angle: number
): Snapped & { error: number } {
  const level = rotation(-angle)
  const upright = points.map(point => transformPoint(level, point))
  const box = boxAround(upright)
  const centre = centreOf(box)
  let [rx, ry] = [box.maxX - centre.x, box.maxY - centre.y]
  const offsets = upright.map(point => {
    const [x, y] = [Math.abs(point.x - centre.x), Math.abs(point.y - centre.y)]
    if (shape === "rectangle") return Math.min(rx - x, ry - y)
    const radius = Math.hypot(x / rx, y / ry)
    return (Math.abs(radius - 1) * radius) / Math.hypot(x / rx ** 2, y / ry ** 2)
  })
  const error = mean(offsets) / Math.sqrt(rx * ry)
  if (Math.abs(rx - ry) < 0.1 * Math.max(rx, ry)) rx = ry = (rx + ry) / 2
  const outline =
    shape === "rectangle"
      ? cornersOf(box)
      : Array.from({ length: ELLIPSE_SEGMENTS }, (_, i) => {
          const turn = (2 * Math.PI * i) / ELLIPSE_SEGMENTS
          return { x: centre.x + rx * Math.cos(turn), y: centre.y + ry * Math.sin(turn) }
        })
  const back = rotation(angle)
  const closed = [...outline, outline[0]!].map(point => transformPoint(back, point))
  return { shape, points: closed, error: Number.isNaN(error) ? Infinity : error }
}

function bestFit(shape: "rectangle" | "ellipse", points: Vec[]): Snapped & { error: number } {
  const angles = Array.from({ length: 45 }, (_, i) => (i * Math.PI) / 90)
  const fits = angles.map(angle => ({ angle, ...fit(shape, points, angle) }))
  const {
    angle,
    error,
    points: outline,
  } = fits.reduce((best, each) => (each.error < best.error ? each : best))
  const squared = roundAngle(angle, Math.PI / 2, 1.5 * ANGLE_TOLERANCE)
  const level = about(rotation(squared - angle), centreOf(boxAround(outline)))
  return { shape, error, points: outline.map(point => transformPoint(level, point)) }
}

/** The line, rectangle or ellipse that a stroke was meant to be, if it is close to one. */
export function recogniseShape(stroke: readonly Vec[]): Snapped | null {
  const [first, last] = [stroke[0], stroke[stroke.length - 1]]
  if (!first || !last) return null
  const points = resample(stroke)
  const length = lengthOf(points)
  if (length === 0) return null

  const span = gap(first, last)
  const straight = points.every(point => distanceToSegment(point, first, last) < 0.07 * span)
  if (straight && length < 1.25 * span) return { shape: "line", points: snapLine(first, last) }
  if (span > 0.18 * length) return null

  const [rectangle, ellipse] = [bestFit("rectangle", points), bestFit("ellipse", points)]
  const { error, ...best } = rectangle.error < ellipse.error ? rectangle : ellipse
  const laps = length / lengthOf(best.points)
  return error < 0.085 && laps > 0.78 && laps < 1.3 ? best : null
}
