import type { ImportJob, Imports } from "@sitenote/client/media/imports"
import { whenStore } from "@sitenote/client/media/waiting"
import { usePathname } from "expo-router"
import { useEffect, useEffectEvent } from "react"

import { useMediaLibrary } from "@/lib/media/library"
import type { Editor } from "@/lib/editor/editor"
import { openNote } from "@/lib/notes/open"
import { toast } from "@/lib/ui/toast"

import { watchForPasswords } from "./password"
import { t } from "./strings"

/** An import that took longer is announced instead of shown: the user has moved on. */
const STILL_WAITING_MS = 30_000

const isAwaited = (imports: Imports, job: ImportJob): boolean =>
  Date.now() - job.addedAt < STILL_WAITING_MS &&
  Object.values(imports.state.getState()).every(other => other.stage === "failed")

/** For the whole signed-in app: asks for passwords, and opens or announces imported notes. */
export function useImportedNotes(): void {
  const { imports } = useMediaLibrary()
  const pathname = usePathname()
  const onImported = useEffectEvent((job: ImportJob, noteId: string) => {
    const isOpen = pathname === `/note/${noteId}`
    const isBrowsing = pathname === "/" || pathname.startsWith("/documents")
    if (isOpen) return
    if (job.target.type === "newNote" && isBrowsing && isAwaited(imports, job)) openNote(noteId)
    else {
      const action = { label: t("open"), onPress: () => openNote(noteId) }
      toast.success(t("imported", { name: job.name }), action)
    }
  })
  useEffect(() => watchForPasswords(imports), [imports])
  useEffect(
    () =>
      imports.onEnd((job, outcome) => {
        if (outcome && "note" in outcome) onImported(job, outcome.note.id)
      }),
    [imports]
  )
}

/** For the editor: turns to, or announces, the pages that an import adds to its note. */
export function useImportedPages(editor: Editor): void {
  const { imports } = useMediaLibrary()
  useEffect(() => {
    const { replica, note } = editor
    const abort = new AbortController()
    const outline = {
      getState: () => replica.outline,
      subscribe: (listener: () => void) => replica.subscribe(listener),
    }
    const unsubscribe = imports.onEnd((job, outcome) => {
      if (!outcome || !("note" in outcome) || outcome.note.id !== note.id) return
      const [pageId] = outcome.note.importedPageIds
      if (!pageId) return
      const show = () => editor.goToPage(pageId)
      const announce = () =>
        toast.success(t("imported", { name: job.name }), { label: t("show"), onPress: show })
      // The reply may overtake the pages, which come over the socket.
      whenStore(outline, ({ pages }) => pages.has(pageId), abort.signal).then(
        isAwaited(imports, job) ? show : announce,
        () => {}
      )
    })
    return () => {
      abort.abort()
      unsubscribe()
    }
  }, [editor, imports])
}
