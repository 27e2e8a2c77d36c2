import type { Layer, SavedView } from "../model/layer"
import { byOrder } from "../model/order"
import type { Page } from "../model/page"

export interface Write {
  authorId: string
  seq: number
}

/** A note without its items: all that is needed to judge an event. Removed things stay, marked. */
export interface Outline {
  pages: Map<string, Page>
  layers: Map<string, Layer>
  /** Every layer's id, by page. */
  layerIds: Map<string, readonly string[]>
  views: Map<string, SavedView>
  /** By layer, the last write of each of its last two writers, newest first. */
  writes: Map<string, readonly Write[]>
  /** The last number in each log: `SHARED_LOG`, or a private log's owner. */
  seqs: Map<string, number>
}

export const SHARED_LOG = "shared"

/** An outline as plain JSON. */
export interface OutlineData {
  pages: Page[]
  layers: Layer[]
  views: SavedView[]
  writes: [layerId: string, writes: readonly Write[]][]
  seqs: [log: string, seq: number][]
}

const byId = <Entry extends { id: string }>(entries: Entry[] = []): Map<string, Entry> =>
  new Map(entries.map(entry => [entry.id, entry]))

export function createOutline(data?: OutlineData): Outline {
  const layerIds = new Map<string, string[]>(data?.pages.map(page => [page.id, []]))
  for (const layer of data?.layers ?? []) layerIds.get(layer.pageId)?.push(layer.id)
  return {
    pages: byId(data?.pages),
    layers: byId(data?.layers),
    layerIds,
    views: byId(data?.views),
    writes: new Map(data?.writes),
    seqs: new Map(data?.seqs),
  }
}

export const canSeeLayer = (layer: Layer, readerId: string | null): boolean =>
  layer.ownerId === null || layer.ownerId === readerId

/** The outline with only the logs that `includesLog` accepts. */
export function outlineData(outline: Outline, includesLog: (log: string) => boolean): OutlineData {
  const layers = [...outline.layers.values()].filter(l => includesLog(l.ownerId ?? SHARED_LOG))
  return {
    pages: [...outline.pages.values()],
    layers,
    views: [...outline.views.values()],
    writes: layers.map(layer => [layer.id, outline.writes.get(layer.id) ?? []]),
    seqs: [...outline.seqs].filter(([log]) => includesLog(log)),
  }
}

/** The outline as one person may receive it, without a trace of other people's private layers. */
export const outlineDataFor = (outline: Outline, readerId: string): OutlineData =>
  outlineData(outline, log => log === SHARED_LOG || log === readerId)

export const livePages = (outline: Outline): Page[] =>
  [...outline.pages.values()].filter(page => !page.removal).sort(byOrder)

/** Removed layers and everyone's private ones included. */
export const allLayers = (outline: Outline, pageId: string): Layer[] =>
  (outline.layerIds.get(pageId) ?? []).map(id => outline.layers.get(id)!)

/** Bottom first. With a null reader, shared layers only. */
export const liveLayers = (outline: Outline, pageId: string, readerId: string | null): Layer[] =>
  allLayers(outline, pageId)
    .filter(layer => !layer.removal && canSeeLayer(layer, readerId))
    .sort(byOrder)

/** Whether someone other than `userId` has written on the layer after `seq`. */
export const othersWroteOn = (
  outline: Outline,
  layerId: string,
  userId: string,
  seq: number
): boolean =>
  outline.writes.get(layerId)?.some(write => write.authorId !== userId && write.seq > seq) ?? false
