import type { PictureDrawable } from "@sitenote/notebook/draw/drawable"
import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import type { Box } from "@sitenote/notebook/geometry/box"
import type { Item } from "@sitenote/notebook/items/item"
import type { Page } from "@sitenote/notebook/model/page"
import type { PdfLocation } from "../drawings/pdf/pdf-file"

/** A page as it is to be drawn. It holds nothing that the reader should not get. */
export interface PageState {
  page: Page
  look: PageLook
  /** The items of the look's layers. */
  items: Item[]
  /** By layer id. Layers of one set become one switch in a PDF viewer. */
  layerLabels: Record<string, { setId: string; name: string }>
}

/** Pixels in a form that a PDF takes as they are. */
export interface EmbeddedPicture extends SourceSize {
  /** `png` is a PNG's compressed rows, without the file around them. */
  format: "jpeg" | "png"
  grey: boolean
  bytes: Uint8Array
  alpha?: Uint8Array
}

/** Everything the worker needs to write a PDF. */
export interface ExportJob {
  title: string
  pages: PageState[]
  /** By media id. A background that is not here is among the pictures. */
  pdfs: Map<string, PdfLocation & { name: string }>
  /** By `pictureKey`. */
  pictures: Map<string, EmbeddedPicture>
}

export const UNCROPPED: Box = { minX: 0, minY: 0, maxX: 1, maxY: 1 }

export type PictureUse = Pick<PictureDrawable, "mediaId" | "crop"> & { pageIndex?: number }

export function pictureKey({ mediaId, pageIndex = 0, crop }: PictureUse): string {
  return [mediaId, pageIndex, crop.minX, crop.minY, crop.maxX, crop.maxY].join(" ")
}
