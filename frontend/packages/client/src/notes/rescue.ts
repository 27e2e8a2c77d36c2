import { copyItems } from "@sitenote/notebook/edit/items"
import type { Item } from "@sitenote/notebook/items/item"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import {
  contentOf,
  type NoteSnapshot,
  type PageSnapshot,
} from "@sitenote/notebook/protocol/snapshot"
import { createContent, liveItems } from "@sitenote/notebook/state/content"
import { createOutline, liveLayers, livePages } from "@sitenote/notebook/state/outline"
import type { Device } from "../device"
import { sheetsOf } from "../outbox/entry"
import { Rank, rankOf } from "../outbox/outbox"
import { groundwork, withoutAdditions } from "./groundwork"
import { catchUp, type NoteCopy } from "./note-copy"

const RECOVERED = {
  code: "restored",
  message: "The server went back to a backup that lacks this work",
}

/**
 * After a restore from backup. Reads what this device holds and the server lacks, and gives the step
 * that queues it: my own gestures to be sent again, and the rest as a recovered copy. `snapshot` is
 * null if the server has lost the whole note, which only its owner's devices put back.
 */
export async function planRescue(
  device: Device,
  held: NoteCopy,
  snapshot: NoteSnapshot | null
): Promise<() => void> {
  const { outbox, cache, user } = device
  const { note } = held
  const noteId = note.id
  const server = createOutline(snapshot?.outline)
  const canResend = !!snapshot || note.ownerId === user.id
  const sent = canResend ? await cache.readSent(noteId) : []
  const lacking = new Map<string, Item[]>()
  for (const { id } of livePages(held.outline)) {
    lacking.set(id, await lackingItems(device, held, id, server.pages.has(id)))
  }

  return () => {
    const writes = outbox.writesOf(noteId)
    const mine = [...sent, ...writes.map(({ entry }) => entry.events)]
    const myIds = new Set(mine.flat().map(({ id }) => id))
    const copies = [...lacking].flatMap(([pageId, items]) => {
      const theirs = items.filter(({ id }) => !myIds.has(id))
      return theirs[0] ? copyItems({ pageId, layerId: theirs[0].layerId }, theirs) : []
    })
    if (copies.length > 0) {
      const kept = { ...RECOVERED, title: note.title, sheets: sheetsOf(held.outline, copies) }
      outbox.put(outbox.nextId(), { kind: "recovered", noteId, events: copies, kept })
    }
    for (const { id } of writes) outbox.setAccepted(id, undefined)
    if (!canResend) return

    const resend = (rank: Rank, events: NoteEvent[]): void => {
      if (events.length === 0) return
      outbox.put(outbox.nextId(rank), { kind: "batch", noteId, events, seenSeq: 0, resent: true })
    }
    const ground = groundwork(held.outline, server, mine)
    if (!snapshot && !writes.some(({ entry }) => entry.kind === "create") && ground[0]) {
      const events = ground.shift()!
      outbox.put(outbox.nextId(Rank.groundwork), { kind: "create", noteId, note, events })
    }
    for (const events of ground) resend(Rank.groundwork, events)
    for (const events of sent) resend(Rank.resent, withoutAdditions(events, held.outline, server))
    for (const { id, entry } of writes) {
      if (entry.kind === "create") continue
      const events = withoutAdditions(entry.events, held.outline, server)
      // An earlier rescue's leftovers are among those just queued.
      if (events.length === 0 || rankOf(id) === Rank.resent) outbox.remove([id])
      else if (events.length < entry.events.length) outbox.put(id, { ...entry, events })
    }
    if (snapshot && snapshot.note.version < note.version && snapshot.note.title !== note.title) {
      const rename = { noteId, title: note.title, version: snapshot.note.version }
      outbox.put(outbox.nextId(Rank.resent), { kind: "rename", ...rename })
    }
    outbox.sort()
  }
}

/** What shows on this device's copy of a page and is not on the server's, bottom first. */
async function lackingItems(
  { cache, link, user }: Device,
  held: NoteCopy,
  pageId: string,
  isOnServer: boolean
): Promise<Item[]> {
  const noteId = held.note.id
  const read = await cache.readPage(noteId, pageId)
  const stored = read?.epoch === held.epoch ? read : undefined
  const tap = held.tap()
  tap.close()
  const content =
    held.uncachedPages.get(pageId) ??
    catchUp(pageId, stored?.content ?? createContent(), stored?.seqs ?? tap.from, tap)
  const items = liveLayers(held.outline, pageId, user.id).flatMap(({ id }) =>
    liveItems(content, id)
  )
  if (items.length === 0 || !isOnServer) return items
  const theirs = contentOf(await link.download<PageSnapshot>(`/notes/${noteId}/pages/${pageId}`))
  return items.filter(({ id }) => !theirs.items.has(id))
}
