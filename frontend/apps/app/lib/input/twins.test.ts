import { describe, expect, it } from "vitest"

import { BrowserPointers, type BrowserPointerEvent } from "./browser-pointers"
import { NativePointers } from "./native-pointers"
import type { PointerListener } from "./pointer"
import { readWheel } from "./wheel"

function recorder(): [string[], PointerListener] {
  const heard: string[] = []
  const names = new Map<number, string>()
  const listener: PointerListener = {
    down({ id, kind, demands, x }) {
      names.set(id, demands ?? kind)
      heard.push(`${names.get(id)} down ${x}`)
    },
    move: (id, samples) =>
      heard.push(...samples.map(({ x, pressure }) => `${names.get(id)} ${x} ${pressure ?? "-"}`)),
    up: id => heard.push(`${names.get(id)} up`),
    cancel: id => heard.push(`${names.get(id)} cancel`),
  }
  return [heard, listener]
}

describe("@ink a browser's pointers", () => {
  const pen = (clientX: number, buttons: number, pressure: number): BrowserPointerEvent => ({
    ...{ pointerId: 1, pointerType: "pen", clientY: 0, width: 1, height: 1, timeStamp: 0 },
    ...{ clientX, buttons, pressure },
  })
  const origin = { x: 100, y: 0 }

  it("give every sample that was merged into one event", () => {
    const [heard, listener] = recorder()
    const pointers = new BrowserPointers(listener)
    const merged = [pen(111, 1, 0.3), pen(112, 1, 0.4)]
    pointers.down(pen(110, 1, 0.2), origin)
    pointers.move({ ...merged[1]!, getCoalescedEvents: () => merged })
    pointers.up(pen(112, 0, 0))
    expect(heard).toEqual(["pen down 10", "pen 11 0.3", "pen 12 0.4", "pen up"])
  })

  it("erase with the eraser end, and with the barrel button only while the tip touches", () => {
    const [heard, listener] = recorder()
    const pointers = new BrowserPointers(listener)
    pointers.down(pen(110, 32, 0.5), origin)
    pointers.up(pen(110, 0, 0))
    pointers.down(pen(120, 2, 0), origin)
    pointers.move(pen(130, 2, 0))
    pointers.move(pen(140, 3, 0.5))
    pointers.move(pen(150, 2, 0))
    pointers.up(pen(160, 0, 0))
    expect(heard).toEqual(["erase down 10", "erase up", "erase down 40", "erase up"])
  })

  it("pan with the middle button or the space bar, and ignore a right click", () => {
    const [heard, listener] = recorder()
    const pointers = new BrowserPointers(listener)
    for (const buttons of [2, 4, 1]) {
      pointers.spaceHeld = buttons === 1
      pointers.down({ ...pen(100 + buttons, buttons, 0.5), pointerType: "mouse" }, origin)
    }
    expect(heard).toEqual(["pan down 4", "pan down 1"])
  })

  it("scroll with the wheel, and zoom in small steps with Ctrl", () => {
    const keys = { ctrlKey: false, metaKey: false, shiftKey: false }
    const notch = { ...keys, deltaX: 0, deltaY: 3, deltaMode: 1 }
    expect(readWheel(notch).shift.y).toBe(-48)
    expect(readWheel({ ...notch, shiftKey: true }).shift).toEqual({ x: -48, y: 0 })
    expect(readWheel({ ...notch, ctrlKey: true, deltaY: -120 }).factor).toBeCloseTo(1.28)
  })
})

describe("@ink a phone's pointers", () => {
  const stylus = { kind: "pen" } as const
  const touch = (id: number, x: number) => [{ id, x, y: 0 }]
  const pan = (x: number, pressure: number, numberOfPointers = 1) => ({
    ...{ x, y: 0, numberOfPointers },
    stylusData: { pressure },
  })

  it.each(["ios", "android"])("give each sample once, in the order of %s", platform => {
    const [heard, listener] = recorder()
    const pointers = new NativePointers(listener, () => 0)
    if (platform === "android") pointers.panBegan(pan(1, 0.2), stylus)
    pointers.touchesDown(touch(0, 1), stylus)
    if (platform === "ios") pointers.panBegan(pan(1, 0.2), stylus)
    for (const x of [2, 3]) {
      pointers.touchesMoved(touch(0, x))
      pointers.panMoved(pan(x, x / 10))
    }
    pointers.touchesUp(touch(0, 3))
    pointers.panFinished()
    expect(heard).toEqual(["pen down 1", "pen 2 0.2", "pen 3 0.3", "pen up"])
  })

  it("follow the pen's own touch once a palm pulls the Pan away from it", () => {
    const [heard, listener] = recorder()
    const pointers = new NativePointers(listener, () => 0)
    pointers.touchesDown(touch(0, 1), stylus)
    pointers.panMoved(pan(2, -1))
    pointers.touchesDown(touch(1, 300), stylus)
    pointers.touchesMoved(touch(0, 3))
    pointers.panMoved(pan(151, -1, 2))
    pointers.touchesUp(touch(0, 3))
    pointers.panMoved(pan(300, -1))
    pointers.panFinished()
    expect(heard).toEqual([
      "pen down 1",
      "pen 2 -",
      "touch down 300",
      "pen 3 -",
      "pen up",
      "touch cancel",
    ])
  })
})
