import { IDENTITY } from "../geometry/matrix"
import { type Cut, isErased, type Item, type Stroke } from "../items/item"
import type { AddEvent, LoggedEvent, Stamp } from "../model/events"
import { type Journal, put } from "./journal"

/** One page's items, erased ones included. It follows from that page's events alone. */
export interface PageContent {
  items: Map<string, Item>
  nextZ: number
}

const NO_CUTS: readonly Cut[] = []

export const byZ = (a: Item, b: Item): number => a.z - b.z

export function createContent(items: Iterable<Item> = []): PageContent {
  const content: PageContent = { items: new Map(), nextZ: 0 }
  for (const item of items) {
    content.items.set(item.id, item)
    content.nextZ = Math.max(content.nextZ, item.z + 1)
  }
  return content
}

/** What is not wholly erased, bottom first; on one layer if given. */
export const liveItems = (content: PageContent, layerId?: string): Item[] =>
  [...content.items.values()]
    .filter(item => (layerId === undefined || item.layerId === layerId) && !isErased(item))
    .sort(byZ)

export function applyToContent(content: PageContent, event: LoggedEvent, journal?: Journal): void {
  if (!("layerId" in event)) return
  const { items } = content
  const change = (id: string, edit: (item: Item) => Partial<Item> | undefined): void => {
    const item = items.get(id)
    const changes = item?.layerId === event.layerId ? edit(item) : undefined
    if (changes) put(items, id, { ...item, ...changes } as Item, journal)
  }

  switch (event.type) {
    case "stroke.append":
    case "item.add":
      return put(items, event.id, itemFrom(event, content.nextZ++), journal)
    case "item.erase":
      for (const { itemId, range } of event.cuts) {
        const cut = range ? { eventId: event.id, range } : { eventId: event.id }
        change(itemId, item => ({ cuts: [...item.cuts, cut] }))
      }
      return
    case "item.restore":
      for (const { itemId, eventId } of event.cuts) {
        change(itemId, item => ({ cuts: item.cuts.filter(cut => cut.eventId !== eventId) }))
      }
      return
    case "item.place":
      for (const { itemId, transform } of event.placements) change(itemId, () => ({ transform }))
      return
    case "item.update":
      for (const id of event.itemIds) {
        change(id, item => (item.kind === event.set.kind ? event.set : undefined))
      }
      return
    case "item.relayer":
      for (const id of event.itemIds) change(id, () => ({ layerId: event.toLayerId }))
      return
    case "layer.merge":
      for (const { id } of [...items.values()].filter(i => i.layerId === event.layerId).sort(byZ)) {
        change(id, () => ({ layerId: event.toLayerId, z: content.nextZ++ }))
      }
  }
}

function itemFrom(event: AddEvent & Stamp, z: number): Item {
  const { id, layerId, authorId, transform = IDENTITY, createdAt = event.at } = event
  if (event.type === "item.add") {
    return { ...event.item, id, layerId, authorId, createdAt, z, transform, cuts: NO_CUTS }
  }
  const { ink, color, width, pen = "pressure" } = event
  const stroke: Stroke = {
    kind: "stroke",
    id,
    layerId,
    authorId,
    createdAt,
    z,
    transform,
    cuts: NO_CUTS,
    ink,
    color,
    width,
    pen,
  }
  if (event.audio) stroke.audio = event.audio
  return stroke
}
