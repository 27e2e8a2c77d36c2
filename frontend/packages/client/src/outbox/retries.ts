import type { Cancel, Clock } from "../platform"
import { backoffMs } from "../timing"

const MAX_WAIT_MS = 60_000

/** Entries whose request got no verdict, and that wait before the next attempt. */
export class Retries {
  private readonly failures = new Map<string, number>()
  private readonly waits = new Map<string, Cancel>()

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void
  ) {}

  isWaiting(id: string): boolean {
    return this.waits.has(id)
  }

  hasFailed(id: string): boolean {
    return this.failures.has(id)
  }

  later(id: string): void {
    const failures = this.failures.get(id) ?? 0
    this.failures.set(id, failures + 1)
    const cancel = this.clock.after(backoffMs(this.clock, failures, MAX_WAIT_MS), () => {
      this.waits.delete(id)
      this.onDue()
    })
    this.waits.set(id, cancel)
  }

  forget(id: string): void {
    this.failures.delete(id)
  }

  /** Ends every wait, as when the link is back. */
  reset(): void {
    for (const cancel of this.waits.values()) cancel()
    this.waits.clear()
    this.failures.clear()
  }
}
