import type { Device } from "../device"
import type { Lists } from "../lists/lists"
import type { Sessions } from "../notes/sessions"
import { BatchSender, type QueuedBatch } from "./batch-sender"
import { noteIdOf } from "./entry"
import type { Queued } from "./outbox"
import { type RequestEntry, Requests } from "./requests"
import { Retries } from "./retries"

const MAX_REQUESTS = 4

/** What one pass over the queue has met of one note so far. */
interface Lane {
  next: QueuedBatch[]
  hasUnanswered: boolean
  inkWaits: boolean
  /** Topics whose first request is stalled. */
  stalled: Set<string>
}

/**
 * Decides what may go. Each note's entries go in order, and notes do not wait for each other. A
 * request that waits for an upload or keeps failing holds up only later requests of its topic.
 */
export class Sender {
  /** Until the uploader has spoken, any file may still be on its way. */
  isUploading: (mediaId: string) => boolean = () => true
  private readonly batches: BatchSender
  private readonly requests: Requests
  private readonly retries: Retries
  private readonly running = new Set<string>()
  private isDue = false

  constructor(
    private readonly device: Device,
    sessions: Sessions,
    lists: Lists
  ) {
    const pump = (): void => this.pump()
    this.retries = new Retries(device.clock, pump)
    this.batches = new BatchSender(device, sessions, this.retries, pump)
    this.requests = new Requests(device, sessions, lists)
    device.outbox.on("changed", pump)
    device.link.on("changed", pump)
    device.link.on("connected", () => this.retries.reset())
  }

  /** Many calls in one turn make one pass. */
  pump(): void {
    if (this.isDue || this.device.link.state !== "up") return
    this.isDue = true
    void Promise.resolve().then(() => {
      this.isDue = false
      if (this.device.link.state === "up") this.pass()
    })
  }

  stop(): void {
    this.batches.stop()
    this.retries.reset()
  }

  private pass(): void {
    const lanes = new Map<string | null, Lane>()
    for (const queued of this.device.outbox.queue.values()) {
      if (queued.accepted) continue
      const noteId = noteIdOf(queued.entry)
      let lane = lanes.get(noteId)
      if (!lane) {
        lane = { next: [], hasUnanswered: false, inkWaits: false, stalled: new Set() }
        lanes.set(noteId, lane)
      }
      if (queued.entry.kind === "batch") this.considerBatch(queued as QueuedBatch, lane)
      else this.considerRequest(queued as Queued<RequestEntry>, lane)
    }
    for (const [noteId, { next }] of lanes) if (next.length > 0) this.batches.send(noteId!, next)
  }

  private considerBatch(queued: QueuedBatch, lane: Lane): void {
    lane.hasUnanswered = true
    if (lane.inkWaits || this.batches.isInFlight(queued.id)) return
    lane.inkWaits = queued.write === "pending" || this.retries.isWaiting(queued.id)
    if (!lane.inkWaits) lane.next.push(queued)
  }

  private considerRequest(queued: Queued<RequestEntry>, lane: Lane): void {
    const { id, entry } = queued
    const request = entry.kind === "request" ? entry.request : undefined
    const topic = request?.topic ?? ""
    const isHeld = lane.stalled.has(topic) || !!request?.afterMedia?.some(this.isUploading)
    // Nothing precedes a note's creation, wherever a restore has put it in the queue.
    const isCreation = entry.kind === "create"
    if (isCreation || (!isHeld && !lane.hasUnanswered)) this.start(queued)
    if (!isCreation && (isHeld || this.retries.hasFailed(id))) return void lane.stalled.add(topic)
    lane.hasUnanswered = true
    lane.inkWaits ||= entry.kind !== "rename"
  }

  private start(queued: Queued<RequestEntry>): void {
    const { id, write } = queued
    if (write === "pending" || this.running.has(id) || this.retries.isWaiting(id)) return
    if (this.running.size >= MAX_REQUESTS) return
    this.running.add(id)
    void this.requests
      .send(queued)
      .then(
        () => this.retries.forget(id),
        () => this.retries.later(id)
      )
      .finally(() => {
        this.running.delete(id)
        this.device.outbox.emit("changed", undefined)
      })
  }
}
