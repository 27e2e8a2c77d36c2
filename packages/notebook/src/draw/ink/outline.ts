import type { Vec } from "../../geometry/matrix"
import type { PathWriter } from "./path-writer"
import { distance, type Sample, splitAt, turnCosine } from "./samples"

const SMOOTH_COSINE = Math.cos((32 * Math.PI) / 180)

/** The line to stroke, for ink of one width. */
export function writeCentreLine(path: PathWriter, samples: readonly Sample[]): void {
  const first = samples[0]!
  if (samples.length <= 2 && distance(first, samples[samples.length - 1]!) === 0) {
    return path.dot(first)
  }
  path.moveTo(first)
  for (const run of splitAt(samples, (a, b, c) => turnCosine(a, b, c) < SMOOTH_COSINE)) {
    path.curveThrough(run)
  }
}

/**
 * The shape to fill, for ink whose width varies: round-ended bands that meet at the corners. No
 * band folds over on itself and all wind one way, so any number of them can share a nonzero fill.
 */
export function writeOutline(path: PathWriter, samples: readonly Sample[]): void {
  for (const band of splitAt(samples, endsBand)) {
    const left: Vec[] = []
    const right: Vec[] = []
    band.forEach((sample, i) => {
      const { x, y } = headingAt(band[i - 1] ?? sample, sample, band[i + 1] ?? sample)
      left.push({ x: sample.x + y * sample.radius, y: sample.y - x * sample.radius })
      right.push({ x: sample.x - y * sample.radius, y: sample.y + x * sample.radius })
    })
    path.moveTo(right[0]!)
    path.curveThrough(right)
    path.halfCircle(band[band.length - 1]!, right[right.length - 1]!)
    path.curveThrough(left.reverse())
    path.halfCircle(band[0]!, left[left.length - 1]!)
    path.close()
  }
}

/** At a corner, or where the bend is so tight that the inner edge would run backwards. */
function endsBand(before: Sample, sample: Sample, after: Sample): boolean {
  const cosine = turnCosine(before, sample, after)
  if (cosine < SMOOTH_COSINE) return true
  const setBack = sample.radius * Math.sqrt(Math.max(0, 1 - cosine) / 2)
  return setBack > 0.45 * Math.min(distance(before, sample), distance(sample, after))
}

function headingAt(before: Vec, point: Vec, after: Vec): Vec {
  const behind = distance(before, point) || 1
  const ahead = distance(point, after) || 1
  const x = (point.x - before.x) / behind + (after.x - point.x) / ahead
  const y = (point.y - before.y) / behind + (after.y - point.y) / ahead
  const length = Math.sqrt(x * x + y * y)
  return length === 0 ? { x: 1, y: 0 } : { x: x / length, y: y / length }
}
