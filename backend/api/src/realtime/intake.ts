import type { Link } from "./link"

/** In events. A hard day's writing is some 20,000, and passes without being slowed at all. */
const BURST = 50_000
const PER_SECOND = 5000
/** Of frames that have been read and not yet answered. */
const MAX_HELD_BYTES = 4 * 2 ** 20

/** Limits what one device can make the server do by reading from it more slowly: nothing is lost. */
export class Intake {
  private allowance = BURST
  private reckonedAt = performance.now()
  private heldBytes = 0
  private isPaused = false
  private timer?: NodeJS.Timeout

  constructor(private readonly link: Link) {}

  spend(cost: number): void {
    const now = performance.now()
    const earned = ((now - this.reckonedAt) / 1000) * PER_SECOND
    this.allowance = Math.min(BURST, this.allowance + earned) - cost
    this.reckonedAt = now
    if (this.allowance < 0 && !this.timer) {
      const wait = (-this.allowance / PER_SECOND) * 1000
      this.timer = setTimeout(() => {
        this.timer = undefined
        this.spend(0)
      }, wait).unref()
    }
    this.adjust()
  }

  /** Negative when a frame has been answered. */
  hold(bytes: number): void {
    this.heldBytes += bytes
    this.adjust()
  }

  private adjust(): void {
    const pause = this.timer !== undefined || this.heldBytes > MAX_HELD_BYTES
    if (pause === this.isPaused) return
    this.isPaused = pause
    if (pause) this.link.pause()
    else this.link.resume()
  }
}
