import type { InkPoint } from "../ink/codec"
import type { Size } from "../model/page"

type Shape = readonly (readonly [x: number, y: number])[]

/** The basic strokes of kanji in a unit square: bars, sweeps, a corner and hooks. */
const SHAPES: readonly Shape[] = [
  "0,0.54 0.5,0.5 1,0.46",
  "0.5,0 0.51,0.5 0.5,1",
  "0.8,0 0.7,0.4 0.45,0.75 0.1,1",
  "0.1,0 0.35,0.5 0.65,0.85 1,1",
  "0,0.1 0.85,0.05 0.8,1",
  "0.6,0 0.6,1 0.35,0.8",
  "0.1,0 0.1,0.85 0.25,1 0.95,0.98 1,0.7",
].map(shape => shape.split(" ").map(pair => pair.split(",").map(Number) as [number, number]))

/** A 7 mm character. */
const CHARACTER_PT = 20
const POINTS = 25

/** Numbers in [0, 1) that are the same for a seed on every machine (Park and Miller's). */
export function seededRandom(seed: number): () => number {
  let state = seed
  return () => ((state = (state * 48_271) % 2_147_483_647) - 1) / 2_147_483_646
}

/** One stroke of about 25 points, with tremor and a swell of pressure, whose box starts at (x, y). */
export function kanjiStroke(random: () => number, x: number, y: number): InkPoint[] {
  const shape = SHAPES[Math.floor(random() * SHAPES.length)]!
  const size = CHARACTER_PT * (0.5 + random() / 2)
  const count = POINTS - 3 + Math.floor(random() * 7)
  const force = 0.35 + random() * 0.3
  return Array.from({ length: count }, (_, i) => {
    const along = (i / (count - 1)) * (shape.length - 1)
    const leg = Math.min(shape.length - 2, Math.floor(along))
    const at = (axis: 0 | 1) =>
      (shape[leg]![axis] + (shape[leg + 1]![axis] - shape[leg]![axis]) * (along - leg)) * size +
      (random() - 0.5) * 0.2
    return [x + at(0), y + at(1), 0.25 + force * Math.sin((Math.PI * i) / (count - 1)), i * 6]
  })
}

/** Strokes scattered over a whole sheet. */
export function handwriting(count: number, { widthPt, heightPt }: Size, seed = 1): InkPoint[][] {
  const random = seededRandom(seed)
  const within = (length: number) => CHARACTER_PT + random() * (length - 3 * CHARACTER_PT)
  return Array.from({ length: count }, () => kanjiStroke(random, within(widthPt), within(heightPt)))
}
