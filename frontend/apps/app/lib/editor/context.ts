import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { Layer } from "@sitenote/notebook/model/layer"
import type { Page } from "@sitenote/notebook/model/page"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import { liveLayers, livePages } from "@sitenote/notebook/state/outline"
import { createContext, use, useEffect, useMemo } from "react"
import { useStore } from "zustand"

import { useScene } from "@/lib/canvas/use-scene"
import { lookOf } from "@/lib/layers/my-view"

import type { Editor } from "./editor"
import { useOutline } from "./outline"

export const EditorContext = createContext<Editor | null>(null)

export function useEditor(): Editor {
  const editor = use(EditorContext)
  if (!editor) throw new Error("This component belongs inside the note editor")
  return editor
}

export const usePageId = (): string => useStore(useEditor().store, state => state.pageId)

/** The page on screen. */
export function usePage(): Page {
  const { replica, store } = useEditor()
  usePageId()
  // The id is read afresh: when a page vanishes, the store has moved on before React has.
  return useOutline(replica, ({ pages }) => [pages.get(store.getState().pageId)!])[0]!
}

export const usePages = (): Page[] => useOutline(useEditor().replica, livePages)

/** Bottom first. */
export function useLayers(pageId: string): Layer[] {
  const { replica } = useEditor()
  return useOutline(replica, outline => liveLayers(outline, pageId, replica.writer.id))
}

/** What I see of a page; by default, of the one on screen. */
export function usePageLook(pageId?: string): PageLook {
  const currentId = usePageId()
  const layers = useLayers(pageId ?? currentId)
  const view = useStore(useEditor().myView)
  return useMemo(() => lookOf(view, layers), [view, layers])
}

/** Loads a page, and gives its scene once it is there. */
export function usePageScene(pageId: string): PageScene | undefined {
  const { note, replica } = useEditor()
  useEffect(() => {
    void note.loadPage(pageId)
  }, [note, pageId])
  return useScene(replica, pageId)
}
