import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { addItem, cutItems, transformItems, writeStroke } from "../edit/items"
import { about, multiply, rotation, scaling, translation, type Vec } from "../geometry/matrix"
import type { InkPoint } from "../ink/codec"
import { sceneOf } from "../scene/scenes"
import { Site } from "../testing/site"
import { Erasure } from "./erasure"
import { distanceTo, figuresOf } from "./figures"
import { itemAt, itemsInLoop, stackingOf } from "./pick"
import { distanceToSegment, encloses, sweptPart } from "./segments"

const coordinate = fc.integer({ min: 0, max: 2000 }).map(tenths => tenths / 10)
const point = fc.record({ x: coordinate, y: coordinate })
const path = fc.array(point, { minLength: 1, maxLength: 8 })
const sweep = fc.record({ from: point, to: point, radius: fc.integer({ min: 1, max: 30 }) })
const anything = () => true
const seeded = { seed: 21, numRuns: 150 }

function page(...strokes: Vec[][]) {
  const device = new Site().device()
  const target = { pageId: device.pages[0]!.id, layerId: device.layers()[0]!.id }
  for (const points of strokes) {
    const ink = points.map(({ x, y }, i): InkPoint => [x, y, 0.5, i])
    device.commit(writeStroke(target, ink, { color: "#000000", width: 2, pen: "fixed" }))
  }
  return { device, target, scene: sceneOf(device.replica, target.pageId)! }
}

const circle = (radius: number, laps = 1): Vec[] =>
  Array.from({ length: 64 * laps }, (_, i) => ({
    x: 100 + radius * Math.cos((i * Math.PI) / 32),
    y: 100 + radius * Math.sin((i * Math.PI) / 32),
  }))

describe("@ink the swept eraser", () => {
  it("covers just those points of a segment that are within its radius", () => {
    const agrees = fc.property(point, point, sweep, (a, b, swept) => {
      const [start, end] = sweptPart(a, b, swept) ?? [Infinity, -Infinity]
      for (let t = 0; t <= 1; t += 1 / 32) {
        const at = { x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t }
        const depth = swept.radius - distanceToSegment(at, swept.from, swept.to)
        if (Math.abs(depth) > 1e-6) expect(t >= start && t <= end).toBe(depth > 0)
      }
    })
    fc.assert(agrees, { ...seeded, numRuns: 500 })
  })

  it("leaves no ink under its path and all the ink away from it, however a stroke was placed", () => {
    let cutRuns = 0
    const sweeps = fc.array(sweep, { minLength: 1, maxLength: 3 })
    const exact = fc.property(path, sweeps, fc.integer({ min: 0, max: 6 }), (points, all, turn) => {
      const { device, target, scene } = page(points)
      const change = about(multiply(rotation(turn), scaling(1.5)), { x: 100, y: 100 })
      device.commit(transformItems(target.pageId, device.items(), change))
      const [before] = figuresOf(scene, device.items()[0]!)
      const erasure = new Erasure(scene, "partial")
      for (const each of all) erasure.sweep(each, anything)
      if (erasure.cuts().length > 0) cutRuns++
      device.commit(cutItems(target.pageId, erasure.cuts())).sync()

      const after = device.items().flatMap(item => figuresOf(scene, item))
      const clearance = (at: Vec) =>
        Math.min(...all.map(({ from, to, radius }) => distanceToSegment(at, from, to) - radius))
      for (const at of after.flatMap(piece => piece.points)) {
        expect(clearance(at)).toBeGreaterThan(before!.radius - 1e-6)
      }
      for (const at of before!.points.filter(at => clearance(at) > before!.radius + 1)) {
        expect(after.some(piece => distanceTo(piece, at) === 0)).toBe(true)
      }
    })
    fc.assert(exact, seeded)
    expect(cutRuns).toBeGreaterThan(30)
  })
})

describe("@ink picking", () => {
  it("takes a stroke wholly inside a loop, and never one wholly outside", () => {
    const radius = fc.integer({ min: 20, max: 140 })
    const sorts = fc.property(fc.array(path, { maxLength: 6 }), radius, (strokes, size) => {
      const { device, scene } = page(...strokes)
      const taken = itemsInLoop(scene, circle(size), anything)
      for (const item of device.items()) {
        const [figure] = figuresOf(scene, item)
        const reaches = figure!.points.map(({ x, y }) => Math.hypot(x - 100, y - 100))
        if (Math.max(...reaches) < size - 1) expect(taken).toContain(item)
        if (distanceTo(figure!, { x: 100, y: 100 }) > size) expect(taken).not.toContain(item)
      }
    })
    fc.assert(sorts, seeded)
  })

  it("holds what a loop circled twice", () => {
    expect(encloses(circle(50, 2), { x: 100, y: 101 })).toBe(true)
    expect(encloses(circle(50, 2), { x: 151, y: 101 })).toBe(false)
  })

  it("finds the stroke nearest to a tap, if any is within reach", () => {
    const nearest = fc.property(fc.array(path, { maxLength: 6 }), point, (strokes, tap) => {
      const { device, scene } = page(...strokes)
      const gapTo = (item: Parameters<typeof figuresOf>[1]) =>
        distanceTo(figuresOf(scene, item)[0]!, tap)
      const least = Math.min(...device.items().map(gapTo))
      const found = itemAt(scene, tap, 12, anything, stackingOf(device.layers()))
      expect(found && gapTo(found)).toBe(least <= 12 ? least : undefined)
    })
    fc.assert(nearest, seeded)
  })

  it("hits turned text on its lines, not in the corners of its bounds", () => {
    const { device, target, scene } = page()
    const text = { text: "鉄筋のかぶり厚さ", color: "#000000", fontSize: 10, maxWidth: 200 }
    const slanted = multiply(translation(100, 100), rotation(Math.PI / 4))
    device.commit(addItem(target, { kind: "text", source: "typed", ...text }, slanted))
    const at = (x: number, y: number) => itemAt(scene, { x, y }, 2, anything, stackingOf([]))
    expect(at(125, 135)?.kind).toBe("text")
    expect(at(150, 105)).toBeUndefined()
  })
})
