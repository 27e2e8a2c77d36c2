import type { ListedNote } from "@sitenote/client/sync-client"
import type { Folder } from "@sitenote/notebook/account/folder"
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query"
import { useIsFocused } from "expo-router"

import { useClient } from "@/lib/sync/hooks"

const keyOf = (folderId: string) => ["lists", "notes", folderId]

export function useNotes(folderId: string): UseQueryResult<ListedNote[]> {
  const client = useClient()
  // Every colleague's writing reorders the list, which is not worth following under the editor.
  const subscribed = useIsFocused()
  return useQuery({
    queryKey: keyOf(folderId),
    queryFn: () => client.listNotes(folderId),
    subscribed,
  })
}

interface NoteChanges {
  create: (folder: Folder, title: string) => void
  rename: (note: ListedNote, title: string) => void
  remove: (note: ListedNote) => void
  /** The only one that needs a signal. */
  move: (note: ListedNote, folderId: string) => Promise<void>
}

/** Changes show in the list at once: on a weak signal, reading it again can take a while. */
export function useNoteChanges(): NoteChanges {
  const client = useClient()
  const queries = useQueryClient()
  const replace = ({ id, folderId }: ListedNote, next: ListedNote[]) =>
    queries.setQueryData<ListedNote[]>(keyOf(folderId), (notes = []) =>
      notes.some(note => note.id === id)
        ? notes.flatMap(note => (note.id === id ? next : note))
        : [...next, ...notes]
    )
  return {
    create(folder, title) {
      const note = client.createNote({ folder, title })
      replace(note, [note])
    },
    rename(note, title) {
      client.renameNote(note, title)
      replace(note, [{ ...note, title }])
    },
    remove(note) {
      client.deleteNote(note)
      replace(note, [])
    },
    async move({ id }, folderId) {
      await client.api.patch("/notes/{id}", { path: { id }, body: { folderId } })
      await queries.invalidateQueries({ queryKey: ["lists"] })
    },
  }
}
