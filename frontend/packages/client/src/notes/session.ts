import { UndoStack } from "@sitenote/notebook/edit/undo-stack"
import type { Detour, LoggedEvent, NoteEvent } from "@sitenote/notebook/model/events"
import type { ServerFrame } from "@sitenote/notebook/protocol/frames"
import type { NoteSummary } from "@sitenote/notebook/protocol/note"
import { outlineData } from "@sitenote/notebook/state/outline"
import { Replica } from "@sitenote/notebook/state/replica"
import { createStore, type StoreApi } from "zustand/vanilla"
import { ApiError } from "../api/api-error"
import { type Device, requireWritable } from "../device"
import { Emitter } from "../emitter"
import { gestureSchema, type Write } from "../outbox/entry"
import type { Queued } from "../outbox/outbox"
import type { Reason } from "../outbox/refusals"
import type { Cancel } from "../platform"
import { Alarm, backoffMs } from "../timing"
import { NoteCopy } from "./note-copy"
import { isHeldBy, NoteSaver } from "./note-saver"
import type { OpenNoteState } from "./open-note"
import { PageLoader } from "./page-loader"
import { prepareReload } from "./reload"
import { Room } from "./room"

/** Further behind than this, a fresh snapshot is cheaper than the events. */
const MAX_EVENTS_BEHIND = 5000
const PAGE_RETRY_MS = 5000

/** These are replaced together whenever the note is loaded afresh. */
interface Loaded {
  copy: NoteCopy
  replica: Replica
  history: UndoStack
  pages: PageLoader
}

interface SessionEvents {
  detour: { detour: Detour; pageId: string; layerId: string }
  changed: undefined
}

/** One note in memory, for as long as it is on screen or has writes in the outbox. */
export class Session extends Emitter<SessionEvents> {
  readonly state: StoreApi<OpenNoteState>
  readonly room: Room
  readonly saver: NoteSaver
  loaded: Loaded | undefined
  /** Subscribed, and caught up at least once. */
  isLive = false
  private phase: "opening" | "steady" | "reloadDue" | "reloading" | "ended" = "opening"
  private unsubscribe: Cancel | undefined
  private readonly wantedPages = new Set<string>()
  private lastDetourLayerId = ""
  private failures = 0
  private readonly retry: Alarm
  private readonly unwatch: Cancel[]

  constructor(
    private readonly device: Device,
    readonly id: string,
    private readonly onSendable: () => void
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
    this.room = new Room(
      device,
      id,
      layerId => this.loaded?.replica.outline.layers.get(layerId)?.ownerId === null
    )
    this.saver = new NoteSaver(device, id, {
      current: () => (this.phase === "steady" ? this.loaded : undefined),
      onOtherEpoch: () => this.isLive && this.reload(),
    })
    this.retry = new Alarm(device.clock, () => this.tryAgain())
    this.unwatch = [
      device.link.on("changed", () => this.onLinkChanged()),
      device.link.on("socketLost", () => this.room.leave()),
      device.link.on("connected", () => this.tryAgain()),
      device.events.on("listsChanged", () => this.showNote()),
      device.status.subscribe(({ readOnly }) => this.show({ readOnly })),
    ]
    void this.open()
  }

  get hasEnded(): boolean {
    return this.phase === "ended"
  }

  /** The epoch that batches may be sent in now. */
  get epoch(): string | undefined {
    return this.phase === "steady" && this.unsubscribe ? this.loaded?.copy.epoch : undefined
  }

  /** Resolves once `holds` does, or the session has ended. */
  when(holds: () => boolean): Promise<void> {
    return new Promise(resolve => {
      const check = (): unknown => (this.hasEnded || holds()) && (stop(), resolve())
      const stop = this.on("changed", check)
      check()
    })
  }

  async loadPage(pageId: string): Promise<void> {
    this.wantedPages.delete(pageId)
    this.wantedPages.add(pageId)
    await this.when(() => this.state.getState().status !== "loading")
    for (let loaded; loaded !== this.loaded;) {
      loaded = this.loaded
      await loaded?.pages.load(pageId)
    }
  }

  edit<Result>(change: (history: UndoStack) => Result): Result {
    if (this.hasEnded) throw new ApiError(410, "note_removed", "Note removed")
    if (!this.loaded) throw new ApiError(0, "offline", "The note is not on this device")
    requireWritable(this.device)
    const { history } = this.loaded
    try {
      return change(history)
    } finally {
      this.show({ canUndo: history.canUndo, canRedo: history.canRedo })
    }
  }

  /** Shows writes that were queued elsewhere. */
  resume(writes: Queued<Write>[]): void {
    const { loaded } = this
    loaded?.replica.resume(
      writes
        .filter(queued => !isHeldBy(loaded.copy, queued))
        .map(({ id, entry }) => {
          const seenSeq = entry.kind === "batch" ? seenSeqIn(loaded.copy.epoch, entry) : 0
          return { id, batch: { events: entry.events, seenSeq } }
        })
    )
  }

  /** Call it when some of the note's writes have been accepted. */
  settle(): void {
    if (this.phase !== "steady") return
    const { copy, replica } = this.loaded!
    const writes = this.device.outbox.writesOf(this.id)
    const held = writes.filter(queued => isHeldBy(copy, queued))
    if (held.length > 0) replica.withdraw(new Set(held.map(({ id }) => id)))
    this.saver.saveSoon()

    const creation = writes.find(({ entry }) => entry.kind === "create")
    copy.epoch ??= creation?.accepted?.epoch
    if (creation?.accepted && creation.accepted.epoch !== copy.epoch) this.reload()
    else if (!this.unsubscribe && copy.epoch && (!creation || creation.accepted)) this.subscribe()
  }

  refuse(refused: [Queued<Write>, Reason][]): void {
    const { title, replica } = this.state.getState()
    for (const [queued, reason] of refused) {
      this.device.refusals.refuse(queued, reason, title, replica.outline)
    }
    replica.withdraw(new Set(refused.map(([{ id }]) => id)))
  }

  takeNote(note: NoteSummary): void {
    const copy = this.loaded?.copy
    if (!copy || note.version < copy.note.version) return
    if (note.version > copy.note.version) this.saver.saveSoon()
    copy.note = note
    this.showNote()
  }

  /** Stops following the note, and asks the server what has become of it. */
  reload(): void {
    if (this.phase !== "steady") return
    this.phase = "reloadDue"
    this.stopFollowing()
    this.tryAgain()
  }

  /** The note is deleted or out of reach. Its unsent ink is kept, and the synced copy goes. */
  async remove(reason: Reason): Promise<void> {
    if (this.hasEnded) return
    const { outbox, cache, events } = this.device
    const writes = outbox.writesOf(this.id)
    this.refuse(writes.filter(({ accepted }) => !accepted).map(queued => [queued, reason]))
    outbox.remove(writes.filter(({ accepted }) => accepted).map(({ id }) => id))
    this.show({ status: "removed" })
    await this.end()
    // If either fails, the copy stays until the next audit.
    if (!(await outbox.save())) return
    await cache.drop(this.id).catch(() => undefined)
    events.emit("noteDropped", { noteId: this.id })
    if (this.loaded) events.emit("listsChanged", undefined)
  }

  async close(): Promise<void> {
    this.stopFollowing()
    await this.saver.save()
    await this.end()
  }

  private end(): Promise<void> {
    this.phase = "ended"
    this.stopFollowing()
    this.retry.stop()
    this.room.stop()
    for (const cancel of this.unwatch) cancel()
    this.emit("changed", undefined)
    return this.saver.stop()
  }

  private async open(): Promise<void> {
    const { outbox, cache } = this.device
    await outbox.loaded
    const stored = await cache.readNote(this.id).catch(() => undefined)
    if (this.hasEnded) return
    const creation = outbox.writesOf(this.id).find(({ entry }) => entry.kind === "create")?.entry
    if (stored) return this.adopt(new NoteCopy(stored, { cached: true }))
    if (creation?.kind === "create") return this.adopt(new NoteCopy(creation, { cached: false }))
    this.phase = "reloadDue"
    this.tryAgain()
  }

  private tryAgain(): void {
    if (this.phase === "reloadDue") void this.loadAfresh()
    if (this.phase !== "steady") return
    for (const pageId of this.loaded!.pages.partial) void this.loaded!.pages.load(pageId)
  }

  private async loadAfresh(): Promise<void> {
    this.phase = "reloading"
    const pageId = [...this.wantedPages].pop()
    const preparing = prepareReload(this.device, this.id, this.loaded?.copy, pageId)
    const finish = await preparing.catch(() => undefined)
    if (this.hasEnded) return
    if (!finish) {
      this.phase = "reloadDue"
      this.retry.set(backoffMs(this.device.clock, this.failures++))
      return this.loaded ? undefined : this.show({ status: "unavailable" })
    }
    const outcome = finish()
    if (outcome instanceof ApiError) return this.remove(outcome)
    this.adopt(outcome)
    await this.saver.save()
  }

  private adopt(copy: NoteCopy): void {
    const { user, outbox, link, cache } = this.device
    const unlocksAnyLayer =
      copy.note.ownerId === user.id || user.role === "supervisor" || user.role === "admin"
    const replica = new Replica(
      { id: user.id, unlocksAnyLayer },
      outlineData(copy.outline, () => true)
    )
    const isCurrent = (): boolean => this.loaded?.copy === copy && !this.hasEnded
    const history = new UndoStack(replica, events => this.write(copy, replica, events))
    const pages = new PageLoader(this.device, copy, replica, {
      whenOrOffline: holds => this.when(() => holds() || link.state === "down" || !isCurrent()),
      onPageGained: () => void this.saver.save(),
      onPageState: (pageId, pageState) => {
        const states = this.state.getState().pages
        if (!isCurrent()) return
        if (pageState === "partial") this.retry.setIfIdle(PAGE_RETRY_MS)
        if (states[pageId] !== pageState) this.show({ pages: { ...states, [pageId]: pageState } })
      },
      onOvertaken: async () => {
        const stored = await cache.readNote(this.id).catch(() => undefined)
        if (!stored || stored.epoch !== copy.epoch || !isCurrent()) return
        if (this.phase === "steady") this.adopt(new NoteCopy(stored, { cached: true }))
      },
    })

    this.stopFollowing()
    this.loaded = { copy, replica, history, pages }
    this.phase = "steady"
    this.failures = 0
    this.resume(outbox.writesOf(this.id))
    for (const pageId of copy.uncachedPages.keys()) this.wantedPages.add(pageId)
    this.showNote()
    this.show({ status: "ready", replica, canUndo: false, canRedo: false, pages: {} })
    for (const pageId of this.wantedPages) void pages.load(pageId)
    this.settle()
  }

  private write(copy: NoteCopy, replica: Replica, events: NoteEvent[]): void {
    const { outbox } = this.device
    // A malformed event would make its record unreadable at the next start.
    gestureSchema.parse(events)
    const id = outbox.nextId()
    const seenSeq = copy.seqs.shared
    replica.propose(id, { events, seenSeq })
    outbox.put(id, { kind: "batch", noteId: this.id, events, seenSeq, epoch: copy.epoch })
    this.room.onCommitted(events)
  }

  private subscribe(): void {
    const { copy } = this.loaded!
    this.unsubscribe = this.device.link.subscribe(this.id, {
      subscription: () => ({
        noteId: this.id,
        epoch: copy.epoch,
        after: copy.seqs,
        // Only the events tell where my queued ink lands.
        maxBehind: this.device.outbox.writes.has(this.id) ? undefined : MAX_EVENTS_BEHIND,
      }),
      presence: () => this.room.presence,
      receive: frame => this.receive(frame),
    })
    this.onSendable()
  }

  private stopFollowing(): void {
    this.unsubscribe?.()
    this.unsubscribe = undefined
    this.isLive = false
    this.room.leave()
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === "stroke.append") this.confirm(frame.events)
    else if (frame.type === "presence") this.room.receive(frame)
    else if (frame.type === "note.meta") this.takeNote(frame.note)
    else if (frame.type === "reset" || frame.type === "note.gone") this.reload()
    else if (frame.type === "subscribed") {
      this.isLive = true
      this.takeNote(frame.note)
      this.room.join(frame.peers)
      this.emit("changed", undefined)
    }
  }

  private confirm(events: LoggedEvent[]): void {
    const { copy, replica } = this.loaded!
    const { taken, gap } = copy.confirm(events)
    replica.confirm(taken)
    this.room.onLogged(taken)
    if (gap) this.stopFollowing()
    this.settle()
    this.emit("changed", undefined)
    for (const event of taken) {
      if (!event.detour || event.authorId !== this.device.user.id || !("layerId" in event)) continue
      const { detour, pageId, layerId } = event
      if (layerId === this.lastDetourLayerId) continue
      this.lastDetourLayerId = layerId
      if (this.emit("detour", { detour, pageId, layerId })) continue
      const { title } = this.state.getState()
      this.device.events.emit("detour", { noteId: this.id, title, detour, pageId, layerId })
    }
  }

  private onLinkChanged(): void {
    if (this.device.link.state === "down") {
      this.isLive = false
      this.room.leave()
    }
    this.emit("changed", undefined)
  }

  private showNote(): void {
    if (!this.loaded) return
    const { folderId, ownerId, shared, ...note } = this.loaded.copy.note
    let { title } = note
    for (const { entry } of this.device.outbox.queue.values()) {
      if (entry.kind === "rename" && entry.noteId === this.id) title = entry.title
    }
    this.show({ title, folderId, ownerId, shared })
  }

  private show(change: Partial<OpenNoteState>): void {
    const state = this.state.getState()
    const keys = Object.keys(change) as (keyof OpenNoteState)[]
    if (keys.every(key => state[key] === change[key])) return
    this.state.setState(change)
    this.emit("changed", undefined)
  }
}

/** Numbers of another epoch say nothing, so the writer then counts as having seen nothing. */
export const seenSeqIn = (
  epoch: string | undefined,
  entry: { epoch?: string; seenSeq: number }
): number => (entry.epoch === epoch ? entry.seenSeq : 0)
