import type { Folder, NewFolder } from "@sitenote/notebook/account/folder"
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query"

import { useClient } from "@/lib/sync/hooks"

/** Queries under "lists" are read again whenever the server says that a list changed. */
const queryKey = ["lists", "folders"]

export function useFolders(): UseQueryResult<Folder[]> {
  const client = useClient()
  return useQuery({ queryKey, queryFn: () => client.listFolders() })
}

interface FolderChanges {
  create: (folder: NewFolder) => Promise<Folder>
  rename: (id: string, name: string) => Promise<unknown>
  remove: (id: string) => Promise<unknown>
}

/** These need a signal. Each resolves once the list shows its result. */
export function useFolderChanges(): FolderChanges {
  const { api } = useClient()
  const queries = useQueryClient()
  const shown = <Reply>(reply: Reply) => queries.invalidateQueries({ queryKey }).then(() => reply)
  return {
    create: body => api.post("/folders", { body }).then(shown),
    rename: (id, name) => api.patch("/folders/{id}", { path: { id }, body: { name } }).then(shown),
    remove: id => api.delete("/folders/{id}", { path: { id } }).then(shown),
  }
}
