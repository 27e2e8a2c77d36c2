import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import { scaleOf } from "@sitenote/notebook/geometry/matrix"
import { isErased } from "@sitenote/notebook/items/item"
import type { Page } from "@sitenote/notebook/model/page"
import type { PageContent } from "@sitenote/notebook/state/content"

import type { TiledPage } from "./tile-view"

export interface PageDrawing extends TiledPage {
  /** Its longer side as a share of the page's. */
  share: number
}

export interface PageMedia {
  drawings: PageDrawing[]
  /** Files that are used whole, such as a recording. */
  wholeFileIds: string[]
}

export const sourceSizeOf = (size: { widthPt: number; heightPt: number }): SourceSize => ({
  width: size.widthPt,
  height: size.heightPt,
})

const longSide = ({ width, height }: SourceSize): number => Math.max(width, height)

/** Everything that a page needs from the media store. */
export function mediaOfPage(page: Page, content: PageContent | null): PageMedia {
  const media: PageMedia = { drawings: [], wholeFileIds: [] }
  const add = (drawing: TiledPage, scale: number) => {
    const share = (longSide(drawing.size) * scale) / longSide(sourceSizeOf(page))
    media.drawings.push({ ...drawing, share })
  }
  const { background } = page
  if (background.type !== "blank") {
    const { mediaId, pageIndex, type, alignment } = background
    const size = sourceSizeOf(background)
    const scale = alignment ? scaleOf(alignment) : 1
    add({ source: { mediaId, pageIndex }, size, isPicture: type === "image" }, scale)
  }
  for (const item of content?.items.values() ?? []) {
    if (isErased(item) || !("mediaId" in item)) continue
    const { mediaId } = item
    if (item.kind === "picture") {
      const source = { mediaId, pageIndex: 0 }
      add({ source, size: sourceSizeOf(item), isPicture: true }, scaleOf(item.transform))
    } else media.wholeFileIds.push(mediaId)
  }
  return media
}
