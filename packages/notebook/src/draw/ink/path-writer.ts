import type { Vec } from "../../geometry/matrix"
import { distance, handleOf } from "./samples"

/** Collects SVG path data. */
export class PathWriter {
  private readonly parts: (string | number)[] = []

  /** Coordinates are rounded to `1 / steps`. Spans shorter than `leastCurve` are left straight. */
  constructor(
    private readonly steps: number,
    private readonly leastCurve: number
  ) {}

  moveTo(point: Vec): void {
    this.parts.push("M")
    this.add(point)
  }

  lineTo(point: Vec): void {
    this.parts.push("L")
    this.add(point)
  }

  curveTo(out: Vec, back: Vec, to: Vec): void {
    this.parts.push("C")
    this.add(out)
    this.add(back)
    this.add(to)
  }

  /** Goes on smoothly from `points[0]`, where the path already is. */
  curveThrough(points: readonly Vec[]): void {
    for (let i = 1; i < points.length; i++) {
      const from = points[i - 1]!
      const to = points[i]!
      if (points.length === 2 || distance(from, to) < this.leastCurve) this.lineTo(to)
      else this.curveTo(handleOf(points[i - 2], from, to), handleOf(points[i + 1], to, from), to)
    }
  }

  /** Half a circle about `centre`, setting off anticlockwise on the page from `from`. */
  halfCircle(centre: Vec, from: Vec): void {
    const x = from.x - centre.x
    const y = from.y - centre.y
    const at = (along: number, across: number): Vec => ({
      x: centre.x + x * along + y * across,
      y: centre.y + y * along - x * across,
    })
    // One cubic is within 2% of a half circle, which is enough for a small one.
    if (distance(centre, from) < this.leastCurve) {
      return this.curveTo(at(1, 4 / 3), at(-1, 4 / 3), at(-1, 0))
    }
    const handle = 0.5523
    this.curveTo(at(1, handle), at(handle, 1), at(0, 1))
    this.curveTo(at(-handle, 1), at(-1, handle), at(-1, 0))
  }

  /** The shortest line there is: not every reader puts caps on one of no length. */
  dot(point: Vec): void {
    this.moveTo(point)
    this.lineTo({ x: point.x + 1 / this.steps, y: point.y })
  }

  close(): void {
    this.parts.push("Z")
  }

  toString(): string {
    return this.parts.join(" ")
  }

  private add({ x, y }: Vec): void {
    const { steps } = this
    // Whole numbers are much quicker to print, and the screen uses nothing else.
    if (steps === 1) this.parts.push(Math.round(x) | 0, Math.round(y) | 0)
    else this.parts.push(Math.round(x * steps) / steps, Math.round(y * steps) / steps)
  }
}
