import { createStore, type StoreApi } from "zustand/vanilla"
import type { Link } from "./link/link"
import { listKeptWork } from "./outbox/kept-work"
import type { Outbox, Tally } from "./outbox/outbox"
import type { Clock } from "./platform"
import type { SaveStatus, SyncStatus } from "./status"
import type { Records } from "./store/records"
import { Alarm } from "./timing"

const CONTACT_KEY = "cache/contact"
const DAY_MS = 86_400_000
const CHECK_MS = 60_000

const NOTHING: Tally = { pending: 0, unsaved: 0 }

function saveStatus({ pending, unsaved }: Tally, hasFailed: boolean): SaveStatus {
  const waiting = unsaved > 0 ? "saving" : pending > 0 ? "savedOnDevice" : "synced"
  return { state: hasFailed ? "failed" : waiting, pendingCount: pending }
}

/** Works out `SyncStatus` from the outbox and the link. */
export class StatusKeeper {
  readonly store: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    state: "synced",
    pendingCount: 0,
    online: true,
    storageFull: false,
    sessionEnded: null,
    readOnly: false,
    notes: {},
    kept: [],
  }))
  private readonly failingNotes = new Set<string>()
  private keptVersion = 0
  private contactAt: number
  private savedContactAt = 0
  private readonly tick: Alarm

  constructor(
    private readonly outbox: Outbox,
    private readonly link: Link,
    private readonly records: Records,
    private readonly clock: Clock,
    private readonly allowance: { offlineDays: number; confirmedAt: number }
  ) {
    this.contactAt = allowance.confirmedAt
    this.tick = new Alarm(clock, () => {
      if (link.socket.isOpen) this.noteContact()
      this.update()
      this.tick.set(CHECK_MS)
    })
    this.tick.set(CHECK_MS)
    outbox.on("changed", () => this.update())
    link.on("changed", () => this.update())
    link.on("contact", () => this.noteContact())
    records.read<number>(CONTACT_KEY).then(
      at => {
        if (typeof at === "number") this.contactAt = Math.max(this.contactAt, at)
        this.update()
      },
      () => undefined
    )
  }

  setCacheFailing(noteId: string, failing: boolean): void {
    if (failing === this.failingNotes.has(noteId)) return
    if (failing) this.failingNotes.add(noteId)
    else this.failingNotes.delete(noteId)
    this.update()
  }

  stop(): void {
    this.tick.stop()
  }

  private noteContact(): void {
    this.contactAt = this.clock.now()
    if (Math.abs(this.contactAt - this.savedContactAt) < CHECK_MS) return
    this.savedContactAt = this.contactAt
    this.records.add([[CONTACT_KEY, this.contactAt]]).catch(() => undefined)
  }

  private update(): void {
    const { outbox, store } = this
    const before = store.getState()
    const kept = outbox.keptVersion === this.keptVersion ? before.kept : listKeptWork(outbox)
    this.keptVersion = outbox.keptVersion
    const failed = new Set(kept.filter(({ kind }) => kind !== "recovered").map(k => k.noteId))

    const notes: Record<string, SaveStatus> = {}
    const total = { ...NOTHING }
    for (const noteId of new Set([...outbox.tallies.keys(), ...failed])) {
      const tally = outbox.tallies.get(noteId) ?? NOTHING
      total.pending += tally.pending
      total.unsaved += tally.unsaved
      if (noteId === null) continue
      const status = saveStatus(tally, failed.has(noteId))
      const old = before.notes[noteId]
      const isSame = old?.state === status.state && old.pendingCount === status.pendingCount
      notes[noteId] = isSame ? old : status
    }
    const noteIds = Object.keys({ ...before.notes, ...notes })

    const online = this.link.state !== "down"
    const offlineMs = this.clock.now() - this.contactAt
    const { offlineDays } = this.allowance
    const next: SyncStatus = {
      ...saveStatus(total, failed.size > 0),
      online,
      storageFull: outbox.storeFailing || this.failingNotes.size > 0,
      sessionEnded: before.sessionEnded,
      readOnly: !online && (offlineDays === 0 || offlineMs > offlineDays * DAY_MS),
      notes: noteIds.every(id => notes[id] === before.notes[id]) ? before.notes : notes,
      kept,
    }
    const keys = Object.keys(next) as (keyof SyncStatus)[]
    if (keys.some(key => next[key] !== before[key])) store.setState(next)
  }
}
