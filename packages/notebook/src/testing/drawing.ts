import type { Drawable, PathDrawable } from "../draw/drawable"
import type { PageLook } from "../draw/page-look"
import { IDENTITY, type Vec } from "../geometry/matrix"
import { encodeInk, type InkPoint } from "../ink/codec"
import type { Item, ItemOf, Stroke } from "../items/item"
import { type Page, SHEET_SIZES } from "../model/page"

export const blankPage: Page = {
  id: "page",
  ...SHEET_SIZES.A4,
  order: "a0",
  rotation: 0,
  background: { type: "blank", paper: "plain" },
  fade: 0,
  scaleMmPerPt: null,
  revisions: [],
  removal: null,
}

export const lookAt = (...layerIds: string[]): PageLook => ({
  layers: layerIds.map(id => ({ id, opacity: 1, tint: null })),
  authorId: null,
  background: true,
})

let made = 0

/** Each new item lies above the ones made before it. */
const placed = () => ({
  id: `item-${++made}`,
  layerId: "base",
  authorId: "me",
  createdAt: 0,
  z: made,
  transform: IDENTITY,
  cuts: [],
})

export const pointsAt = (...spots: (readonly number[])[]): InkPoint[] =>
  spots.map(([x, y, pressure = 0.5], i) => [x!, y!, pressure, i * 8])

export const strokeOf = (points: readonly InkPoint[], more: Partial<Stroke> = {}): Stroke => ({
  ...placed(),
  kind: "stroke",
  ink: encodeInk(points),
  color: "#000000",
  width: 1,
  pen: "pressure",
  ...more,
})

export const pictureAt = (x: number, y: number, more: Partial<ItemOf<"picture">> = {}): Item => ({
  ...placed(),
  kind: "picture",
  mediaId: "photo",
  widthPt: 100,
  heightPt: 100,
  crop: { minX: 0, minY: 0, maxX: 1, maxY: 1 },
  transform: [1, 0, 0, 1, x, y],
  ...more,
})

export const textOf = (text: string): Item => ({
  ...placed(),
  kind: "text",
  text,
  color: "#000000",
  fontSize: 10,
  maxWidth: 500,
  source: "typed",
})

/** A path's subpaths as polylines. */
export function flatten(d: string): Vec[][] {
  const lines: Vec[][] = []
  for (const [, command, rest] of d.matchAll(/([MLC])([^MLCZ]*)/g)) {
    const [x1, y1, x2, y2, x3, y3] = rest!.trim().split(" ").map(Number) as number[]
    if (command === "M") lines.push([])
    const line = lines.at(-1)!
    const from = line.at(-1)!
    if (command !== "C") line.push({ x: x1!, y: y1! })
    for (let t = 1 / 16; command === "C" && t <= 1; t += 1 / 16) {
      const at = (a: number, b: number, c: number, e: number) =>
        (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t * t * c + t ** 3 * e
      line.push({ x: at(from.x, x1!, x2!, x3!), y: at(from.y, y1!, y2!, y3!) })
    }
  }
  return lines
}

const edgesOf = (line: Vec[]) => line.slice(1).map((to, i) => [line[i]!, to] as const)

export function windingAt(d: string, { x, y }: Vec): number {
  let winding = 0
  for (const [a, b] of flatten(d).flatMap(line => edgesOf([...line, line[0]!]))) {
    const side = (b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)
    if (a.y <= y && b.y > y && side > 0) winding++
    if (a.y > y && b.y <= y && side < 0) winding--
  }
  return winding
}

function paints(path: PathDrawable, spot: Vec): boolean {
  if (path.fill) return windingAt(path.d, spot) !== 0
  return flatten(path.d)
    .flatMap(edgesOf)
    .some(([a, b]) => {
      const [dx, dy] = [b.x - a.x, b.y - a.y]
      const along = ((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1)
      const t = Math.min(1, Math.max(0, along))
      return Math.hypot(a.x + dx * t - spot.x, a.y + dy * t - spot.y) <= path.strokeWidth! / 2
    })
}

/** The colour of the topmost path over a spot. */
export function colorAt(drawables: readonly Drawable[], x: number, y: number): string | undefined {
  const top = drawables.filter(d => d.type === "path").findLast(path => paints(path, { x, y }))
  return top?.fill ?? top?.stroke
}
