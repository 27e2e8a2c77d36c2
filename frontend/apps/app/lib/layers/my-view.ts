import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { Layer, SavedView } from "@sitenote/notebook/model/layer"

/** How one person looks at a note's layers. It never reaches anyone else. */
export interface MyView {
  /** By layer set, on every page. */
  hiddenSets: Record<string, boolean>
  /** By layer; this outranks its set. */
  hiddenLayers: Record<string, boolean>
  soloSetId: string | null
  authorId: string | null
  tinted: boolean
  backgroundHidden: boolean
}

export const DEFAULT_VIEW: MyView = {
  hiddenSets: {},
  hiddenLayers: {},
  soloSetId: null,
  authorId: null,
  tinted: false,
  backgroundHidden: false,
}

export const LAYER_TAGS = {
  red: "#dc2626",
  orange: "#c2410c",
  green: "#15803d",
  teal: "#0e7490",
  blue: "#2563eb",
  purple: "#9333ea",
} as const

const TINTS = Object.values(LAYER_TAGS)

/** An untagged layer borrows a colour by its place in the stack. */
export const tintOf = (layer: Layer, index: number): string =>
  layer.tag ?? TINTS[index % TINTS.length]!

/** `layers` are the page's. Showing one alone has no effect on a page that lacks it. */
export function isHiddenForMe(view: MyView, layer: Layer, layers: readonly Layer[]): boolean {
  if (layers.some(({ setId }) => setId === view.soloSetId)) return layer.setId !== view.soloSetId
  return view.hiddenLayers[layer.id] ?? view.hiddenSets[layer.setId] ?? false
}

export const isShown = (view: MyView, layer: Layer, layers: readonly Layer[]): boolean =>
  layer.visible && !isHiddenForMe(view, layer, layers)

export function lookOf(view: MyView, layers: readonly Layer[]): PageLook {
  return {
    layers: layers.flatMap((layer, index) =>
      isShown(view, layer, layers)
        ? { id: layer.id, opacity: layer.opacity, tint: view.tinted ? tintOf(layer, index) : null }
        : []
    ),
    authorId: view.authorId,
    background: !view.backgroundHidden,
  }
}

export const withLayerHidden = (view: MyView, layer: Layer, hidden: boolean): MyView => ({
  ...view,
  soloSetId: null,
  hiddenLayers: { ...view.hiddenLayers, [layer.id]: hidden },
})

/** `set` is every layer of one set. */
export function withSetHidden(view: MyView, set: readonly Layer[], hidden: boolean): MyView {
  const hiddenLayers = { ...view.hiddenLayers }
  const hiddenSets = { ...view.hiddenSets }
  for (const layer of set) {
    delete hiddenLayers[layer.id]
    hiddenSets[layer.setId] = hidden
  }
  return { ...view, soloSetId: null, hiddenLayers, hiddenSets }
}

/** Without a saved view, everything shows. `layers` are the whole note's; private ones stay as they are. */
export function withSavedView(view: MyView, layers: readonly Layer[], saved?: SavedView): MyView {
  const shown = new Set(saved?.shownSetIds)
  const next: MyView = { ...view, soloSetId: null, hiddenSets: {}, hiddenLayers: {} }
  if (!saved) return next
  for (const layer of layers) {
    if (layer.ownerId) next.hiddenLayers[layer.id] = isHiddenForMe(view, layer, [])
    else next.hiddenSets[layer.setId] = !shown.has(layer.setId)
  }
  return next
}

/** The shared sets that a view saved now would show. This page decides for the sets that it has. */
export function shownSetIds(
  view: MyView,
  pageLayers: readonly Layer[],
  noteLayers: readonly Layer[]
): string[] {
  const shown = new Map<string, boolean>()
  for (const layer of [...noteLayers, ...pageLayers]) {
    if (!layer.ownerId) shown.set(layer.setId, !isHiddenForMe(view, layer, pageLayers))
  }
  return [...shown].flatMap(([setId, isOn]) => (isOn ? [setId] : []))
}
