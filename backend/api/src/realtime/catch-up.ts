import type { Seqs, ServerFrame, Subscription } from "@sitenote/notebook/protocol/frames"
import type { Database } from "../db/database"
import { logsOf } from "../log/snapshot"
import { readRuns } from "../log/store"

/** The `stroke.append` frame around events that are JSON already. */
export const eventsFrame = (noteId: string, json: string): string =>
  `{"type":"stroke.append","noteId":"${noteId}","events":[${json}]}`

/** The `reset` for a device that cannot, or would rather not, go on from where it is. */
export function resetFor(wish: Subscription, epoch: string, seqs: Seqs): ServerFrame | undefined {
  const { noteId, after, maxBehind = Infinity } = wish
  const behind = [seqs.shared - after.shared, seqs.private - after.private] as const
  // A device that is ahead has seen events that a restore took away.
  if ((wish.epoch ?? epoch) !== epoch || Math.min(...behind) < 0) {
    return { type: "reset", noteId, epoch, reason: "epoch" }
  }
  return behind[0] + behind[1] > maxBehind
    ? { type: "reset", noteId, epoch, reason: "behind" }
    : undefined
}

export async function* missedFrames(
  db: Database,
  readerId: string,
  { noteId, after }: Subscription,
  upTo: Seqs
): AsyncGenerator<string> {
  for (const [name, log] of logsOf(readerId)) {
    for await (const run of readRuns(db, { noteId, log, after: after[name], upTo: upTo[name] })) {
      yield eventsFrame(noteId, run.json)
    }
  }
}
