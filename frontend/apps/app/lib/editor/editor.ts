import type { OpenNote } from "@sitenote/client/notes/open-note"
import type { Target } from "@sitenote/notebook/edit/items"
import type { Box } from "@sitenote/notebook/geometry/box"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import type { Layer } from "@sitenote/notebook/model/layer"
import { liveLayers } from "@sitenote/notebook/state/outline"
import type { Replica } from "@sitenote/notebook/state/replica"
import { createStore, type StoreApi } from "zustand"

import { createViewport, type Viewport } from "@/lib/canvas/viewport"
import { isShown, type MyView } from "@/lib/layers/my-view"
import { obstacleTo } from "@/lib/layers/write-target"
import { toast } from "@/lib/ui/toast"

import { type Position, settlePosition } from "./position"
import { t } from "./strings"

export interface EditorState extends Position {
  /** Which layers the eraser and the lasso act on. */
  reach: "active" | "all"
  /** The connection whose view mine follows. */
  following: string | null
}

/** One open note, and where I am in it. Tools and panels act through it. */
export interface Editor {
  readonly note: OpenNote
  readonly replica: Replica
  readonly viewport: Viewport
  readonly store: StoreApi<EditorState>
  readonly myView: StoreApi<MyView>
  /** The current page's layers, bottom first. */
  layers(): Layer[]
  /** With a box, in sheet points, zooms to that part. */
  goToPage(pageId: string, box?: Box): void
  activate(layerId: string): void
  /** Writes one gesture. If it is refused, tells the user why and gives false. */
  commit(events: NoteEvent[]): boolean
  undo(): void
  redo(): void
  /** Where new items go. If nowhere, tells the user why, offers the way out, and gives null. */
  writeTarget(): Target | null
  /** The shown, unlocked layers within reach. */
  editableLayerIds(): Set<string>
  /** Keeps the position valid while the note changes. Gives the function that stops it. */
  watch(): () => void
}

export function createEditor(
  note: OpenNote,
  myView: StoreApi<MyView>,
  start: Partial<Position>
): Editor {
  const { replica } = note.state.getState()
  const settle = (wanted: Partial<Position>): Position =>
    settlePosition(replica.outline, replica.writer.id, wanted)
  const store = createStore<EditorState>(() => ({
    ...settle(start),
    reach: "all",
    following: null,
  }))
  const moveTo = (change: Partial<Position>): void =>
    store.setState(now => settle({ ...now, ...change }))
  const layers = (): Layer[] =>
    liveLayers(replica.outline, store.getState().pageId, replica.writer.id)

  function isWritable(): boolean {
    const { readOnly } = note.state.getState()
    if (readOnly) toast.error(t("readOnly"))
    return !readOnly
  }

  function attempt(write: () => void): boolean {
    if (!isWritable()) return false
    try {
      write()
      return true
    } catch (error) {
      toast.error(error)
      return false
    }
  }

  /** An undo on another page would otherwise go unseen. */
  function reveal([first]: NoteEvent[]): void {
    const page = first && "pageId" in first && replica.outline.pages.get(first.pageId)
    if (page && !page.removal && first.type !== "layer.update") moveTo({ pageId: page.id })
  }

  const editor: Editor = {
    note,
    replica,
    viewport: createViewport(),
    store,
    myView,
    layers,
    goToPage(pageId, box) {
      moveTo({ pageId })
      editor.viewport.setPage(replica.outline.pages.get(store.getState().pageId)!)
      if (box) editor.viewport.show(box)
    },
    activate: activeLayerId => moveTo({ activeLayerId }),
    commit: events => attempt(() => note.commit(events)),
    undo: () => attempt(() => reveal(note.undo())),
    redo: () => attempt(() => reveal(note.redo())),
    writeTarget() {
      const layer = replica.outline.layers.get(store.getState().activeLayerId)
      if (!layer || !isWritable()) return null
      const obstacle = obstacleTo(editor, layer)
      if (obstacle) toast.info(obstacle.message, obstacle.wayOut)
      return obstacle ? null : { pageId: layer.pageId, layerId: layer.id }
    },
    editableLayerIds() {
      const { reach, activeLayerId } = store.getState()
      const all = layers()
      const editable = all.filter(
        layer =>
          (reach === "all" || layer.id === activeLayerId) &&
          !layer.locked &&
          isShown(myView.getState(), layer, all)
      )
      return new Set(editable.map(layer => layer.id))
    },
    watch() {
      moveTo({})
      return replica.subscribe(change => change.outline && moveTo({}))
    },
  }
  return editor
}
