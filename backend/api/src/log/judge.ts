import type { Batch, LoggedEvent } from "@sitenote/notebook/model/events"
import type { Acceptance, Rejection, Seqs } from "@sitenote/notebook/protocol/frames"
import { admit, type Writer } from "@sitenote/notebook/state/admit"
import { type Journal, rollBack } from "@sitenote/notebook/state/journal"
import { type Outline, SHARED_LOG } from "@sitenote/notebook/state/outline"
import { logOf } from "@sitenote/notebook/state/reduce-outline"
import { Refusal } from "@sitenote/notebook/state/refusal"

/** A logged event with its JSON, which is made once for the database and every reader. */
export interface Entry {
  event: LoggedEvent
  log: string
  body: string
}

export type Refused = Omit<Rejection, "id">
export type Accepted = Omit<Acceptance, "id" | "epoch">
export type Outcome = Accepted | Refused

export interface Judgement {
  entries: Entry[]
  /** One for each batch. */
  outcomes: Outcome[]
  /** Takes every accepted batch back out of the outline. */
  undo(): void
}

/** An id is unique within a log, so nobody learns from a repeat what a private log holds. */
export const keyOf = (log: string, eventId: string): string => `${log} ${eventId}`

export const seqsFor = (seqs: ReadonlyMap<string, number>, readerId: string | null): Seqs => ({
  shared: seqs.get(SHARED_LOG) ?? 0,
  private: readerId ? (seqs.get(readerId) ?? 0) : 0,
})

/** Admits batches in order, less the events whose keys are in `logged`, to which it adds theirs. */
export function judge(
  outline: Outline,
  batches: readonly { writer: Writer; batch: Batch }[],
  logged: Set<string>
): Judgement {
  const at = Date.now()
  const entries: Entry[] = []
  const journals: Journal[] = []
  const undo = (): void => journals.splice(0).reverse().forEach(rollBack)

  const outcomes = batches.map(({ writer, batch }): Outcome => {
    const hasPrivateLog = outline.seqs.has(writer.id)
    const ids = new Set<string>()
    const events = batch.events.filter(({ id }) => {
      if (ids.has(id) || logged.has(keyOf(SHARED_LOG, id))) return false
      ids.add(id)
      return !hasPrivateLog || !logged.has(keyOf(writer.id, id))
    })
    try {
      const admitted = admit(outline, { events, seenSeq: batch.seenSeq }, writer, at)
      journals.push(admitted.journal)
      const accepted: Accepted = { seqs: seqsFor(outline.seqs, writer.id) }
      for (const event of admitted.events) {
        const log = logOf(event)
        logged.add(keyOf(log, event.id))
        entries.push({ event, log, body: JSON.stringify(event) })
        if (event.detour) accepted.detour ??= event.detour
      }
      return accepted
    } catch (error) {
      if (error instanceof Refusal) return { code: error.code, message: error.message }
      undo()
      throw error
    }
  })
  return { entries, outcomes, undo }
}
