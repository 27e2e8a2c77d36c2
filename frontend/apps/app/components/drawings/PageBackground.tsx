import { sourceSizeOf } from "@sitenote/client/media/note-media"
import { revisionMatrix } from "@sitenote/notebook/drawing/page-transform"
import { IDENTITY } from "@sitenote/notebook/geometry/matrix"
import type { DrawingBackground, Page } from "@sitenote/notebook/model/page"
import type { ReactElement } from "react"
import { View } from "react-native"

import { covering } from "./Clip"
import { TiledImage } from "./TiledImage"

interface PageBackgroundProps {
  page: Page
  /** Shows what changed since this revision, in place of the drawing itself. */
  since?: DrawingBackground
}

const VEIL_DP = 2048

/** The page's PDF or photo, aligned and faded, in sheet coordinates. */
export function PageBackground({ page, since }: PageBackgroundProps): ReactElement | null {
  const { background, fade } = page
  if (background.type === "blank") return null
  const { mediaId, pageIndex, type, alignment } = background
  const earlier = since && {
    mediaId: since.mediaId,
    pageIndex: since.pageIndex,
    matrix: revisionMatrix(since, background),
  }
  const sheet = { minX: 0, minY: 0, maxX: page.widthPt, maxY: page.heightPt }
  const source = { mediaId, pageIndex, earlier }
  return (
    <>
      <TiledImage
        testID="page-background"
        page={{ source, size: sourceSizeOf(background), isPicture: type === "image" }}
        transform={alignment ?? IDENTITY}
      />
      {/* A veil, since a translucent group of tiles costs Android a bitmap the size of the view. */}
      {fade > 0 && (
        <View className="bg-paper" style={[covering(sheet, VEIL_DP).style, { opacity: fade }]} />
      )}
    </>
  )
}
