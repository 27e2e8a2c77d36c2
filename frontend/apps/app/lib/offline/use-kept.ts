import type { Kept } from "@sitenote/client/media/keeper"
import { useStore } from "zustand"

import { useMediaLibrary } from "@/lib/media/library"

/** What keeps a note or folder on this device: its own record, or else that of a note's folder. */
export function useKept(id: string): Kept | undefined {
  return useStore(
    useMediaLibrary().keeper.state,
    all => all[id] ?? Object.values(all).find(kept => id in kept.notes)
  )
}
