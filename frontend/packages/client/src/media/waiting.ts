import { ApiError } from "../api/api-error"
import { saveStatusOf } from "../status"
import type { SyncClient } from "../sync-client"

/** Resolves once no edit to the note is waiting for the server. Refused ones do not count. */
export function whenEditsSent(
  { status }: Pick<SyncClient, "status">,
  noteId: string,
  signal: AbortSignal
): Promise<void> {
  return whenStore(status, now => saveStatusOf(now, noteId).pendingCount === 0, signal)
}

interface Watchable<State> {
  getState(): State
  subscribe(listener: () => void): () => void
}

/** Resolves once `holds` is true of the store. Rejects if `signal` aborts first. */
export function whenStore<State>(
  store: Watchable<State>,
  holds: (state: State) => boolean,
  signal?: AbortSignal
): Promise<void> {
  return new Promise((resolve, reject) => {
    const check = () => {
      if (!signal?.aborted && !holds(store.getState())) return
      unsubscribe()
      signal?.removeEventListener("abort", check)
      if (signal?.aborted) reject(new ApiError(0, "cancelled", "Cancelled"))
      else resolve()
    }
    const unsubscribe = store.subscribe(check)
    signal?.addEventListener("abort", check)
    check()
  })
}
