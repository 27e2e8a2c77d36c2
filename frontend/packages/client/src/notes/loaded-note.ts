import { UndoStack } from "@sitenote/notebook/edit/undo-stack"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import { writerOf } from "@sitenote/notebook/state/admit"
import { outlineData } from "@sitenote/notebook/state/outline"
import { Refusal } from "@sitenote/notebook/state/refusal"
import { Replica } from "@sitenote/notebook/state/replica"
import type { Device } from "../device"
import { gestureSchema, seenSeqIn, type Write } from "../outbox/entry"
import type { Queued } from "../outbox/outbox"
import type { NoteCopy } from "./note-copy"
import { isHeldBy } from "./note-saver"
import { type LoaderHost, PageLoader } from "./page-loader"

/** A copy with my queued writes on top. It is replaced whenever the note is loaded afresh. */
export class LoadedNote {
  readonly replica: Replica
  readonly history: UndoStack
  readonly pages: PageLoader

  constructor(
    private readonly device: Device,
    readonly copy: NoteCopy,
    private readonly host: LoaderHost & { onWritten(events: NoteEvent[]): void }
  ) {
    const outline = outlineData(copy.outline, () => true)
    this.replica = new Replica(writerOf(device.user, copy.note), outline)
    this.history = new UndoStack(this.replica, events => this.write(events))
    this.pages = new PageLoader(device, copy, this.replica, host)
    this.resume(device.outbox.writesOf(copy.note.id))
  }

  /** Shows writes that were queued elsewhere. */
  resume(writes: Queued<Write>[]): void {
    const { copy } = this
    this.replica.resume(
      writes
        .filter(queued => !isHeldBy(copy, queued))
        .map(({ id, entry }) => {
          const seenSeq = entry.kind === "batch" ? seenSeqIn(copy.epoch, entry) : 0
          return { id, batch: { events: entry.events, seenSeq } }
        })
    )
  }

  private write(events: NoteEvent[]): void {
    const { outbox } = this.device
    const { note, epoch, seqs } = this.copy
    // A malformed event would make its record unreadable at the next start.
    gestureSchema.parse(events)
    const id = outbox.nextId()
    const batch = { events, seenSeq: seqs.shared }
    // Queued first, so that a listener that throws while drawing it cannot lose it.
    outbox.put(id, { kind: "batch", noteId: note.id, epoch, ...batch })
    try {
      this.replica.propose(id, batch)
    } catch (error) {
      if (error instanceof Refusal) outbox.remove([id])
      throw error
    }
    this.host.onWritten(events)
  }
}
