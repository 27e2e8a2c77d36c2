import { encodeInk } from "@sitenote/notebook/ink/codec"
import type { EventOf, LoggedEvent, NoteEvent } from "@sitenote/notebook/model/events"
import type { LayerSettings } from "@sitenote/notebook/model/layer"
import { newId } from "@sitenote/notebook/model/values"
import type { Note } from "@sitenote/notebook/protocol/note"
import type { PageReply } from "../../notes/page"
import type { Caller } from "../../testing/caller"

/** A layer to write on. */
export interface Spot {
  noteId: string
  pageId: string
  layerId: string
}

/** A new note in the caller's team folder, or in the one given. */
export async function newSpot(
  caller: Caller,
  folderId: string = caller.teamFolder.id
): Promise<Spot> {
  const note = await caller.json<Note>("POST", "/notes", { folderId })
  const page = await caller.json<PageReply>("GET", `/pages/${note.firstPageId}`)
  return { noteId: note.id, pageId: page.id, layerId: page.layerIds[0]! }
}

export const on = ({ pageId, layerId }: Spot): { id: string; pageId: string; layerId: string } => ({
  id: newId(),
  pageId,
  layerId,
})

export function strokeOn(spot: Spot, x: number = 10): EventOf<"stroke.append"> {
  const ink = encodeInk([
    [x, 20, 0.5, 0],
    [x + 30, 40, 0.7, 16],
  ])
  return { type: "stroke.append", ...on(spot), ink, color: "#1d4ed8", width: 2 }
}

export const strokesOn = (spot: Spot, count: number): EventOf<"stroke.append">[] =>
  Array.from({ length: count }, (_, i) => strokeOn(spot, i % 500))

export const setLayer = (spot: Spot, set: Partial<LayerSettings>): NoteEvent => ({
  type: "layer.update",
  ...on(spot),
  set,
})

export function post(
  caller: Caller,
  { noteId }: Spot,
  events: unknown[],
  seenSeq?: number
): Promise<{ seq: number; privateSeq: number }> {
  return caller.json("POST", `/notes/${noteId}/events`, { events, seenSeq })
}

export async function addLayer(
  caller: Caller,
  beside: Spot,
  isPrivate: boolean,
  name: string = ""
): Promise<Spot> {
  const spot = { ...beside, layerId: newId() }
  const set = { order: "a5", name }
  await post(caller, spot, [
    { type: "layer.add", ...on(spot), set, ...(isPrivate && { private: true }) },
  ])
  return spot
}

/** The whole shared log. */
export async function historyOf(caller: Caller, noteId: string): Promise<LoggedEvent[]> {
  const history: LoggedEvent[] = []
  for (;;) {
    const path = `/notes/${noteId}/events?points=false&after=${history.at(-1)?.seq ?? 0}`
    const { events } = await caller.json<{ events: LoggedEvent[] }>("GET", path)
    if (events.length === 0) return history
    history.push(...events)
  }
}
