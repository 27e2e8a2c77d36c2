import { DEFAULT_VIEW, type MyView } from "@/lib/layers/my-view"
import { createPreferences, type Preferences } from "@/lib/preferences/store"

import type { Position } from "./position"

/** What this person last saw of one note, on this device. */
export interface NoteMemory {
  view: Preferences<MyView>
  position: Preferences<Partial<Position>>
}

const memories = new Map<string, Promise<NoteMemory>>()

async function recall(noteId: string): Promise<NoteMemory> {
  const view = createPreferences(`note/${noteId}/view`, DEFAULT_VIEW)
  const position = createPreferences<Partial<Position>>(`note/${noteId}/position`, {})
  await Promise.all([view.persist.rehydrate(), position.persist.rehydrate()])
  return { view, position }
}

/** Wait for it before drawing, or hidden layers would flash up. */
export function memoryOf(noteId: string): Promise<NoteMemory> {
  const memory = memories.get(noteId) ?? recall(noteId)
  memories.set(noteId, memory)
  return memory
}
