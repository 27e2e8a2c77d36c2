import type { Sample } from "../draw/ink/samples"
import { spineOf } from "../draw/ink/spine"
import { type Matrix, scaleOf } from "../geometry/matrix"
import { decodeInk } from "../ink/codec"
import type { Stroke } from "../items/item"

/** About 4 MB. Two generations are kept, so the strokes on screen outlive a turnover. */
const NUMBERS_PER_GENERATION = 500_000

/** Four numbers to a sample: as objects they would keep the garbage collector busy. */
type Cached = Pick<Stroke, "width" | "pen"> & { spine: number[] }

let recent = new Map<string, Cached>()
let older = new Map<string, Cached>()
let recentNumbers = 0

/** Keyed by the ink itself, so moving, recolouring or partly erasing a stroke reuses its curve. */
function cachedSpine({ ink, width, pen }: Stroke): number[] {
  let cached = recent.get(ink) ?? older.get(ink)
  if (cached?.width !== width || cached.pen !== pen) {
    const spine: number[] = []
    for (const { x, y, radius, at } of spineOf(decodeInk(ink), { width, pen })) {
      spine.push(x, y, radius, at)
    }
    cached = { width, pen, spine: spine.slice() }
  }
  if (recent.get(ink) === cached) return cached.spine

  if (recentNumbers > NUMBERS_PER_GENERATION) {
    older = recent
    recent = new Map()
    recentNumbers = 0
  }
  recent.set(ink, cached)
  recentNumbers += cached.spine.length
  return cached.spine
}

/** A stroke's spine, taken by `matrix` from its own coordinates. */
export function placedSpine(stroke: Stroke, matrix: Matrix): Sample[] {
  const spine = cachedSpine(stroke)
  const scale = scaleOf(matrix)
  const samples: Sample[] = []
  for (let i = 0; i < spine.length; i += 4) {
    samples.push({
      x: matrix[0] * spine[i]! + matrix[2] * spine[i + 1]! + matrix[4],
      y: matrix[1] * spine[i]! + matrix[3] * spine[i + 1]! + matrix[5],
      radius: spine[i + 2]! * scale,
      at: spine[i + 3]!,
    })
  }
  return samples
}
