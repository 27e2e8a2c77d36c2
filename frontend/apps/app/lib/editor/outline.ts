import type { Outline } from "@sitenote/notebook/state/outline"
import type { Replica } from "@sitenote/notebook/state/replica"
import { useCallback, useSyncExternalStore } from "react"
import { useShallow } from "zustand/react/shallow"

/** A list read from the outline. It keeps its identity until an entry changes, so ink costs no render. */
export function useOutline<Entry>(
  replica: Replica,
  select: (outline: Outline) => Entry[]
): Entry[] {
  const subscribe = useCallback(
    (notify: () => void) => replica.subscribe(change => change.outline && notify()),
    [replica]
  )
  const stable = useShallow(select)
  return useSyncExternalStore(subscribe, () => stable(replica.outline))
}
