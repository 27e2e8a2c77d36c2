import type { Peer } from "@sitenote/client/notes/open-note"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { useEditor } from "@/lib/editor/context"

/** Peers change with every pan of theirs. Selecting plain values keeps that from causing renders. */
export function usePeerValues(select: (peers: readonly Peer[]) => string[]): string[] {
  return useStore(useEditor().note.peers, useShallow(select))
}

export const namesOf = (peers: readonly Peer[]): string[] => [
  ...new Set(peers.map(peer => peer.displayName)),
]
