import type { Layer } from "@sitenote/notebook/model/layer"
import { byOrder } from "@sitenote/notebook/model/order"
import { liveLayers, livePages, type Outline } from "@sitenote/notebook/state/outline"

export interface Position {
  pageId: string
  activeLayerId: string
}

/** The wanted page and layer, or the nearest that exist: colleagues delete and merge under me. */
export function settlePosition(
  outline: Outline,
  readerId: string,
  wanted: Partial<Position>
): Position {
  const wantedPage = outline.pages.get(wanted.pageId ?? "")
  let page = wantedPage
  if (!page || page.removal) {
    const pages = livePages(outline)
    page = wantedPage
      ? (pages.find(other => byOrder(other, wantedPage) > 0) ?? pages[pages.length - 1]!)
      : pages[0]!
  }

  let before = outline.layers.get(wanted.activeLayerId ?? "")
  while (before?.mergedInto) before = outline.layers.get(before.mergedInto)
  const layers = liveLayers(outline, page.id, readerId)
  const isOpen = (layer: Layer): boolean => !layer.ownerId && !layer.locked && layer.visible
  const layer =
    layers.find(({ id }) => id === before?.id) ??
    layers.find(({ setId }) => setId === before?.setId) ??
    layers.find(isOpen) ??
    layers[0]
  return { pageId: page.id, activeLayerId: layer?.id ?? "" }
}
