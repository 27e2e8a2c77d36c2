import { type Matrix, transformPoint, type Vec } from "./matrix"

/** An upright rectangle, in the form that the spatial index takes. */
export interface Box {
  minX: number
  minY: number
  maxX: number
  maxY: number
}

export function boxAround(points: Iterable<Vec>): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity }
  for (const { x, y } of points) {
    if (x < box.minX) box.minX = x
    if (x > box.maxX) box.maxX = x
    if (y < box.minY) box.minY = y
    if (y > box.maxY) box.maxY = y
  }
  return box
}

export const cornersOf = ({ minX, minY, maxX, maxY }: Box): Vec[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
]

export const centreOf = (box: Box): Vec => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY) / 2,
})

export const transformBox = (m: Matrix, box: Box): Box =>
  boxAround(cornersOf(box).map(corner => transformPoint(m, corner)))

export const unionOf = (boxes: readonly Box[]): Box => boxAround(boxes.flatMap(cornersOf))

export const grow = (box: Box, margin: number): Box => ({
  minX: box.minX - margin,
  minY: box.minY - margin,
  maxX: box.maxX + margin,
  maxY: box.maxY + margin,
})

export const overlaps = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY
