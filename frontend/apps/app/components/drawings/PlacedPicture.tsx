import { sourceSizeOf } from "@sitenote/client/media/note-media"
import type { PictureDrawable } from "@sitenote/notebook/draw/drawable"
import { cropBox } from "@sitenote/notebook/draw/drawable-bounds"
import { IDENTITY } from "@sitenote/notebook/geometry/matrix"
import type { ReactElement } from "react"

import { TiledImage } from "./TiledImage"

export function PlacedPicture({ drawable }: { drawable: PictureDrawable }): ReactElement {
  const source = { mediaId: drawable.mediaId, pageIndex: 0 }
  return (
    <TiledImage
      testID="placed-picture"
      page={{ source, size: sourceSizeOf(drawable), isPicture: true }}
      transform={drawable.transform ?? IDENTITY}
      crop={cropBox(drawable)}
      opacity={drawable.opacity}
    />
  )
}
