import { type CDPSession, expect, type Locator, type Page } from "@playwright/test"
import sharp from "sharp"

/** Screen pixels from the middle of the surface, where the paper is on every size of screen. */
export type Spot = readonly [x: number, y: number]

export interface PenOptions {
  pressure?: number
  /** Held while the pen touches. */
  barrel?: boolean
}

export const surfaceOf = (page: Page, testId = "page-surface"): Locator => page.getByTestId(testId)

export const line = (from: Spot, to: Spot, steps = 8): Spot[] =>
  Array.from({ length: steps + 1 }, (_, i) => [
    from[0] + ((to[0] - from[0]) * i) / steps,
    from[1] + ((to[1] - from[1]) * i) / steps,
  ])

export const loop = ([x, y]: Spot, rx: number, ry = rx, steps = 24): Spot[] =>
  Array.from({ length: steps + 1 }, (_, i) => [
    x + rx * Math.cos((2 * Math.PI * i) / steps),
    y + ry * Math.sin((2 * Math.PI * i) / steps),
  ])

async function centreOf(surface: Locator): Promise<Spot> {
  const box = (await surface.boundingBox())!
  return [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)]
}

/** A pen and fingers, as Chromium's input pipeline delivers them. */
export class Hand {
  private readonly fingers = new Map<number, Spot>()
  private pen: { at: Spot; options: PenOptions } = { at: [0, 0], options: {} }
  /** The events' own clock, so that a slow machine does not change what a gesture means. */
  private seconds = Date.now() / 1000

  constructor(
    private readonly cdp: CDPSession,
    private readonly centre: Spot
  ) {}

  /** Lets time pass for the events that follow, without waiting. */
  pause(ms: number): void {
    this.seconds += ms / 1000
  }

  async penDown(at: Spot, options: PenOptions = {}): Promise<void> {
    this.pen = { at, options }
    await this.sendPen("mousePressed")
  }

  async penMove(path: readonly Spot[]): Promise<void> {
    await Promise.all(
      path.map(at => {
        this.pen.at = at
        return this.sendPen("mouseMoved")
      })
    )
  }

  async penUp(): Promise<void> {
    await this.sendPen("mouseReleased")
  }

  /** One stroke with the pen. A path of one spot is a tap. */
  async write([first, ...rest]: readonly Spot[], options?: PenOptions): Promise<void> {
    await Promise.all([this.penDown(first!, options), this.penMove(rest), this.penUp()])
  }

  async touchDown(id: number, at: Spot): Promise<void> {
    this.fingers.set(id, at)
    await this.sendTouch("touchStart", [...this.fingers])
  }

  /** Moves fingers together: `paths[id]` is that finger's way, and all are equally long. */
  async touchMove(paths: Record<number, readonly Spot[]>): Promise<void> {
    const ways = Object.entries(paths)
    for (let step = 0; step < ways[0]![1].length; step++) {
      for (const [id, way] of ways) this.fingers.set(Number(id), way[step]!)
      await this.sendTouch("touchMove", [...this.fingers])
    }
  }

  async touchUp(id: number): Promise<void> {
    const lifted = this.fingers.get(id)!
    this.fingers.delete(id)
    await this.sendTouch("touchEnd", [[id, lifted]])
  }

  /** One finger, well after any pen, resting before it lifts so that the page does not coast. */
  async swipe([first, ...rest]: readonly Spot[]): Promise<void> {
    this.pause(1000)
    await this.touchDown(0, first!)
    await this.touchMove({ 0: rest })
    this.pause(200)
    await this.touchUp(0)
  }

  /** Spreads or closes two fingers about a spot. */
  async pinch([x, y]: Spot, factor: number): Promise<void> {
    const start = 120 / Math.max(1, factor)
    const way = (side: number) => line([x + side * start, y], [x + side * start * factor, y], 4)
    this.pause(1000)
    await this.touchDown(0, way(-1)[0]!)
    await this.touchDown(1, way(1)[0]!)
    await this.touchMove({ 0: way(-1), 1: way(1) })
    await this.touchUp(0)
    await this.touchUp(1)
  }

  private place([x, y]: Spot) {
    return { x: this.centre[0] + x, y: this.centre[1] + y }
  }

  private sendPen(type: "mousePressed" | "mouseMoved" | "mouseReleased") {
    const { pressure = 0.5, barrel } = this.pen.options
    const touching = type !== "mouseReleased"
    this.pause(8)
    return this.cdp.send("Input.dispatchMouseEvent", {
      type,
      ...this.place(this.pen.at),
      pointerType: "pen",
      button: barrel ? "right" : "left",
      buttons: touching ? (barrel ? 2 : 1) : 0,
      force: touching ? pressure : 0,
      clickCount: type === "mouseMoved" ? 0 : 1,
      timestamp: this.seconds,
    })
  }

  private sendTouch(type: "touchStart" | "touchMove" | "touchEnd", fingers: [number, Spot][]) {
    this.pause(16)
    return this.cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map(([id, at]) => ({ id, ...this.place(at) })),
      timestamp: this.seconds,
    })
  }
}

/** Waits for the editor. Take a new hand after anything that resizes the surface. */
export async function handOn(page: Page, testId?: string): Promise<Hand> {
  const centre = await centreOf(surfaceOf(page, testId))
  return new Hand(await page.context().newCDPSession(page), centre)
}

export type IsInk = (red: number, green: number, blue: number) => boolean

/** Anything darker than the desk and the paper's ruling. */
export const anyInk: IsInk = (red, green, blue) => Math.min(red, green, blue) < 150
export const redInk: IsInk = (red, green, blue) => red > 150 && Math.max(green, blue) < red - 70

/** A connected patch of ink, in spots. */
export interface Mark {
  left: number
  top: number
  right: number
  bottom: number
  pixels: number
}

/** The separate marks that the screen shows between two corners, in reading order. */
export async function marksIn(page: Page, from: Spot, to: Spot, isInk = anyInk): Promise<Mark[]> {
  const [x, y] = await centreOf(surfaceOf(page))
  const clip = { x: x + from[0], y: y + from[1], width: to[0] - from[0], height: to[1] - from[1] }
  const { data, info } = await sharp(await page.screenshot({ clip, scale: "css" }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const unvisited = new Set<number>()
  for (let i = 0; i < data.length; i += 3) {
    if (isInk(data[i]!, data[i + 1]!, data[i + 2]!)) unvisited.add(i / 3)
  }

  const { width } = info
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1]
  const marks: Mark[] = []
  for (const seed of unvisited) {
    unvisited.delete(seed)
    const mark = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, pixels: 0 }
    for (const queue = [seed]; queue.length > 0; mark.pixels++) {
      const pixel = queue.pop()!
      const [column, row] = [from[0] + (pixel % width), from[1] + Math.floor(pixel / width)]
      mark.left = Math.min(mark.left, column)
      mark.right = Math.max(mark.right, column)
      mark.top = Math.min(mark.top, row)
      mark.bottom = Math.max(mark.bottom, row)
      for (const step of neighbours) if (unvisited.delete(pixel + step)) queue.push(pixel + step)
    }
    marks.push(mark)
  }
  return marks
}

/** Whether the screen shows ink within a few pixels of the spot. */
export async function hasInkAt(page: Page, [x, y]: Spot, isInk = anyInk): Promise<boolean> {
  return (await marksIn(page, [x - 5, y - 5], [x + 5, y + 5], isInk)).length > 0
}

export async function expectInkAt(page: Page, spot: Spot, isInk = anyInk): Promise<void> {
  await expect.poll(() => hasInkAt(page, spot, isInk), `ink at ${spot}`).toBe(true)
}

export async function expectBlankAt(page: Page, spot: Spot): Promise<void> {
  await expect.poll(() => hasInkAt(page, spot), `no ink at ${spot}`).toBe(false)
}
