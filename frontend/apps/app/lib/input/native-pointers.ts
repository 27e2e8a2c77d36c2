import type { Vec } from "@sitenote/notebook/geometry/matrix"

import type { Contact, PointerListener } from "./pointer"

/** The pen's own id, since the Pan events that carry its pressure name no touch. */
const PEN = -1

export type Device = Pick<Contact, "kind" | "demands">

export interface Touch extends Vec {
  id: number
}

export interface PanSample extends Vec {
  numberOfPointers: number
  stylusData?: { pressure: number }
}

/**
 * Turns gesture-handler's two streams into contacts. Touch events place each pointer but have no
 * pressure. Pan events have pressure, but their position is the pen's only while it is alone.
 */
export class NativePointers {
  private pen: { touchId: number | null; last: Vec } | null = null
  private pressure: number | undefined
  private panning = false
  private readonly touchIds = new Set<number>()

  constructor(
    private readonly listener: PointerListener,
    private readonly now: () => number
  ) {}

  /** Android reports this before the touch, iOS after it. */
  panBegan(sample: PanSample, device: Device): void {
    this.readPressure(sample)
    if (device.kind === "pen" && sample.numberOfPointers <= 1) this.penDown(sample, device)
  }

  panMoved(sample: PanSample): void {
    this.panning = true
    this.readPressure(sample)
    if (sample.numberOfPointers <= 1 && this.touchIds.size === 0) this.penMove(sample)
  }

  panFinished(): void {
    this.penUp()
    this.touchesCancelled([...this.touchIds].map(id => ({ id })))
    this.panning = false
  }

  /** `device` is the gesture's, so a palm that follows the pen is reported as a pen too. */
  touchesDown(touches: readonly Touch[], device: Device): void {
    for (const { id, x, y } of touches) {
      if (device.kind === "pen") this.penDown({ x, y }, device)
      if (this.pen?.touchId === null) this.pen.touchId = id
      else {
        this.touchIds.add(id)
        const kind = device.kind === "pen" ? "touch" : device.kind
        this.listener.down({ id, kind, x, y, time: this.now() })
      }
    }
  }

  touchesMoved(touches: readonly Touch[]): void {
    for (const { id, x, y } of touches) {
      if (id !== this.pen?.touchId) this.listener.move(id, [{ x, y, time: this.now() }])
      else if (!this.panning || this.touchIds.size > 0) this.penMove({ x, y })
    }
  }

  touchesUp(touches: readonly Touch[]): void {
    for (const touch of touches) {
      if (touch.id === this.pen?.touchId) {
        this.penMove(touch)
        this.penUp()
      } else if (this.touchIds.delete(touch.id)) this.listener.up(touch.id, this.now())
    }
  }

  touchesCancelled(touches: readonly { id: number }[]): void {
    for (const { id } of touches) {
      if (id === this.pen?.touchId) this.penUp()
      else if (this.touchIds.delete(id)) this.listener.cancel(id)
    }
  }

  /** A pen that measures none reports zero, -1 or NaN. */
  private readPressure({ stylusData }: PanSample): void {
    if (stylusData && stylusData.pressure > 0) this.pressure = Math.min(1, stylusData.pressure)
  }

  private penDown({ x, y }: Vec, device: Device): void {
    if (this.pen) return
    this.pen = { touchId: null, last: { x, y } }
    this.listener.down({ ...device, id: PEN, x, y, pressure: this.pressure, time: this.now() })
  }

  private penMove({ x, y }: Vec): void {
    if (!this.pen || (this.pen.last.x === x && this.pen.last.y === y)) return
    this.pen.last = { x, y }
    this.listener.move(PEN, [{ x, y, pressure: this.pressure, time: this.now() }])
  }

  private penUp(): void {
    if (!this.pen) return
    this.pen = null
    this.pressure = undefined
    this.listener.up(PEN, this.now())
  }
}
