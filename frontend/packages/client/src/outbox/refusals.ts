import type { Outline } from "@sitenote/notebook/state/outline"
import type { Emitter } from "../emitter"
import type { Clock } from "../platform"
import type { ClientEvents } from "../sync-client"
import { eventsOf, isContent, noteIdOf, sheetsOf } from "./entry"
import type { Outbox, Queued } from "./outbox"

const QUIET_MS = 5000

export interface Reason {
  code: string
  message: string
}

/** Takes what the server refused out of the queue, keeps what a person wrote, and says so once. */
export class Refusals {
  private last = { cause: "", at: 0 }

  constructor(
    private readonly outbox: Outbox,
    private readonly events: Emitter<ClientEvents>,
    private readonly clock: Clock
  ) {}

  refuse({ id, entry }: Queued, { code, message }: Reason, title: string, outline?: Outline): void {
    const events = eventsOf(entry)
    const kept = entry.kind === "request" || events.some(isContent)
    if (kept) {
      const sheets = outline ? sheetsOf(outline, events) : {}
      this.outbox.put(id, { ...entry, kept: { code, message, title, sheets } })
    } else {
      this.outbox.remove([id])
      if ("resent" in entry) return
    }

    const noteId = noteIdOf(entry)
    const now = { cause: [noteId, title, code, kept].join(), at: this.clock.now() }
    const isRepeat = now.cause === this.last.cause && Math.abs(now.at - this.last.at) < QUIET_MS
    this.last = now
    if (!isRepeat) this.events.emit("refused", { noteId, title, code, message, kept })
  }
}
