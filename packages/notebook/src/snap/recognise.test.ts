import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { multiply, rotation, transformPoint, translation, type Vec } from "../geometry/matrix"
import { distanceTo } from "../hit/figures"
import { recogniseShape } from "./recognise"

type Corner = [x: number, y: number]

const through = (...corners: Corner[]): Vec[] =>
  corners.slice(1).flatMap(([x1, y1], i) => {
    const [x0, y0] = corners[i]!
    return Array.from({ length: 21 }, (_, s) => ({
      x: x0 + ((x1 - x0) * s) / 20,
      y: y0 + ((y1 - y0) * s) / 20,
    }))
  })

const arc = (rx: number, ry: number, laps: number): Vec[] =>
  Array.from({ length: 81 }, (_, i) => ({
    x: rx * Math.cos((i * laps * Math.PI) / 40),
    y: ry * Math.sin((i * laps * Math.PI) / 40),
  }))

const box = (x: number, y: number): Vec[] => through([-x, -y], [x, -y], [x, y], [-x, y], [-x, -y])

const unsteady = (points: Vec[], by: number, phase: number): Vec[] =>
  points.map(({ x, y }, i) => ({
    x: x + by * Math.sin(i / 4 + phase),
    y: y + by * Math.cos(i / 5 + phase),
  }))

describe("@ink shape snapping", () => {
  const half = fc.integer({ min: 40, max: 120 })
  const degrees = fc.integer({ min: 0, max: 359 })

  it.each([
    ["line", (x: number) => through([-x, 0], [x, 0])],
    ["rectangle", box],
    ["ellipse", (x: number, y: number) => arc(x, y, 1.05)],
    ["ellipse", (x: number, y: number) => arc(x, y, 0.93)],
  ])("finds an unsteady %s at any size and angle, and stays on it", (shape, draw) => {
    const finds = fc.property(half, half, degrees, (x, y, angle) => {
      const place = multiply(translation(300, 400), rotation((angle * Math.PI) / 180))
      const meant = draw(x, y).map(point => transformPoint(place, point))
      const found = recogniseShape(unsteady(meant, 2, angle))
      expect(found?.shape).toBe(shape)
      const figure = { points: found!.points, radius: 0, solid: false }
      const strays = Math.max(...meant.map(point => distanceTo(figure, point)))
      expect(strays).toBeLessThan(0.25 * Math.max(x, y))
    })
    fc.assert(finds, { seed: 3, numRuns: 40 })
  })

  it("levels what is nearly level, and rounds what is nearly round", () => {
    const tilted = box(100, 60).map(point => transformPoint(rotation(0.06), point))
    const [a, b] = recogniseShape(tilted)!.points
    expect(Math.min(Math.abs(a!.x - b!.x), Math.abs(a!.y - b!.y))).toBeCloseTo(0)
    expect(recogniseShape(through([0, 0], [200, 6]))!.points[1]!.y).toBeCloseTo(0)
    const radii = recogniseShape(arc(100, 95, 1))!.points.map(({ x, y }) => Math.hypot(x, y))
    expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(1)
  })

  it.each([
    ["a dot", [{ x: 5, y: 5 }]],
    ["a hook", through([0, 0], [100, 0], [100, 100])],
    ["a tick", through([0, 0], [20, 30], [80, -60])],
    ["a line gone over twice", through([0, 0], [100, 0], [10, 0], [100, 0])],
    ["a line and back", through([0, 0], [100, 0], [0, 0])],
    ["a triangle", through([0, 0], [100, 0], [50, 90], [0, 0])],
    ["a cross-over", through([0, 0], [100, 100], [100, 0], [0, 100], [0, 0])],
    ["an open curve", arc(80, 80, 0.6)],
    ["a scribbled ring", arc(80, 80, 3)],
  ])("leaves %s alone", (_, points) => {
    expect(recogniseShape(points)).toBeNull()
  })
})
