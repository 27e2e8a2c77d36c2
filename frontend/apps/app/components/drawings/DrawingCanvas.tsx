import type { DrawingBackground } from "@sitenote/notebook/model/page"
import type { ComponentProps, ReactElement } from "react"

import { PageCanvas } from "@/components/canvas/PageCanvas"
import { PageThumbnail } from "@/components/canvas/PageThumbnail"
import { DetailViewport } from "@/lib/drawings/use-tile-view"

import { PageBackground } from "./PageBackground"
import { PlacedPicture } from "./PlacedPicture"

type Filled = "background" | "Picture"
type CanvasProps = Omit<ComponentProps<typeof PageCanvas>, Filled> & { since?: DrawingBackground }
type ThumbnailProps = Omit<ComponentProps<typeof PageThumbnail>, Filled>

/** `PageCanvas` with the page's drawing and pictures, which sharpen with the viewport. */
export function DrawingCanvas({ since, ...props }: CanvasProps): ReactElement {
  const background = <PageBackground page={props.page} since={since} />
  return (
    <DetailViewport value={props.viewport}>
      <PageCanvas {...props} background={background} Picture={PlacedPicture} />
    </DetailViewport>
  )
}

export function DrawingThumbnail(props: ThumbnailProps): ReactElement {
  const background = <PageBackground page={props.page} />
  return (
    <DetailViewport value={null}>
      <PageThumbnail {...props} background={background} Picture={PlacedPicture} />
    </DetailViewport>
  )
}
