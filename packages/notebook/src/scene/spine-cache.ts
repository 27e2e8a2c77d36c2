import type { Sample } from "../draw/ink/samples"
import { spineOf } from "../draw/ink/spine"
import { decodeInk } from "../ink/codec"
import type { Stroke } from "../items/item"

/** About 4 MB. Two generations are kept, so the strokes on screen outlive a turnover. */
const SAMPLES_PER_GENERATION = 50_000

type Cached = Pick<Stroke, "width" | "pen"> & { spine: readonly Sample[] }

let recent = new Map<string, Cached>()
let older = new Map<string, Cached>()
let recentSamples = 0

/** Keyed by the ink itself, so moving, recolouring or partly erasing a stroke reuses its curve. */
export function cachedSpine({ ink, width, pen }: Stroke): readonly Sample[] {
  const known = recent.get(ink) ?? older.get(ink)
  const cached =
    known?.width === width && known.pen === pen
      ? known
      : { width, pen, spine: spineOf(decodeInk(ink), { width, pen }) }
  if (recent.get(ink) === cached) return cached.spine

  if (recentSamples > SAMPLES_PER_GENERATION) {
    older = recent
    recent = new Map()
    recentSamples = 0
  }
  recent.set(ink, cached)
  recentSamples += cached.spine.length
  return cached.spine
}
