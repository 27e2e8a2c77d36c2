import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { ADVANCE_MS } from "./strip"
import { stripSurface } from "./surfaces"
import { Desk, Hand, line, pointsOf } from "./testing/desk"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))
beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.clearAllTimers())

function openStrip() {
  const desk = new Desk()
  const { strip } = desk.stage
  strip.open()
  strip.watch()
  strip.viewport.setPage(desk.viewport.page)
  strip.viewport.setSize(400, 150)
  vi.runOnlyPendingTimers()
  return { desk, strip, hand: new Hand(stripSurface(desk.stage).arbiter) }
}

describe("@ink the writing strip", () => {
  it("puts large writing small into its box, wherever the box is dragged", () => {
    const { desk, strip, hand } = openStrip()
    const { minX, minY } = strip.box
    desk.hand.swipe(line([minX + 10, minY + 10], [minX + 110, minY + 210]))
    expect(strip.box.minY - minY).toBeCloseTo(200, 0)
    hand.swipe(line([0, 0], [200, 0]))
    const points = pointsOf(desk.strokes[0]!)
    expect(desk.strokes).toHaveLength(1)
    expect(points[0]!.x - minX).toBeCloseTo(100, 0)
    expect(points[10]!.x - points[0]!.x).toBeLessThan(50)
  })

  it("moves on after ink near its end, but not between the strokes of a character", () => {
    const { strip, hand } = openStrip()
    const start = strip.box
    hand.write(line([100, 50], [200, 50]))
    vi.advanceTimersByTime(ADVANCE_MS * 2)
    hand.write(line([300, 50], [360, 50]))
    vi.advanceTimersByTime(ADVANCE_MS - 1)
    hand.down(1, "pen", [250, 20])
    vi.advanceTimersByTime(ADVANCE_MS * 2)
    hand.up(1)
    expect(strip.box).toEqual(start)
    const inkEnd = strip.viewport.toSheet({ x: 360, y: 50 })
    vi.advanceTimersByTime(ADVANCE_MS)
    expect(strip.viewport.toScreen(inkEnd).x).toBeCloseTo(120, 0)
  })

  it("starts a new line under the first when it reaches the edge of the page", () => {
    const { strip } = openStrip()
    const start = strip.box
    for (let i = 0; i < 50 && strip.box.minY === start.minY; i++) {
      expect(strip.box.maxX).toBeLessThan(596)
      strip.step(1)
    }
    expect(strip.box.minX).toBeCloseTo(start.minX, 0)
    expect(strip.box.minY).toBeGreaterThan(start.minY + 15)
  })
})
