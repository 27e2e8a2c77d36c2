import type { Drawable } from "../draw/drawable"
import { drawableBounds } from "../draw/drawable-bounds"
import type { Sample } from "../draw/ink/samples"
import { spineOf } from "../draw/ink/spine"
import { transformLine, uncutLines } from "../draw/ink/visible-lines"
import { cornersOf } from "../geometry/box"
import { IDENTITY, scaleOf, transformPoint, type Vec } from "../geometry/matrix"
import { decodeInk } from "../ink/codec"
import type { Item, Stroke } from "../items/item"
import type { PageScene } from "../scene/page-scene"
import { distanceToSegment, encloses } from "./segments"

const CURVE_STEPS = 6

/** A visible part of an item, as a line on the sheet. */
export interface Figure {
  points: readonly Vec[]
  /** Half the line's width. */
  radius: number
  /** What the line encloses belongs to it too. */
  solid: boolean
}

/** The curve that is drawn, cuts aside, on the sheet. */
export const centreLineOf = (stroke: Stroke): Sample[] =>
  transformLine(stroke.transform, spineOf(decodeInk(stroke.ink), stroke))

export const radiusOf = (stroke: Stroke): number => (stroke.width * scaleOf(stroke.transform)) / 2

function pointOnCurve(controls: Vec[], t: number): Vec {
  if (controls.length === 1) return controls[0]!
  const nearer = controls.slice(1).map(({ x, y }, i) => ({
    x: controls[i]!.x * (1 - t) + x * t,
    y: controls[i]!.y * (1 - t) + y * t,
  }))
  return pointOnCurve(nearer, t)
}

function flatten(d: string): Vec[][] {
  const lines: Vec[][] = []
  for (const [, command, args] of d.matchAll(/([MLQCZ])([^MLQCZ]*)/g)) {
    if (command === "M") lines.push([])
    const line = lines[lines.length - 1]!
    const numbers = (args!.match(/-?\d*\.?\d+(e[-+]?\d+)?/g) ?? []).map(Number)
    const pairs = numbers.flatMap((x, i) => (i % 2 === 0 ? { x, y: numbers[i + 1]! } : []))
    const degree = command === "C" ? 3 : command === "Q" ? 2 : 1
    if (command === "Z") line.push(line[0]!)
    else if (degree === 1) for (const pair of pairs) line.push(pair)
    for (let i = 0; degree > 1 && i < pairs.length; i += degree) {
      const controls = [line[line.length - 1]!, ...pairs.slice(i, i + degree)]
      for (let s = 1; s <= CURVE_STEPS; s++) line.push(pointOnCurve(controls, s / CURVE_STEPS))
    }
  }
  return lines
}

function figuresOfDrawable(drawable: Drawable): Figure[] {
  const { transform = IDENTITY } = drawable
  const placed = (line: Vec[]): Vec[] => line.map(point => transformPoint(transform, point))
  if (drawable.type === "path") {
    const radius = ((drawable.strokeWidth ?? 0) * scaleOf(transform)) / 2
    const solid = drawable.fill !== undefined
    return flatten(drawable.d).map(line => ({ points: placed(line), radius, solid }))
  }
  const corners = placed(cornersOf(drawableBounds({ ...drawable, transform: undefined })))
  return [{ points: [...corners, corners[0]!], radius: 0, solid: true }]
}

/** Any kind of item can be hit, since this reads only what it draws. */
export function figuresOf(scene: PageScene, item: Item): Figure[] {
  if (item.kind !== "stroke") return scene.draw(item).flatMap(figuresOfDrawable)
  const radius = radiusOf(item)
  return uncutLines(centreLineOf(item), item.cuts).map(points => ({ points, radius, solid: false }))
}

/** Zero on the figure itself. */
export function distanceTo({ points, radius, solid }: Figure, point: Vec): number {
  if (solid && encloses(points, point)) return 0
  const nearest = points.reduce(
    (least, end, i) => Math.min(least, distanceToSegment(point, points[i - 1] ?? end, end)),
    Infinity
  )
  return Math.max(0, nearest - radius)
}
