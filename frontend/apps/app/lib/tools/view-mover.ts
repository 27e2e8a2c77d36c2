import type { Vec } from "@sitenote/notebook/geometry/matrix"

import type { Viewport } from "@/lib/canvas/viewport"
import type { ViewMover } from "@/lib/input/view-gesture"

/** In screen points a millisecond. */
const SLOWEST_FLICK = 0.4
const SLOWEST_COAST = 0.03
const FASTEST_COAST = 4
/** A coasting page loses two thirds of its speed in this time. */
const COAST_MS = 220

/** Moves a viewport by hand, and lets it coast after a flick. */
export class ViewportMover implements ViewMover {
  private frame: number | undefined

  constructor(
    private readonly viewport: Viewport,
    private readonly options: { coasts: boolean; onMove?: () => void }
  ) {}

  grab(): () => void {
    const { viewport } = this
    const before = viewport.view
    this.halt()
    return () => {
      viewport.zoomAbout({ x: 0, y: 0 }, before.scale / viewport.view.scale)
      viewport.panBy(before.x - viewport.view.x, before.y - viewport.view.y)
    }
  }

  drag(from: Vec, to: Vec, factor: number): void {
    this.halt()
    this.options.onMove?.()
    if (factor !== 1) this.viewport.zoomAbout(from, factor)
    this.viewport.panBy(to.x - from.x, to.y - from.y)
  }

  release({ x, y }: Vec): void {
    const flick = Math.hypot(x, y)
    if (!this.options.coasts || flick < SLOWEST_FLICK) return this.viewport.settle()
    const { page } = this.viewport
    let speed = Math.min(flick, FASTEST_COAST)
    let before = Date.now()
    const coast = (): void => {
      if (speed < SLOWEST_COAST || this.viewport.page !== page) return
      const kept = Math.exp((before - (before = Date.now())) / COAST_MS)
      const travel = speed * COAST_MS * (1 - kept)
      speed *= kept
      this.viewport.panBy((x / flick) * travel, (y / flick) * travel)
      this.frame = requestAnimationFrame(coast)
    }
    this.frame = requestAnimationFrame(coast)
  }

  halt(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame)
    this.frame = undefined
  }
}
