import type { Cancel, Clock, Lock } from "./platform"

/** A timer with at most one run ahead of it. */
export class Alarm {
  private cancel: Cancel | undefined
  private stopped = false

  constructor(
    private readonly clock: Clock,
    private readonly run: () => unknown
  ) {}

  /** Replaces any run that was ahead. */
  set(ms: number): void {
    this.clear()
    if (this.stopped) return
    this.cancel = this.clock.after(ms, () => {
      this.cancel = undefined
      this.run()
    })
  }

  setIfIdle(ms: number): void {
    if (!this.cancel) this.set(ms)
  }

  clear(): void {
    this.cancel?.()
    this.cancel = undefined
  }

  /** For good: later calls of `set` do nothing. */
  stop(): void {
    this.stopped = true
    this.clear()
  }
}

const FIRST_RETRY_MS = 500

/** Doubles with each failure. Jitter keeps a site's devices from all returning at once. */
export function backoffMs(clock: Clock, failures: number, maxMs: number = 15_000): number {
  return Math.min(maxMs, FIRST_RETRY_MS * 2 ** failures) * (0.5 + clock.random() / 2)
}

/** A lock among the callers in this process. */
export function localLock(): Lock {
  const lasts = new Map<string, Promise<unknown>>()
  return (name, work) => {
    const result = (lasts.get(name) ?? Promise.resolve()).then(work)
    lasts.set(name, Promise.allSettled([result]).then(Boolean))
    return result
  }
}
