import { presenceSchema } from "@sitenote/notebook/model/presence"
import { eventIdSchema, idSchema } from "@sitenote/notebook/model/values"
import {
  MAX_BATCHES_AT_ONCE,
  MAX_SUBSCRIPTIONS,
  type ServerFrame,
  subscriptionSchema,
  type Verdict,
} from "@sitenote/notebook/protocol/frames"
import { v5 } from "uuid"
import { z } from "zod"
import type { Actor } from "../auth/sessions"
import { ApiError } from "../http/errors"
import { accessToNotes } from "../notes/access"
import type { Services } from "../services"
import { checkBatch, noteIdsOf, submitBatch } from "./batches"
import { missedFrames, resetFor } from "./catch-up"

const MAX_REPLY_CHARACTERS = 4 * 2 ** 20
const PRESENCE_MS = 10_000
const PEER_NAMESPACE = "0b7c1d52-6a0e-4c0b-8f43-6f1f0d9a7e31"

export const syncRequestSchema = z.object({
  batches: z
    .array(z.looseObject({ id: eventIdSchema }))
    .max(MAX_BATCHES_AT_ONCE)
    .optional(),
  notes: z
    .array(subscriptionSchema.extend({ presence: presenceSchema.nullable().optional() }))
    .max(MAX_SUBSCRIPTIONS)
    .optional(),
  peerId: idSchema.optional(),
})

/** Answers a `SyncRequest` with a `SyncReply` as JSON. */
export async function answerPoll(
  { db, log, hub, logger }: Services,
  actor: Actor,
  request: z.infer<typeof syncRequestSchema>
): Promise<string> {
  const { notes = [] } = request
  const batches = (request.batches ?? []).map(checkBatch)
  const found = await accessToNotes(db, actor, [
    ...noteIdsOf(batches),
    ...notes.map(wish => wish.noteId),
  ])
  const rightTo = (noteId: string) => {
    const access = found.get(noteId)!
    return typeof access === "string" ? access : access.writer
  }
  const verdicts = await Promise.all(
    batches.map(
      batch =>
        new Promise<Verdict>((answer, fail) =>
          submitBatch(log, { author: actor, rightTo, answer, fail }, batch)
        )
    )
  ).catch((err: unknown) => {
    logger.warn({ err }, "Batches could not be stored")
    throw new ApiError(503, "unavailable", "The changes could not be stored; send them again")
  })

  const frames: string[] = []
  const add = (frame: ServerFrame): void => void frames.push(JSON.stringify(frame))
  if (verdicts.length > 0) add({ type: "ack", verdicts })
  // Derived from the person too, so that nobody can pass for a colleague's device.
  const peerId = request.peerId && v5(actor.id + request.peerId, PEER_NAMESPACE)
  let size = 0

  notes: for (const wish of notes) {
    const { noteId, presence } = wish
    const access = found.get(noteId)!
    if (typeof access === "string") {
      add({ type: "note.gone", noteId, code: access })
      continue
    }
    const room = log.room(noteId)
    await room.refresh()
    const seqs = room.seqsFor(actor.id)
    const reset = resetFor(wish, room.epoch, seqs)
    if (reset) {
      add(reset)
      continue
    }
    for await (const frame of missedFrames(db, actor.id, wish, seqs)) {
      frames.push(frame)
      if ((size += frame.length) > MAX_REPLY_CHARACTERS) break notes
    }
    if (peerId) {
      const who = { peerId, userId: actor.id, name: actor.displayName }
      if (presence) hub.presences.show(room, who, { presence }, Date.now() + PRESENCE_MS)
      else hub.presences.leave(noteId, who)
    }
    const peers = hub.presences.peers(noteId, peerId)
    add({ type: "subscribed", noteId, note: access.note, epoch: room.epoch, seqs, peers })
  }
  return `{"epoch":"${log.epoch}","more":${size > MAX_REPLY_CHARACTERS},"frames":[${frames.join()}]}`
}
