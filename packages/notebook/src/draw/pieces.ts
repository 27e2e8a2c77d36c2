import type { Cut, Range } from "../items/item"

/** What is left of a stroke whose points are numbered 0 to `lastIndex`, in order along it. */
export function survivingRanges(cuts: readonly Pick<Cut, "range">[], lastIndex: number): Range[] {
  const erased: Range[] = []
  for (const { range } of cuts) {
    if (!range) return []
    const from = Math.min(...range)
    if (from <= lastIndex) erased.push([from, Math.max(...range)])
  }
  if (erased.length === 0) return [[0, lastIndex]]

  const surviving: Range[] = []
  let position = 0
  for (const [from, to] of erased.sort((a, b) => a[0] - b[0])) {
    if (from > position) surviving.push([position, from])
    position = Math.max(position, to)
  }
  if (position < lastIndex) surviving.push([position, lastIndex])
  return surviving
}
