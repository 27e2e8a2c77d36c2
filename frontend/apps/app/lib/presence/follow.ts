import type { Peer } from "@sitenote/client/notes/open-note"

import type { Editor } from "@/lib/editor/editor"

export function jumpTo(editor: Editor, { pageId, view }: Peer): void {
  if (pageId) editor.goToPage(pageId, view ?? undefined)
}

/** Keeps my view on the followed colleague's, until I move the page or they leave. */
export function keepFollowing(editor: Editor): () => void {
  const { note, store, viewport } = editor
  let isJumping = false
  let { size } = viewport
  const letGo = (): void => store.setState({ following: null })

  function catchUp(): void {
    const { following } = store.getState()
    if (!following) return
    const peer = note.peers.getState().find(({ connectionId }) => connectionId === following)
    if (!peer) return letGo()
    isJumping = true
    jumpTo(editor, peer)
    isJumping = false
  }

  const stops = [
    note.peers.subscribe(catchUp),
    store.subscribe((now, before) => {
      if (now.following !== before.following) catchUp()
      else if (now.following && now.pageId !== before.pageId && !isJumping) letGo()
    }),
    viewport.subscribe(() => {
      const wasResized = size !== viewport.size
      size = viewport.size
      if (store.getState().following && !isJumping && !wasResized) letGo()
    }),
  ]
  return () => stops.forEach(stop => stop())
}
