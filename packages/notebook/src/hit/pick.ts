import { type Box, boxAround, centreOf, grow, overlaps } from "../geometry/box"
import type { Vec } from "../geometry/matrix"
import type { Item } from "../items/item"
import type { PageScene } from "../scene/page-scene"
import { distanceTo, type Figure, figuresOf } from "./figures"
import { encloses } from "./segments"

/** A hasty loop clips the ends of strokes that it was meant to take. */
const ENCLOSED_SHARE = 0.6
const PROBES = 24

export type Accepts = (item: Item) => boolean

/** Negative if `a` lies under `b`. */
export type Stacking = (a: Item, b: Item) => number

/** `layers` are bottom first. */
export function stackingOf(layers: readonly { id: string }[]): Stacking {
  const heights = new Map(layers.map((layer, height) => [layer.id, height]))
  const heightOf = (item: Item): number => heights.get(item.layerId) ?? 0
  return (a, b) => heightOf(a) - heightOf(b) || a.z - b.z
}

/** The nearest item within `reach`. A picture hides what is under it, and yields to what is on it. */
export function itemAt(
  scene: PageScene,
  point: Vec,
  reach: number,
  accepts: Accepts,
  stacking: Stacking
): Item | undefined {
  const near = scene.search(grow(boxAround([point]), reach)).filter(accepts)
  let best: { item: Item; gap: number } | undefined
  for (const item of near.sort((a, b) => stacking(b, a))) {
    const gap = Math.min(...figuresOf(scene, item).map(figure => distanceTo(figure, point)))
    if (item.kind === "picture" && gap === 0) return best?.item ?? item
    if (gap <= reach && gap < (best?.gap ?? Infinity)) best = { item, gap }
  }
  return best?.item
}

/** Points spread evenly along the figures, however their own points are spaced. */
function probesOf(figures: readonly Figure[]): Vec[] {
  const segments = figures.flatMap(({ points }) =>
    points.slice(1).map((to, i) => {
      const from = points[i]!
      return { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) }
    })
  )
  const spacing = segments.reduce((sum, { length }) => sum + length, 0) / PROBES
  if (spacing === 0) return figures.map(({ points }) => points[0]!)
  const probes: Vec[] = []
  let next = spacing / 2
  for (const { from, to, length } of segments) {
    for (; next <= length; next += spacing) {
      const t = next / length
      probes.push({ x: from.x + (to.x - from.x) * t, y: from.y + (to.y - from.y) * t })
    }
    next -= length
  }
  return probes
}

/** The items that lie mostly inside a loop, which closes by itself. */
export function itemsInLoop(scene: PageScene, loop: readonly Vec[], accepts: Accepts): Item[] {
  const edges = loop.map((point, i) => boxAround([point, loop[(i + 1) % loop.length]!]))
  const isCrossed = (box: Box): boolean => edges.some(edge => overlaps(edge, box))
  return scene.entriesIn(boxAround(loop)).flatMap(entry => {
    const { item } = entry
    if (!accepts(item)) return []
    // Most items are nowhere near the loop's edge, and need not be decoded.
    const probes = isCrossed(entry) ? probesOf(figuresOf(scene, item)) : [centreOf(entry)]
    const inside = probes.filter(probe => encloses(loop, probe)).length
    return inside > 0 && inside >= probes.length * ENCLOSED_SHARE ? item : []
  })
}

/** What lies mostly within a picture's outline. */
export function itemsWrittenOn(scene: PageScene, picture: Item, accepts: Accepts): Item[] {
  return figuresOf(scene, picture).flatMap(({ points }) =>
    itemsInLoop(scene, points, item => item.kind !== "picture" && accepts(item))
  )
}
