import fc from "fast-check"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { eraser } from "./eraser"
import { penTools } from "./pen"
import { Desk, line, pointsOf } from "./testing/desk"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))
beforeEach(() => {
  vi.useFakeTimers()
  vi.stubGlobal("requestAnimationFrame", (step: () => void) => setTimeout(step, 16))
  vi.stubGlobal("cancelAnimationFrame", clearTimeout)
})
afterEach(() => vi.clearAllTimers())

const PALM = 7
const PEN = 1
const modes = [
  { drawsWithFinger: true, fingerChosen: true },
  { drawsWithFinger: false, fingerChosen: true },
]

describe.each(modes)("@ink a resting palm, with finger drawing $drawsWithFinger", mode => {
  function expectOnlyThePensStroke({ strokes, viewport }: Desk): void {
    expect(strokes.map(pointsOf).map(points => points.map(({ y }) => y))).toEqual([
      Array(11).fill(100),
    ])
    expect(viewport.view).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(0),
      scale: expect.closeTo(1),
    })
  }

  it("neither draws nor pans when it lands and slides before the pen", () => {
    const desk = new Desk(mode)
    const { hand } = desk
    hand.down(PALM, "touch", [300, 400])
    hand.move(PALM, line([300, 400], [320, 425]))
    hand.time += 2000
    hand.down(PEN, "pen", [100, 100])
    hand.move(PALM, line([320, 425], [420, 500]))
    hand.move(PEN, line([100, 100], [200, 100]).slice(1))
    hand.up(PEN)
    hand.time += 2000
    hand.move(PALM, line([420, 500], [200, 300]))
    hand.up(PALM)
    expectOnlyThePensStroke(desk)
  })

  it("neither draws, pans nor pinches when it lands after the pen, in two places", () => {
    const desk = new Desk(mode)
    const { hand } = desk
    hand.down(PEN, "pen", [100, 100])
    hand.down(PALM, "touch", [300, 400])
    hand.down(PALM + 1, "touch", [340, 440])
    hand.move(PALM, line([300, 400], [100, 300]))
    hand.move(PEN, line([100, 100], [200, 100]).slice(1))
    hand.up(PEN)
    hand.move(PALM + 1, line([340, 440], [500, 600]))
    hand.up(PALM)
    hand.up(PALM + 1)
    expectOnlyThePensStroke(desk)
  })

  it("leaves no mark when it shifts between two strokes, or is too broad for a finger", () => {
    const desk = new Desk(mode)
    const { hand } = desk
    hand.write(line([100, 100], [200, 100]))
    hand.down(PALM, "touch", [300, 400])
    hand.move(PALM, line([300, 400], [320, 420]))
    hand.up(PALM)
    hand.time += 2000
    hand.down(PALM, "touch", [300, 400], { size: 140 })
    hand.move(PALM, line([300, 400], [100, 200]))
    hand.up(PALM)
    expectOnlyThePensStroke(desk)
  })
})

describe("@ink drawing with a finger", () => {
  it("is on for a new user, and goes off when a pen is first seen", () => {
    const desk = new Desk()
    desk.hand.swipe(line([100, 100], [200, 100]))
    desk.hand.write([[50, 50]])
    desk.hand.swipe(line([300, 300], [260, 200]))
    expect(desk.strokes).toHaveLength(2)
    expect(desk.viewport.view).toMatchObject({ x: -40, y: -100 })
  })

  it("leaves no dot from the tap that closes a tool's options", () => {
    const { stage, hand, device } = new Desk()
    stage.state.setState({ optionsOpen: true })
    hand.swipe([[100, 100]])
    expect([device.items(), stage.state.getState().optionsOpen]).toEqual([[], false])
    hand.swipe([[100, 100]])
    expect(device.items()).toHaveLength(1)
  })

  it("stays on with a pen once the user has chosen it", () => {
    const desk = new Desk({ drawsWithFinger: true, fingerChosen: true })
    desk.hand.write([[50, 50]])
    desk.hand.swipe(line([100, 100], [200, 100]))
    expect(desk.strokes).toHaveLength(2)
  })

  it("is cancelled by a second finger, for colleagues too, and the pen works straight after", () => {
    const desk = new Desk()
    const { hand, viewport } = desk
    hand.down(2, "touch", [240, 300])
    hand.move(2, line([240, 300], [250, 300]))
    expect(desk.shared.wet?.points).toHaveLength(12)
    hand.down(3, "touch", [350, 300])
    expect(desk.shared.wet).toBeNull()
    hand.move(2, line([250, 300], [150, 300]))
    hand.move(3, line([350, 300], [450, 300]))
    hand.up(3)
    hand.up(2)
    expect(desk.strokes).toEqual([])
    expect(viewport.view.scale).toBeCloseTo(3)
    expect(viewport.toSheet({ x: 300, y: 300 })).toEqual({
      x: expect.closeTo(300, 0),
      y: expect.closeTo(300, 0),
    })

    hand.write([[300, 300]])
    expect(desk.strokes.map(pointsOf)).toEqual([
      [{ x: expect.closeTo(300, 0), y: expect.closeTo(300, 0) }],
    ])
  })

  it("leaves nothing when the system takes the touch back, but keeps an interrupted pen's ink", () => {
    const { hand, device } = new Desk()
    for (const kind of ["touch", "pen"] as const) {
      hand.down(5, kind, [100, 100])
      hand.move(5, line([100, 100], [150, 150]))
      hand.arbiter.cancel(5)
      expect(device.items()).toHaveLength(kind === "pen" ? 1 : 0)
    }
  })
})

describe("@ink moving the page", () => {
  it("coasts after a flick, and stops dead under a pen", () => {
    const { hand, viewport } = new Desk({ drawsWithFinger: false })
    hand.down(2, "touch", [300, 500])
    hand.move(2, line([300, 500], [300, 400]))
    hand.up(2)
    vi.advanceTimersByTime(100)
    const coasted = viewport.view.y
    expect(coasted).toBeLessThan(-130)
    hand.down(PEN, "pen", [100, 100])
    vi.advanceTimersByTime(500)
    expect(viewport.view.y).toBe(coasted)
  })

  it("keeps a deliberate pan when the pen lands before the finger lifts", () => {
    const { hand, viewport } = new Desk({ drawsWithFinger: false })
    hand.down(2, "touch", [300, 500])
    hand.move(2, line([300, 500], [300, 300], 50))
    hand.write([[100, 100]])
    expect(viewport.view.y).toBe(-200)
  })

  it("follows a mouse that asks to pan, and draws with one that does not", () => {
    const { hand, viewport, device } = new Desk()
    hand.write(line([100, 100], [160, 120]), { kind: "mouse", demands: "pan" })
    expect(viewport.view).toMatchObject({ x: 60, y: 20 })
    hand.write(line([100, 100], [160, 120]), { kind: "mouse" })
    expect(device.items()).toHaveLength(1)
  })
})

describe("@ink the pen's eraser end", () => {
  it("erases for that one stroke, and the pen then writes again", () => {
    const desk = new Desk()
    desk.hand.write(line([100, 100], [200, 100]))
    desk.hand.write(line([150, 50], [150, 150]), { demands: "erase" })
    expect(desk.strokes).toEqual([])
    desk.hand.write(line([100, 200], [200, 200]))
    expect(desk.strokes).toHaveLength(1)
    expect(desk.stage.state.getState().tool).toBe(penTools.pen)
  })

  it("keeps the tool that a stroke began with", () => {
    const desk = new Desk()
    desk.hand.down(PEN, "pen", [100, 100])
    desk.stage.choose(eraser)
    desk.hand.move(PEN, line([100, 100], [200, 100]))
    desk.hand.up(PEN)
    expect(desk.strokes).toHaveLength(1)
  })
})

it("@ink whatever fingers do, each pen contact is one stroke and the page holds still under it", () => {
  const act = fc.record({
    does: fc.constantFrom("down", "move", "move", "up", "cancel"),
    id: fc.integer({ min: PEN, max: 4 }),
    at: fc.tuple(fc.integer({ min: 0, max: 500 }), fc.integer({ min: 0, max: 700 })),
  })
  const run = fc.property(fc.array(act, { minLength: 20, maxLength: 80 }), acts => {
    const desk = new Desk({ drawsWithFinger: false, fingerChosen: true })
    const { hand, viewport } = desk
    let viewUnderPen = null
    let contacts = 0
    for (const { does, id, at } of acts) {
      if (does === "down" && id === PEN) {
        // Twice, since the landing pen may first put back what its palm had moved.
        hand.down(PEN, "pen", [-9999, -9999])
        const { x, y } = viewport.toScreen({ x: at[0], y: at[1] })
        hand.down(PEN, "pen", [x, y])
        viewUnderPen = viewport.view
        contacts++
      } else if (does === "down") hand.down(id, "touch", at)
      else if (does === "move") hand.move(id, [at])
      else {
        if (does === "up") hand.up(id)
        else hand.arbiter.cancel(id)
        if (id === PEN) viewUnderPen = null
      }
      vi.advanceTimersByTime(16)
      if (viewUnderPen) expect(viewport.view).toEqual(viewUnderPen)
    }
    hand.arbiter.reset()
    expect(desk.strokes).toHaveLength(contacts)
    expect([desk.shared.wet, desk.stage.isWorking]).toEqual([null, false])
  })
  fc.assert(run, { seed: 14, numRuns: 60 })
})
