import { EventEmitter, once } from "node:events"
import type { LoggedEvent, NoteEvent } from "@sitenote/notebook/model/events"
import { newId } from "@sitenote/notebook/model/values"
import {
  type ClientFrame,
  type OutgoingBatch,
  type ServerFrame,
  SOCKET_PATH,
  socketProtocols,
  type Subscription,
  type Verdict,
} from "@sitenote/notebook/protocol/frames"
import { WebSocket } from "ws"

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>

/** A socket that speaks the protocol and nothing more, and remembers all that it was sent. */
export class RawSocket {
  readonly ws: WebSocket
  readonly frames: ServerFrame[] = []
  readonly events: LoggedEvent[] = []
  readonly verdicts = new Map<string, Verdict>()
  /** Every byte received, as text. */
  received = ""
  /** Resolves with the close code. */
  readonly closed: Promise<number>
  private readonly changes = new EventEmitter().setMaxListeners(0)

  constructor(url: string, token: string) {
    this.ws = new WebSocket(url.replace("http", "ws") + SOCKET_PATH, socketProtocols(token))
    // An error is always followed by a close, which is what tests look at.
    this.ws.on("error", () => {})
    this.closed = new Promise(resolve => this.ws.on("close", resolve))
    this.ws.on("close", () => this.changes.emit("change"))
    this.ws.on("message", data => {
      const text = String(data)
      const frame = JSON.parse(text) as ServerFrame
      this.received += text
      this.frames.push(frame)
      if (frame.type === "stroke.append") this.events.push(...frame.events)
      if (frame.type === "ack")
        for (const verdict of frame.verdicts) this.verdicts.set(verdict.id, verdict)
      this.changes.emit("change")
    })
  }

  static async open(url: string, token: string): Promise<RawSocket> {
    const socket = new RawSocket(url, token)
    await socket.next("welcome")
    return socket
  }

  send(frame: ClientFrame | { type: string; [key: string]: unknown }): void {
    this.ws.send(JSON.stringify(frame))
  }

  /** Rejects if the socket closes first. */
  async until<Found>(find: () => Found | undefined | false): Promise<Found> {
    for (;;) {
      const found = find()
      if (found) return found
      if (this.ws.readyState === WebSocket.CLOSED)
        throw new Error(`Closed with ${await this.closed}`)
      await once(this.changes, "change")
    }
  }

  /** Takes the first such frame out of `frames`, waiting for it if need be. */
  next<Type extends ServerFrame["type"]>(
    type: Type,
    matches: (frame: FrameOf<Type>) => unknown = () => true
  ): Promise<FrameOf<Type>> {
    return this.until(() => {
      const index = this.frames.findIndex(
        frame => frame.type === type && matches(frame as FrameOf<Type>)
      )
      return index >= 0 && (this.frames.splice(index, 1)[0] as FrameOf<Type>)
    })
  }

  subscribe(noteId: string, wish: Partial<Subscription> = {}): Promise<FrameOf<"subscribed">> {
    this.send({ type: "subscribe", noteId, after: { shared: 0, private: 0 }, ...wish })
    return this.next("subscribed")
  }

  write(noteId: string, events: NoteEvent[], rest: Partial<OutgoingBatch> = {}): Promise<Verdict> {
    const id = newId()
    this.send({ type: "stroke.append", batches: [{ id, noteId, events, ...rest }] })
    return this.until(() => this.verdicts.get(id))
  }

  receive(eventId: string): Promise<LoggedEvent> {
    return this.until(() => this.events.findLast(event => event.id === eventId))
  }

  /** Resolves when the server has handled all that was sent before. */
  async roundTrip(): Promise<void> {
    this.send({ type: "ping" })
    await this.next("pong")
  }
}
