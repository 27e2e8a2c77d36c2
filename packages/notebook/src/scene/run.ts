import type { Drawable } from "../draw/drawable"
import { inkDrawable } from "../draw/ink/paint"
import { isHighlighter } from "../draw/strata"
import { IDENTITY, multiply } from "../geometry/matrix"
import type { Item } from "../items/item"
import type { Lens } from "./lens"
import type { Entry, PageScene } from "./page-scene"
import { createScreenPath, lineWidthOf, traceStroke } from "./trace"

/** Fewer paths draw faster; shorter ones are quicker to redo after an edit. */
const MOST_STROKES = 48

/** What the runs of one tile draw from. */
export interface TileSource {
  scene: PageScene
  lens: Lens
  /** The item as it should show just now, or null to leave it out. */
  present(item: Item): Item | null
}

/** Strokes with the same key can share a path. Highlighters never do: they darken where they cross. */
export const mergeKeyOf = (item: Item, lens: Lens): string | null =>
  item.kind === "stroke" && !isHighlighter(item) ? item.color + lineWidthOf(item, lens) : null

let runCount = 0

/** Strokes of one style drawn as one path, or a single item of any other sort. */
export class Run {
  readonly id = runCount++
  readonly entries: Entry[] = []
  private drawn: readonly Drawable[] | null = null

  constructor(readonly mergeKey: string | null) {}

  get isTraced(): boolean {
    return this.drawn !== null
  }

  accepts(mergeKey: string | null): boolean {
    return mergeKey !== null && mergeKey === this.mergeKey && this.entries.length < MOST_STROKES
  }

  invalidate(): void {
    this.drawn = null
  }

  /** In path units. The same array is given until the run changes. */
  drawables(source: TileSource): readonly Drawable[] {
    return (this.drawn ??= this.draw(source))
  }

  private draw({ scene, lens, present }: TileSource): Drawable[] {
    const first = this.entries[0]!.item
    if (first.kind !== "stroke") {
      return (present(first) ? scene.vectorsOf(first) : []).map(drawable => ({
        ...drawable,
        transform: multiply(lens.matrix, drawable.transform ?? IDENTITY),
      }))
    }
    const lineWidth = lineWidthOf(first, lens)
    const path = createScreenPath()
    for (const entry of this.entries) {
      const stroke = present(entry.item)
      if (stroke?.kind === "stroke") traceStroke(path, stroke, entry, lens, lineWidth)
    }
    const d = path.toString()
    return d === "" ? [] : [inkDrawable(d, first, lineWidth)]
  }
}
