import type { Vec } from "../geometry/matrix"
import type { Range } from "../items/item"

export function distanceToSegment(point: Vec, a: Vec, b: Vec): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y]
  const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1)
  const t = Math.min(1, Math.max(0, along))
  return Math.hypot(point.x - a.x - t * dx, point.y - a.y - t * dy)
}

/** What a round tip covers between two samples, however far apart they are. */
export interface Sweep {
  from: Vec
  to: Vec
  radius: number
}

const NOWHERE: Range = [Infinity, -Infinity]

/** Where `start + t · rate` lies between `low` and `high`. */
function between(start: number, rate: number, low: number, high: number): Range {
  if (rate === 0) return start >= low && start <= high ? [-Infinity, Infinity] : NOWHERE
  const [a, b] = [(low - start) / rate, (high - start) / rate]
  return a < b ? [a, b] : [b, a]
}

function withinDisc(a: Vec, dx: number, dy: number, centre: Vec, radius: number): Range {
  const [ox, oy] = [a.x - centre.x, a.y - centre.y]
  const squared = dx * dx + dy * dy
  const half = ox * dx + oy * dy
  const root = Math.sqrt(half * half - squared * (ox * ox + oy * oy - radius * radius))
  return root >= 0 ? [(-half - root) / squared, (-half + root) / squared] : NOWHERE
}

function withinBand(a: Vec, dx: number, dy: number, { from, to, radius }: Sweep): Range {
  const length = Math.hypot(to.x - from.x, to.y - from.y)
  if (length === 0) return NOWHERE
  const [ux, uy] = [(to.x - from.x) / length, (to.y - from.y) / length]
  const [ox, oy] = [a.x - from.x, a.y - from.y]
  const along = between(ox * ux + oy * uy, dx * ux + dy * uy, 0, length)
  const across = between(oy * ux - ox * uy, dy * ux - dx * uy, -radius, radius)
  const range: Range = [Math.max(along[0], across[0]), Math.min(along[1], across[1])]
  return range[0] <= range[1] ? range : NOWHERE
}

/** The part of the segment from `a` (0) to `b` (1) that the sweep covers. It is convex, so one. */
export function sweptPart(a: Vec, b: Vec, sweep: Sweep): Range | null {
  const [dx, dy] = [b.x - a.x, b.y - a.y]
  if (dx * dx + dy * dy < 1e-12) {
    return distanceToSegment(a, sweep.from, sweep.to) <= sweep.radius ? [0, 1] : null
  }
  const first = withinDisc(a, dx, dy, sweep.from, sweep.radius)
  const last = withinDisc(a, dx, dy, sweep.to, sweep.radius)
  const band = withinBand(a, dx, dy, sweep)
  const start = Math.max(0, Math.min(first[0], last[0], band[0]))
  const end = Math.min(1, Math.max(first[1], last[1], band[1]))
  return start <= end ? [start, end] : null
}

/** The ranges of a line through `points` that the sweep covers, in order. */
export function sweptRanges(points: readonly Vec[], sweep: Sweep): Range[] {
  if (points.length === 1) return sweptPart(points[0]!, points[0]!, sweep) ? [[0, 0]] : []
  const { from, to, radius } = sweep
  const [minX, maxX] = [Math.min(from.x, to.x) - radius, Math.max(from.x, to.x) + radius]
  const ranges: Range[] = []
  for (let i = 0; i + 1 < points.length; i++) {
    const a = points[i]!
    const b = points[i + 1]!
    if ((a.x < minX && b.x < minX) || (a.x > maxX && b.x > maxX)) continue
    const part = sweptPart(a, b, sweep)
    if (!part) continue
    const open = ranges[ranges.length - 1]
    if (open && open[1] >= i + part[0]) open[1] = i + part[1]
    else ranges.push([i + part[0], i + part[1]])
  }
  return ranges
}

/** By winding, so that a loop drawn past its start still holds what it circled twice. */
export function encloses(loop: readonly Vec[], { x, y }: Vec): boolean {
  let winding = 0
  for (let i = 0, j = loop.length - 1; i < loop.length; j = i++) {
    const a = loop[j]!
    const b = loop[i]!
    if (a.y <= y === b.y <= y) continue
    if (x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) winding += a.y < b.y ? 1 : -1
  }
  return winding !== 0
}
