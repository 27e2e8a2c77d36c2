import * as items from "@sitenote/notebook/edit/items"
import * as layers from "@sitenote/notebook/edit/layers"
import * as pages from "@sitenote/notebook/edit/pages"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import { SHEET_SIZES } from "@sitenote/notebook/model/page"
import { liveItems } from "@sitenote/notebook/state/content"
import { liveLayers, livePages } from "@sitenote/notebook/state/outline"
import type { NoteState } from "@sitenote/notebook/state/replica"
import type { Random } from "../random"
import { PEN, pointsOf } from "../world"

const WEIGHTS = {
  write: 30,
  erase: 4,
  cut: 3,
  move: 4,
  recolour: 2,
  changeLayer: 4,
  addLayer: 5,
  addPrivateLayer: 2,
  publishLayer: 3,
  renameLayer: 1,
  reorderLayer: 2,
  lockLayer: 2,
  mergeLayer: 6,
  removeLayer: 3,
  addPage: 3,
  duplicatePage: 1,
  movePage: 1,
  turnPage: 1,
  removePage: 2,
}
export type GestureName = keyof typeof WEIGHTS
export const GESTURE_NAMES = Object.keys(WEIGHTS) as GestureName[]

/** Something that the editor could commit on this page now; no events if it has nothing to act on. */
export function randomGesture(
  random: Random,
  state: NoteState,
  pageId: string
): [GestureName, NoteEvent[]] {
  const { outline, contents, writer } = state
  const page = outline.pages.get(pageId)!
  const stack = liveLayers(outline, pageId, writer.id)
  const layer = random.pick(stack)
  const chosen = stack
    .flatMap(({ id, locked }) => (locked ? [] : liveItems(contents.get(pageId)!, id)))
    .filter(() => random.chance(0.4))
  const below = layers.mergeTargetOf(state, layer)

  const makers: Record<GestureName, () => NoteEvent | NoteEvent[]> = {
    write: () => items.writeStroke({ pageId, layerId: layer.id }, pointsOf(random), PEN),
    erase: () => items.eraseItems(pageId, chosen.slice(0, 2)),
    cut: () =>
      items.cutItems(
        pageId,
        chosen.map(item => ({ item, range: [0.5, 1.5] }))
      ),
    move: () => items.transformItems(pageId, chosen, [1, 0, 0, 1, 1 + random.below(50), 5]),
    recolour: () =>
      items.updateItems(pageId, chosen, {
        kind: "stroke",
        color: `#${100_000 + random.below(99)}`,
      }),
    changeLayer: () => layers.moveToLayer(state, chosen, layer),
    addLayer: () => layers.addLayer(state, pageId, {}),
    addPrivateLayer: () => layers.addLayer(state, pageId, {}, true),
    publishLayer: () => {
      const mine = stack.find(({ ownerId }) => ownerId)
      return mine ? layers.publishLayer(state, mine) : []
    },
    renameLayer: () => layers.updateLayer(layer, { name: `層${random.below(100)}` }),
    reorderLayer: () => layers.moveLayer(state, layer, random.below(stack.length)),
    lockLayer: () => layers.updateLayer(layer, { locked: !layer.locked }),
    mergeLayer: () => (below ? layers.mergeLayer(layer, below) : []),
    removeLayer: () => layers.removeLayer(layer),
    addPage: () => pages.addPages(outline, [SHEET_SIZES.A3], pageId),
    duplicatePage: () => pages.duplicatePage(state, page),
    movePage: () => pages.movePage(outline, pageId, random.below(livePages(outline).length)),
    turnPage: () => pages.turnPage(page),
    removePage: () => pages.removePage(pageId),
  }
  const name = random.weighted(WEIGHTS)
  return [name, [makers[name]()].flat()]
}
