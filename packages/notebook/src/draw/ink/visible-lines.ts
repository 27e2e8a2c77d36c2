import type { Box } from "../../geometry/box"
import { type Matrix, scaleOf } from "../../geometry/matrix"
import type { Cut, Range } from "../../items/item"
import { survivingRanges } from "../pieces"
import { between, type Sample } from "./samples"

/** The stretches of a spine that its cuts leave. Cutting after smoothing keeps the rest in place. */
export function uncutLines(spine: readonly Sample[], cuts: readonly Cut[]): (readonly Sample[])[] {
  if (cuts.length === 0 || spine.length === 0) return spine.length > 0 ? [spine] : []
  if (spine.length === 1) return []
  return survivingRanges(cuts, spine[spine.length - 1]!.at).map(range => stretchOf(spine, range))
}

function stretchOf(spine: readonly Sample[], [from, to]: Range): Sample[] {
  const sampleAt = (index: number, at: number): Sample => {
    const before = spine[index - 1]!
    return between(before, spine[index]!, (at - before.at) / (spine[index]!.at - before.at))
  }
  const first = indexAfter(spine, from)
  const last = indexAfter(spine, to)
  const inner = spine.slice(first, last).filter(sample => sample.at < to)
  return [sampleAt(first, from), ...inner, sampleAt(last, to)]
}

/** The first sample past `at`, or the last one. */
function indexAfter(spine: readonly Sample[], at: number): number {
  let low = 1
  let high = spine.length - 1
  while (low < high) {
    const middle = (low + high) >> 1
    if (spine[middle]!.at > at) high = middle
    else low = middle + 1
  }
  return low
}

/** Resizing a selection keeps the nib round: only the centre line is stretched. */
export function transformLine(matrix: Matrix, line: readonly Sample[]): Sample[] {
  const [a, b, c, d, e, f] = matrix
  const scale = scaleOf(matrix)
  return line.map(({ x, y, radius, at }) => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
    radius: radius * scale,
    at,
  }))
}

/** The stretches that can touch `box`, with a span to spare so that curves match across tiles. */
export function linesWithin(line: readonly Sample[], box: Box): (readonly Sample[])[] {
  if (line.length < 8) return [line]
  const spans: Range[] = []
  for (let i = 1; i < line.length; i++) {
    const a = line[i - 1]!
    const b = line[i]!
    const reach = Math.max(a.radius, b.radius)
    const outside =
      Math.max(a.x, b.x) + reach < box.minX ||
      Math.min(a.x, b.x) - reach > box.maxX ||
      Math.max(a.y, b.y) + reach < box.minY ||
      Math.min(a.y, b.y) - reach > box.maxY
    if (outside) continue
    const open = spans[spans.length - 1]
    if (open && open[1] >= i - 2) open[1] = i + 2
    else spans.push([Math.max(0, i - 2), i + 2])
  }
  return spans.map(([start, end]) => line.slice(start, end))
}
