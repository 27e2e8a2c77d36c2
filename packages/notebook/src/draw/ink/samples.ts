import type { Vec } from "../../geometry/matrix"

/** A spot on a stroke's centre line. */
export interface Sample extends Vec {
  radius: number
  /** Its position among the stored points, as cuts count it. */
  at: number
}

/** Math.hypot guards against overflow, and is several times slower for it. */
export const distance = (a: Vec, b: Vec): number =>
  Math.sqrt((b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y))

/** The cosine of the turn at `b`: 1 for straight on, -1 for straight back. */
export function turnCosine(a: Vec, b: Vec, c: Vec): number {
  const lengths = distance(a, b) * distance(b, c)
  return lengths === 0 ? 1 : ((b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y)) / lengths
}

export const between = (a: Sample, b: Sample, t: number): Sample => ({
  x: a.x + (b.x - a.x) * t,
  y: a.y + (b.y - a.y) * t,
  radius: a.radius + (b.radius - a.radius) * t,
  at: a.at + (b.at - a.at) * t,
})

/**
 * The Bézier handle that leaves `from` for `to`, on a curve that came from `previous`. It is never
 * longer than the span behind it, so a long straight does not bulge beside a tight bend.
 */
export function handleOf(previous: Vec | undefined, from: Vec, to: Vec): Vec {
  const ahead = distance(from, to)
  const behind = previous ? distance(previous, from) : 0
  if (!previous || ahead === 0 || behind === 0) {
    return { x: from.x + (to.x - from.x) / 3, y: from.y + (to.y - from.y) / 3 }
  }
  const x = (from.x - previous.x) / behind + (to.x - from.x) / ahead
  const y = (from.y - previous.y) / behind + (to.y - from.y) / ahead
  const reach = Math.min(ahead * 0.34, behind) / (Math.sqrt(x * x + y * y) || 1)
  return { x: from.x + x * reach, y: from.y + y * reach }
}

/** Douglas–Peucker: drops the samples without which the edge moves by less than `tolerance`. */
export function simplify(samples: readonly Sample[], tolerance: number): readonly Sample[] {
  if (samples.length < 3) return samples
  const kept = [samples[0]!]
  const ends = [samples.length - 1]
  let start = 0
  while (ends.length > 0) {
    const end = ends[ends.length - 1]!
    const farthest = farthestFromChord(samples, start, end, tolerance)
    if (farthest > 0) ends.push(farthest)
    else kept.push(samples[(start = ends.pop()!)]!)
  }
  return kept
}

/** Splitting long spans in half first keeps a zigzag from taking quadratic time. */
const LONGEST_SPAN = 128

function farthestFromChord(
  samples: readonly Sample[],
  start: number,
  end: number,
  tolerance: number
): number {
  if (end - start > LONGEST_SPAN) return (start + end) >> 1
  const a = samples[start]!
  const b = samples[end]!
  const dx = b.x - a.x
  const dy = b.y - a.y
  const chord = dx * dx + dy * dy || 1
  let worst = tolerance * tolerance
  let farthest = 0
  for (let i = start + 1; i < end; i++) {
    const { x, y, radius } = samples[i]!
    const along = ((x - a.x) * dx + (y - a.y) * dy) / chord
    const t = along < 0 ? 0 : along > 1 ? 1 : along
    const offX = a.x + dx * t - x
    const offY = a.y + dy * t - y
    const offRadius = a.radius + (b.radius - a.radius) * t - radius
    const error = offX * offX + offY * offY + offRadius * offRadius
    if (error > worst) {
      worst = error
      farthest = i
    }
  }
  return farthest
}

/** Splits a line at the inner samples that `isBreak` picks. Both sides keep that sample. */
export function splitAt(
  samples: readonly Sample[],
  isBreak: (before: Sample, sample: Sample, after: Sample, index: number) => boolean
): Sample[][] {
  const runs: Sample[][] = []
  let start = 0
  for (let i = 1; i < samples.length - 1; i++) {
    if (!isBreak(samples[i - 1]!, samples[i]!, samples[i + 1]!, i)) continue
    runs.push(samples.slice(start, i + 1))
    start = i
  }
  runs.push(samples.slice(start))
  return runs
}
