import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { decodeInk, type InkPoint } from "../../ink/codec"
import { PENS } from "../../items/stroke"
import { colorAt, flatten, pointsAt, strokeOf, windingAt } from "../../testing/drawing"
import { spineOf } from "../ink/spine"
import { survivingRanges } from "../pieces"
import { drawStroke, strokeBounds } from "./stroke"

const runs = { seed: 3, numRuns: 150 }
const hundredths = (most: number) => fc.integer({ min: 0, max: most * 100 }).map(n => n / 100)

/** From tremor on the spot to leaps across a character. */
const scribble = fc
  .tuple(
    fc.constantFrom(0.5, 3, 40),
    fc.array(fc.tuple(hundredths(1), hundredths(1), hundredths(1)), { minLength: 1, maxLength: 25 })
  )
  .map(([size, spots]) => pointsAt(...spots.map(([x, y, force]) => [x * size, y * size, force])))

/** Straight legs through the corners, sampled as a digitiser would, with a swell of pressure. */
function written(corners: number[][], step: number): InkPoint[] {
  const spots = corners.slice(1).flatMap(([x, y], leg) => {
    const [fromX, fromY] = corners[leg] as [number, number]
    const count = Math.ceil(Math.hypot(x! - fromX, y! - fromY) / step)
    return Array.from({ length: count }, (_, i) => [
      fromX + ((x! - fromX) * i) / count,
      fromY + ((y! - fromY) * i) / count,
      0.4 + (0.2 * i) / count,
    ])
  })
  return pointsAt(...spots, corners.at(-1)!)
}

describe.each(PENS)("@ink the %s pen", pen => {
  it("makes a dot of a tap, even with no pressure", () => {
    for (const tap of [pointsAt([5, 5, 0]), pointsAt([5, 5, 0.1], [5, 5, 0.1], [5.01, 5, 0])]) {
      const dot = drawStroke(strokeOf(tap, { pen, width: 2 }))
      expect(colorAt(dot, 5.8, 5)).toBe("#000000")
      expect(colorAt(dot, 6.3, 5)).toBeUndefined()
    }
  })

  it.each([0.3, 0.6, 1])("keeps the corner and hook of a 3 mm character at width %d", width => {
    // The second stroke of 月: across, down, and a hook back up.
    const hook = [
      [0, 0],
      [6, 0],
      [6, 8],
      [4.6, 6.8],
    ]
    for (const step of [0.15, 0.7, 10]) {
      const ink = drawStroke(strokeOf(written(hook, step), { pen, width }))
      for (const [x, y] of hook) expect(colorAt(ink, x!, y!)).toBe("#000000")
      // A rounded corner would cross the inside of the turn; a blob would swell outside it.
      expect(colorAt(ink, 6 - width, width)).toBeUndefined()
      expect(colorAt(ink, 6 + width * 0.6, -width * 0.6)).toBeUndefined()
    }
  })

  it("curves through sparse points", () => {
    const onCircle = (turns: number) =>
      [50 * Math.cos(2 * Math.PI * turns), 50 * Math.sin(2 * Math.PI * turns)] as const
    const points = pointsAt(...[0, 1, 2, 3, 4, 5, 6].map(i => onCircle(i / 8)))
    const ink = drawStroke(strokeOf(points, { pen, width: 2 }))
    // A chord would pass 3.8 pt inside this spot.
    expect(colorAt(ink, ...onCircle(2.5 / 8))).toBe("#000000")
  })

  it("stays within its bounds, and leaves no hole along its way", () => {
    fc.assert(
      fc.property(scribble, fc.constantFrom(0.3, 1, 6), (points, width) => {
        const stroke = strokeOf(points, { pen, width })
        const ink = drawStroke(stroke)
        const box = strokeBounds(stroke)!
        const slack = width * 0.05
        const overshoots = flatten(ink[0]!.d)
          .flat()
          .map(({ x, y }) => Math.max(box.minX - x, x - box.maxX, box.minY - y, y - box.maxY))
        expect(Math.max(...overshoots)).toBeLessThan(slack)
        for (const { x, y } of spineOf(decodeInk(stroke.ink), stroke).filter((_, i) => i % 5 < 1)) {
          expect(colorAt(ink, x, y)).toBe("#000000")
        }
      }),
      { ...runs, numRuns: 60 }
    )
  })
})

describe("@ink pressure", () => {
  const swelling = pointsAt([0, 0, 0.1], [10, 0, 0.1], [20, 0, 0.1], [30, 0, 1], [40, 0, 1])

  it("widens the pressure pen alone", () => {
    const pressed = drawStroke(strokeOf(swelling, { width: 2 }))
    expect(colorAt(pressed, 5, 0.8)).toBeUndefined()
    expect(colorAt(pressed, 38, 1.3)).toBe("#000000")
    expect(drawStroke(strokeOf(swelling, { width: 2, pen: "fixed" }))[0]!.strokeWidth).toBe(2)
  })

  it("winds every outline one way, so that strokes sharing a path cannot cancel out", () => {
    fc.assert(
      fc.property(scribble, fc.array(fc.tuple(hundredths(3), hundredths(3))), (points, spots) => {
        const [ink] = drawStroke(strokeOf(points, { width: 1.5 }))
        fc.pre(ink!.fill !== undefined)
        for (const [x, y] of spots) expect(windingAt(ink!.d, { x, y })).toBeLessThanOrEqual(0)
      }),
      runs
    )
  })
})

describe("@ink a partly erased stroke", () => {
  const bar = pointsAt([0, 0], [10, 0], [20, 0], [30, 0], [40, 0])

  it("loses just what was cut, and its bounds shrink with it", () => {
    const stroke = strokeOf(bar, {
      cuts: [
        { eventId: "mine", range: [0, 0.5] },
        { eventId: "theirs", range: [1.5, 2.5] },
      ],
    })
    const inked = [2, 6, 14, 17, 23, 26, 40].filter(x => colorAt(drawStroke(stroke), x, 0))
    expect(inked).toEqual([6, 14, 26, 40])
    expect(strokeBounds(stroke)!.minX).toBeCloseTo(4.25)
  })

  it("is gone once the cuts meet", () => {
    const stroke = strokeOf(bar, {
      cuts: [
        { eventId: "a", range: [2, 9] },
        { eventId: "b", range: [0, 2] },
      ],
    })
    expect(drawStroke(stroke)).toEqual([])
    expect(strokeBounds(stroke)).toBeNull()
  })

  it("keeps exactly the positions that no cut covers", () => {
    const range = fc.tuple(fc.nat(12), fc.nat(12))
    fc.assert(
      fc.property(fc.array(range), fc.nat(9), (ranges, whole) => {
        const at = whole + 0.5
        const within = ([a, b]: number[]) => Math.min(a!, b!) < at && at < Math.max(a!, b!)
        const cuts = ranges.map(range => ({ range }))
        expect(survivingRanges(cuts, 10).some(within)).toBe(!ranges.some(within))
      }),
      runs
    )
  })
})
