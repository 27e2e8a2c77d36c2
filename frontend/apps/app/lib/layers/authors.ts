import type { Replica } from "@sitenote/notebook/state/replica"
import { useMemo, useSyncExternalStore } from "react"

function watchAuthors(replica: Replica, pageId: string) {
  let authors: readonly string[] = []
  function notice(itemIds?: Iterable<string>): void {
    const items = replica.contents.get(pageId)?.items
    for (const id of itemIds ?? items?.keys() ?? []) {
      const authorId = items?.get(id)?.authorId
      if (authorId && !authors.includes(authorId)) authors = [...authors, authorId]
    }
  }
  notice()
  return {
    read: (): readonly string[] => authors,
    subscribe: (notify: () => void): (() => void) =>
      replica.subscribe(change => {
        notice(change.items.get(pageId) ?? [])
        notify()
      }),
  }
}

/** Everyone who has written on a page. A new stroke costs one look-up, not a pass over the page. */
export function usePageAuthors(replica: Replica, pageId: string): readonly string[] {
  const { subscribe, read } = useMemo(() => watchAuthors(replica, pageId), [replica, pageId])
  return useSyncExternalStore(subscribe, read)
}
