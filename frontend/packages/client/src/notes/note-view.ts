import type { Detour, LoggedEvent } from "@sitenote/notebook/model/events"
import type { NoteSummary } from "@sitenote/notebook/protocol/note"
import { Replica } from "@sitenote/notebook/state/replica"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Device } from "../device"
import { Emitter } from "../emitter"
import type { OpenNoteState } from "./open-note"

interface ViewEvents {
  detour: { detour: Detour; pageId: string; layerId: string }
}

/** What a session tells the screen. */
export class NoteView extends Emitter<ViewEvents> {
  readonly state: StoreApi<OpenNoteState>
  private lastDetourLayerId = ""

  constructor(
    private readonly device: Device,
    private readonly noteId: string
  ) {
    super()
    this.state = createStore<OpenNoteState>(() => ({
      status: "loading",
      replica: new Replica({ id: device.user.id, unlocksAnyLayer: false }),
      title: "",
      folderId: "",
      ownerId: "",
      shared: false,
      readOnly: device.status.getState().readOnly,
      canUndo: false,
      canRedo: false,
      pages: {},
    }))
  }

  show(change: Partial<OpenNoteState>): void {
    const state = this.state.getState()
    const keys = Object.keys(change) as (keyof OpenNoteState)[]
    if (keys.some(key => state[key] !== change[key])) this.state.setState(change)
  }

  showPage(pageId: string, pageState: OpenNoteState["pages"][string]): void {
    const { pages } = this.state.getState()
    if (pages[pageId] !== pageState) this.show({ pages: { ...pages, [pageId]: pageState } })
  }

  /** With my queued renames laid over it. */
  showNote({ title, folderId, ownerId, shared }: NoteSummary): void {
    for (const { entry } of this.device.outbox.queue.values()) {
      if (entry.kind === "rename" && entry.noteId === this.noteId) title = entry.title
    }
    this.show({ title, folderId, ownerId, shared })
  }

  /** Once for each layer that my ink was sent to: to the editor, or else to the whole app. */
  announceDetours(events: readonly LoggedEvent[]): void {
    const { device, noteId } = this
    for (const event of events) {
      if (!event.detour || event.authorId !== device.user.id || !("layerId" in event)) continue
      const { detour, pageId, layerId } = event
      if (layerId === this.lastDetourLayerId) continue
      this.lastDetourLayerId = layerId
      if (this.emit("detour", { detour, pageId, layerId })) continue
      const { title } = this.state.getState()
      device.events.emit("detour", { noteId, title, detour, pageId, layerId })
    }
  }
}
