import { type SaveState, saveStatusOf } from "@sitenote/client/status"
import { useEffect, useEffectEvent, useState } from "react"

import { useClient } from "./hooks"

const STEADY_MS = 600

/**
 * One note's save state, or the whole device's. A worse state shows at once, and a better one when
 * it has lasted: otherwise the header would flicker through all three with every stroke.
 */
export function useSaveState(noteId?: string): SaveState {
  const { status } = useClient()
  const read = (): SaveState =>
    (noteId ? saveStatusOf(status.getState(), noteId) : status.getState()).state
  const [shown, setShown] = useState(read)
  const current = useEffectEvent(read)

  useEffect(() => {
    let latest: SaveState | undefined
    let timer: ReturnType<typeof setTimeout> | undefined
    const follow = (): void => {
      const state = current()
      if (state === latest) return
      const isUrgent = latest === undefined || state === "saving" || state === "failed"
      const wasSynced = latest === "synced"
      latest = state
      clearTimeout(timer)
      if (isUrgent || wasSynced) setShown(state)
      else timer = setTimeout(() => setShown(state), STEADY_MS)
    }
    follow()
    const unsubscribe = status.subscribe(follow)
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }, [status, noteId])
  return shown
}
