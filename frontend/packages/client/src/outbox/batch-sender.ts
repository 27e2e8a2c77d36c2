import { isRejection, type OutgoingBatch, type Verdict } from "@sitenote/notebook/protocol/frames"
import { ApiError, isVerdict } from "../api/api-error"
import type { Device } from "../device"
import { uploadTimeout } from "../link/link"
import type { Sessions } from "../notes/sessions"
import { Alarm } from "../timing"
import { type EntryOf, seenSeqIn, type Write } from "./entry"
import type { Queued } from "./outbox"
import type { Reason } from "./refusals"
import type { Retries } from "./retries"

// Lengths are of JSON text, whose characters take up to three bytes each.
/** Small, so that on a slow link answers keep coming and the heartbeat is not starved. */
const FRAME_LENGTH = 64_000
/** A longer batch goes over HTTP. */
const MAX_SOCKET_BATCH_LENGTH = 256_000
const REQUEST_LENGTH = 256_000
/** On the socket and not yet answered. */
const WINDOW_LENGTH = 2_000_000
const MAX_REQUESTS = 4
const ACK_MS = 60_000

export type QueuedBatch = Queued<EntryOf<"batch">>

interface Flight {
  noteId: string
  epoch: string
  length: number
  onSocket: boolean
}

const REASONS_TO_RELOAD = ["epoch_changed", "not_found", "note_removed"]

/** Sends each note's batches in order: pipelined on the socket, or a request at a time. */
export class BatchSender {
  private readonly flights = new Map<string, Flight>()
  private readonly lastFlights = new Map<string, Flight & { count: number }>()
  private socketLength = 0
  private requests = 0
  /** Their group was refused as a whole, so each is judged by itself. */
  private readonly loners = new Set<string>()
  private readonly ackDeadline: Alarm

  constructor(
    private readonly device: Device,
    private readonly sessions: Sessions,
    private readonly retries: Retries,
    private readonly pump: () => void
  ) {
    const { link, clock } = device
    this.ackDeadline = new Alarm(clock, () => link.socket.drop())
    link.on("frame", frame => frame.type === "ack" && this.take(frame.verdicts))
    link.on("socketLost", () => {
      for (const [id, { onSocket }] of this.flights) if (onSocket) this.land(id)
      this.ackDeadline.clear()
    })
  }

  isInFlight(id: string): boolean {
    return this.flights.has(id)
  }

  /** Sends as many of a note's next batches as may go now. */
  send(noteId: string, batches: QueuedBatch[]): void {
    const { socket } = this.device.link
    const epoch = this.sessions.get(noteId)?.epoch
    const ahead = this.lastFlights.get(noteId)
    if (!epoch || (ahead && (!ahead.onSocket || ahead.epoch !== epoch))) return

    for (let next = 0; next < batches.length;) {
      const first = batches[next]!
      if (this.socketLength >= WINDOW_LENGTH) return
      const onSocket = socket.isOpen && lengthOf(first) <= MAX_SOCKET_BATCH_LENGTH
      if (!onSocket && (this.lastFlights.has(noteId) || this.requests >= MAX_REQUESTS)) return
      const limit = this.loners.has(first.id) ? 0 : onSocket ? FRAME_LENGTH : REQUEST_LENGTH
      const group = [first]
      let length = lengthOf(first)
      while (++next < batches.length && length + lengthOf(batches[next]!) <= limit) {
        group.push(batches[next]!)
        length += lengthOf(batches[next]!)
      }

      const outgoing = group.map(queued => this.takeOff(queued, epoch, onSocket))
      if (!onSocket) return void this.post(outgoing, length)
      socket.send({ type: "stroke.append", batches: outgoing })
      this.ackDeadline.setIfIdle(ACK_MS)
    }
  }

  stop(): void {
    this.ackDeadline.stop()
    this.flights.clear()
  }

  private async post(batches: OutgoingBatch[], length: number): Promise<void> {
    const { link } = this.device
    const { id } = batches[0]!
    this.requests++
    try {
      const { frames } = await link.sync({ batches }, uploadTimeout(length))
      this.take(frames.flatMap(frame => (frame.type === "ack" ? frame.verdicts : [])))
      link.pollSoon()
    } catch (error) {
      const isRefused = isVerdict(error) || (error instanceof ApiError && error.status === 413)
      if (isRefused && batches.length > 1) this.loners.add(id)
      else if (isRefused) this.take([{ id, code: "invalid_request", message: error.message }])
      else this.retries.later(id)
    }
    this.requests--
    for (const batch of batches) this.land(batch.id)
    this.pump()
  }

  private take(verdicts: Verdict[]): void {
    const { outbox } = this.device
    const refusals = new Map<string, [Queued<Write>, Reason][]>()
    for (const verdict of verdicts) {
      const flight = this.land(verdict.id)
      const queued = outbox.queue.get(verdict.id) as QueuedBatch | undefined
      const session = flight && this.sessions.get(flight.noteId)
      // An answer from before a restore no longer counts.
      if (!queued || !session || session.epoch !== flight.epoch) continue
      const refused = refusals.get(session.id) ?? []
      refusals.set(session.id, refused)
      this.retries.forget(verdict.id)
      if (!isRejection(verdict)) outbox.setAccepted(verdict.id, verdict)
      else if (REASONS_TO_RELOAD.includes(verdict.code)) session.reload()
      else refused.push([queued, verdict])
    }
    for (const [noteId, refused] of refusals) {
      const session = this.sessions.get(noteId)
      if (refused.length > 0) session?.refuse(refused)
      session?.settle()
    }
    if (this.socketLength > 0) this.ackDeadline.set(ACK_MS)
    else this.ackDeadline.clear()
    outbox.emit("changed", undefined)
  }

  private takeOff(queued: QueuedBatch, epoch: string, onSocket: boolean): OutgoingBatch {
    const { id, entry } = queued
    const { noteId, events } = entry
    const flight = { noteId, epoch, onSocket, length: lengthOf(queued) }
    this.flights.set(id, flight)
    this.lastFlights.set(noteId, {
      ...flight,
      count: (this.lastFlights.get(noteId)?.count ?? 0) + 1,
    })
    if (onSocket) this.socketLength += flight.length
    return { id, noteId, epoch, events, seenSeq: seenSeqIn(epoch, entry) }
  }

  private land(id: string): Flight | undefined {
    const flight = this.flights.get(id)
    if (!flight) return undefined
    this.flights.delete(id)
    if (flight.onSocket) this.socketLength -= flight.length
    if (--this.lastFlights.get(flight.noteId)!.count === 0) this.lastFlights.delete(flight.noteId)
    return flight
  }
}

const lengths = new WeakMap<object, number>()

function lengthOf({ entry }: QueuedBatch): number {
  const length = lengths.get(entry) ?? JSON.stringify(entry).length
  lengths.set(entry, length)
  return length
}
