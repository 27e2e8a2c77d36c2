import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { isPaperSized } from "./picture-size"
import { decodeTileBundle, encodeTileBundle } from "./tile-bundle"
import { DEEPEST_LEVEL, LEVEL_STEP, levelFor, tileExists, tileRect, tilesCovering } from "./tiles"

const side = fc.double({ min: 1, max: 40_000, noNaN: true })
const source = fc.record({ width: side, height: side })

describe("the tile pyramid @drawings", () => {
  it("covers a page exactly, with tiles that all exist", () => {
    const covers = fc.property(source, fc.nat(8), (size, steps) => {
      const tiles = tilesCovering(size, steps * LEVEL_STEP)
      const area = tiles
        .map(tile => tileRect(size, tile))
        .reduce((sum, r) => sum + r.width * r.height, 0)
      expect(area / (size.width * size.height)).toBeCloseTo(1, 9)
      expect(tiles.every(tile => tileExists(size, tile))).toBe(true)
    })
    fc.assert(covers, { seed: 4 })
  })

  it("gives only the tiles under a view, and none off the page", () => {
    const size = { width: 400, height: 300 }
    expect(tilesCovering(size, 2, { x: 150, y: -50, width: 100, height: 150 })).toEqual([
      { level: 2, column: 1, row: 0 },
      { level: 2, column: 2, row: 0 },
    ])
    expect(tilesCovering(size, 2, { x: 400, y: 0, width: 50, height: 50 })).toEqual([])
  })

  it("picks the coarsest sharp level, but none finer than a picture's own pixels", () => {
    const size = { width: 1024, height: 700 }
    expect([0.01, 1, 1.05, 1.2, 1e9].map(zoom => levelFor(size, zoom))).toEqual([
      0,
      1,
      1,
      1.5,
      DEEPEST_LEVEL,
    ])
    expect(levelFor(size, 50, 4032)).toBe(3)
  })

  it("reads back a bundle, and notices one that was cut short", () => {
    const images = [
      {
        tile: { level: 10.5, column: 2047, row: 300 },
        contentType: "image/jpeg",
        bytes: Uint8Array.of(1, 2),
      },
      { tile: { level: 0, column: 0, row: 0 }, contentType: "image/png", bytes: Uint8Array.of(3) },
    ] as const
    const bundle = encodeTileBundle(images)
    expect(decodeTileBundle(bundle)).toEqual(images)
    expect(() => decodeTileBundle(bundle.subarray(0, -1))).toThrow("cut short")
  })

  it("tells an A3 scan from a camera's photo of the same resolution", () => {
    expect(isPaperSized({ width: 4961, height: 3508 }, 300)).toBe(true)
    expect(isPaperSized({ width: 4032, height: 3024 }, 300)).toBe(false)
  })
})
