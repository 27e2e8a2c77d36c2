import { updateLayer } from "@sitenote/notebook/edit/layers"
import { decodeInk, MAX_STROKE_POINTS } from "@sitenote/notebook/ink/codec"
import { newId } from "@sitenote/notebook/model/values"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { toast } from "@/lib/ui/toast"

import { laser } from "./laser"
import { advanceTrails, GLOW_MS } from "./laser-trails"
import { HOLD_MS, penTools } from "./pen"
import { DEFAULT_SETTINGS, MAX_FAVOURITES, toggleFavourite } from "./settings"
import { around, Desk, line, pointsOf, type Spot } from "./testing/desk"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))
beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.clearAllTimers())

describe("@ink the pen", () => {
  it("makes thirty strokes of thirty short ones 30 ms apart, and a dot of a tap", () => {
    const desk = new Desk()
    for (let i = 0; i < 30; i++) {
      desk.hand.write(i % 3 === 0 ? [[100, 100]] : line([100, 100], [103, 102], 2))
      desk.hand.time += 30
    }
    expect(desk.strokes.map(stroke => pointsOf(stroke).length)).toEqual(
      Array.from({ length: 30 }, (_, i) => (i % 3 === 0 ? 1 : 3))
    )
  })

  it("stores pressure and time, filling in pressure that came late or dropped out", () => {
    const desk = new Desk()
    desk.hand.down(1, "pen", [100, 100])
    desk.hand.move(1, [[110, 100]], 0.8)
    desk.hand.move(1, [[120, 100]], 0.3)
    desk.hand.move(1, [[130, 100]])
    desk.hand.up(1)
    expect(decodeInk(desk.strokes[0]!.ink)).toEqual([
      [100, 100, 0.8, 0],
      [110, 100, 0.8, 8],
      [120, 100, 0.3, 16],
      [130, 100, 0.3, 24],
    ])
  })

  it("shows colleagues the stroke under the id that it keeps, in the style in hand", () => {
    const desk = new Desk()
    desk.stage.choose(penTools.highlighter)
    desk.hand.down(1, "pen", [100, 100])
    const { id } = desk.shared.wet!
    desk.hand.up(1)
    expect(desk.strokes).toMatchObject([{ id, ...DEFAULT_SETTINGS.highlighter }])
    expect([desk.shared.wet, desk.stage.wetInk.stroke.getState()]).toEqual([null, null])
  })

  it("writes a stroke past the point limit as one step", () => {
    const desk = new Desk()
    desk.hand.write(line([10, 10], [500, 700], MAX_STROKE_POINTS + 500))
    expect(desk.strokes).toHaveLength(2)
    desk.stage.undo()
    expect(desk.strokes).toEqual([])
  })

  it("stores what a decorator gave as the stroke began", () => {
    const desk = new Desk()
    const audio = { audioId: newId(), offsetMs: 30_000 }
    const stop = desk.stage.decorateStrokes(() => ({ audio }))
    desk.hand.down(1, "pen", [100, 100])
    stop()
    desk.hand.up(1)
    desk.hand.write([[200, 200]])
    expect(desk.strokes.map(stroke => stroke.audio)).toEqual([audio, undefined])
  })

  it("says why it cannot write on a locked layer, and stores nothing from beside the paper", () => {
    const desk = new Desk()
    desk.hand.write(line([-50, 10], [-10, 90]))
    desk.editor.commit([updateLayer(desk.editor.layers()[0]!, { locked: true })])
    desk.hand.write(line([100, 100], [200, 100]))
    expect(desk.strokes).toEqual([])
    expect(toast.info).toHaveBeenCalledWith(expect.stringContaining("locked"), expect.anything())
  })

  it("keeps a limited list of favourites", () => {
    const styles = [1, 2, 3, 4, 5, 6, 7].map(width => ({ ...DEFAULT_SETTINGS.pen, width }))
    const kept = styles.reduce(toggleFavourite, [])
    expect(kept).toEqual(styles.slice(0, MAX_FAVOURITES))
    expect(toggleFavourite(kept, { ...styles[0]! })).toEqual(kept.slice(1))
  })
})

describe("@ink holding still", () => {
  const wobbly = (path: Spot[]): Spot[] => path.map(([x, y], i) => [x, y + Math.sin(i) * 2])

  function drawAndHold(desk: Desk, [first, ...rest]: Spot[], handMs = HOLD_MS * 1.5): void {
    desk.hand.down(1, "pen", first!)
    desk.hand.move(1, rest)
    desk.hand.time += handMs
    vi.advanceTimersByTime(HOLD_MS * 1.5)
  }

  it("straightens a line, whose end then follows the pen", () => {
    const desk = new Desk()
    drawAndHold(desk, wobbly(line([100, 100], [300, 100])))
    expect(desk.shared.wet?.points).toHaveLength(2)
    desk.hand.move(1, line([300, 100], [260, 190]))
    desk.hand.up(1)
    expect(desk.strokes.map(pointsOf)).toEqual([
      [
        { x: 100, y: 100 },
        { x: 260, y: 190 },
      ],
    ])
  })

  it("squares a rectangle", () => {
    const desk = new Desk()
    drawAndHold(desk, wobbly(around([100, 100], [300, 220])))
    desk.hand.up(1)
    expect(pointsOf(desk.strokes[0]!)).toHaveLength(5)
    expect(desk.strokes[0]!.pen).toBe("fixed")
  })

  it.each([
    ["a character's stroke", new Desk(), line([100, 100], [125, 100]), undefined],
    ["any stroke, when off", new Desk({ snapsShapes: false }), line([9, 9], [300, 9]), undefined],
    ["a stroke during which only the app stalled", new Desk(), line([9, 9], [300, 9]), 0],
  ])("leaves %s as written", (_, desk, path, handMs) => {
    drawAndHold(desk, path, handMs)
    desk.hand.move(1, [[300, 200]])
    desk.hand.up(1)
    expect(pointsOf(desk.strokes[0]!)).toHaveLength(path.length + 1)
  })

  it("gives the writing back when the pen goes on from a closed shape", () => {
    const desk = new Desk()
    const path = around([100, 100], [300, 220])
    drawAndHold(desk, path)
    desk.hand.move(1, [[50, 50]])
    desk.hand.up(1)
    expect(pointsOf(desk.strokes[0]!)).toHaveLength(path.length + 1)
  })
})

describe("@ink the laser", () => {
  it("points for colleagues while it is down, and stores nothing", () => {
    const desk = new Desk()
    desk.stage.choose(laser)
    desk.hand.down(1, "pen", [100, 100])
    desk.hand.move(1, [[140, 160]])
    expect(desk.shared.presence.laser).toEqual({ x: expect.closeTo(140), y: expect.closeTo(160) })
    desk.hand.up(1)
    expect([desk.shared.presence.laser, desk.items]).toEqual([null, []])
  })

  it("leaves a trail that fades, and does not join one sweep to the next", () => {
    const at = (x: number) => [{ id: "a", at: { x, y: 0 } }]
    const swept = advanceTrails(advanceTrails([], at(0), 0), at(10), 16)
    const again = advanceTrails(advanceTrails(swept, [], 32), at(90), 48)
    expect(again.map(trail => trail.spots.map(({ x }) => x))).toEqual([[0, 10], [90]])
    expect(advanceTrails(again, [], 48 + GLOW_MS)).toEqual([])
  })
})
