import type { OpenNote } from "@sitenote/client/notes/open-note"
import { useEffect, useState } from "react"

import { useClient } from "@/lib/sync/hooks"

import { memoryOf, type NoteMemory } from "./memory"

export interface Opened {
  note: OpenNote
  memory: NoteMemory
}

/** Holds a note open for as long as the component is mounted. */
export function useOpenNote(noteId: string): Opened | null {
  const client = useClient()
  const [opened, setOpened] = useState<Opened | null>(null)
  useEffect(() => {
    const note = client.openNote(noteId)
    let wanted = true
    void memoryOf(noteId).then(memory => wanted && setOpened({ note, memory }))
    return () => {
      wanted = false
      setOpened(null)
      note.close()
    }
  }, [client, noteId])
  return opened
}
