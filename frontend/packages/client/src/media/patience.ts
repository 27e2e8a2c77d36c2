const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 60_000

/** Waits between attempts, twice as long each time, unless there is news that ends the wait. */
export class Patience {
  private readonly sleepers = new Map<() => void, string>()

  /** Resolves after the wait for this attempt, on `wake`, or when `signal` aborts. */
  wait(mediaId: string, attempt: number, signal: AbortSignal): Promise<void> {
    const longest = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** attempt)
    return new Promise(resolve => {
      if (signal.aborted) return resolve()
      const end = () => {
        clearTimeout(timer)
        signal.removeEventListener("abort", end)
        this.sleepers.delete(end)
        resolve()
      }
      // Spread out, so that a site's devices do not all come back in the same instant.
      const timer = setTimeout(end, longest * (0.5 + Math.random() / 2))
      signal.addEventListener("abort", end)
      this.sleepers.set(end, mediaId)
    })
  }

  /** Ends the waits about one file, or all of them. */
  wake(mediaId?: string): void {
    for (const [end, about] of [...this.sleepers]) if (!mediaId || about === mediaId) end()
  }
}
