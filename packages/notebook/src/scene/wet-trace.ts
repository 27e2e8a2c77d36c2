import type { PathDrawable } from "../draw/drawable"
import { inkDrawable } from "../draw/ink/paint"
import type { Sample } from "../draw/ink/samples"
import { spineOf, WIDEST } from "../draw/ink/spine"
import { transformLine } from "../draw/ink/visible-lines"
import { type Box, boxAround, grow, unionOf } from "../geometry/box"
import type { InkPoint } from "../ink/codec"
import type { WetStrokeStyle } from "../model/presence"
import type { Lens } from "./lens"
import { createScreenPath, lineWidthOf, traceLine } from "./trace"

/** Only the last stretch is traced again as a stroke grows, so a long one costs no more a frame. */
const STRETCH_POINTS = 128

type Wet = WetStrokeStyle & { points: readonly InkPoint[] }

interface Traced {
  d: string
  box: Box
}

/** Traces one stroke again and again while it is being written. */
export class WetTrace {
  private lens: Lens | undefined
  private finished: (Traced & { end: InkPoint })[] = []

  /** In path units. Null before the first point. */
  trace(stroke: Wet, lens: Lens): { drawable: PathDrawable; box: Box } | null {
    const { points } = stroke
    if (points.length === 0) return null
    // Holding the pen still swaps the points for those of a shape.
    const isRedrawn = this.finished.some(({ end }, i) => points[(i + 1) * STRETCH_POINTS] !== end)
    if (lens !== this.lens || isRedrawn) this.finished = []
    this.lens = lens

    const lineWidth = lineWidthOf(stroke, lens)
    const stretchFrom = (start: number): Traced => {
      const spine = spineOf(points.slice(start, start + STRETCH_POINTS + 1), stroke)
      const line: Sample[] = transformLine(lens.matrix, spine)
      const path = createScreenPath()
      traceLine(path, line, lens, lineWidth)
      return { d: path.toString(), box: boxAround(line) }
    }
    let start = this.finished.length * STRETCH_POINTS
    for (; start + STRETCH_POINTS < points.length - 1; start += STRETCH_POINTS) {
      this.finished.push({ ...stretchFrom(start), end: points[start + STRETCH_POINTS]! })
    }

    const stretches = [...this.finished, stretchFrom(start)]
    const d = stretches.map(stretch => stretch.d).join("")
    const box = grow(unionOf(stretches.map(s => s.box)), (stroke.width * lens.scale * WIDEST) / 2)
    return { drawable: inkDrawable(d, stroke, lineWidth), box }
  }
}
