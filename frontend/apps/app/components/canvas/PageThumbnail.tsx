import type { PageLook } from "@sitenote/notebook/draw/page-look"
import { scaling } from "@sitenote/notebook/geometry/matrix"
import { type Page, shownSize } from "@sitenote/notebook/model/page"
import { createLens } from "@sitenote/notebook/scene/lens"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
} from "react"
import { PixelRatio, View } from "react-native"
import { useStore } from "zustand"

import { placedBy } from "@/lib/canvas/placement"
import { Thumbnail } from "@/lib/canvas/thumbnail"
import { useAppearance } from "@/lib/canvas/use-appearance"
import { viewMatrix } from "@/lib/canvas/viewport"

import type { PictureComponent } from "./PageItems"
import { Sheet } from "./SheetSpace"
import { MOVING } from "./styles"
import { TileView } from "./TileView"

interface PageThumbnailProps {
  page: Page
  scene: PageScene | undefined
  /** List one layer to show that layer alone. */
  look: PageLook
  /** The page is centred within this size. */
  width: number
  height: number
  background?: ReactNode
  Picture?: PictureComponent
}

/** A small, live picture of a page. */
export function PageThumbnail({
  page,
  scene,
  look,
  width,
  height,
  background,
  Picture,
}: PageThumbnailProps): ReactElement {
  const { widthPt, heightPt } = shownSize(page)
  const scale = Math.min(width / widthPt, height / heightPt)
  const paper = { width: Math.ceil(widthPt * scale), height: Math.ceil(heightPt * scale) }
  return (
    <View aria-hidden className="items-center justify-center" style={{ width, height }}>
      <View className="overflow-hidden bg-paper" style={[paper, MOVING]}>
        <View style={placedBy(scaling(scale))}>
          <Sheet page={page}>{look.background && background}</Sheet>
        </View>
        {scene && (
          <Items page={page} scene={scene} look={look} scale={scale} Picture={Picture} {...paper} />
        )}
      </View>
    </View>
  )
}

type ItemsProps = Omit<PageThumbnailProps, "background"> & { scene: PageScene; scale: number }

function Items({ page, scene, look, scale, width, height, Picture }: ItemsProps): ReactElement[] {
  const { id, widthPt, heightPt, rotation } = page
  const thumbnail = useMemo(() => {
    const toThumbnail = viewMatrix({ id, widthPt, heightPt, rotation }, { scale, x: 0, y: 0 })
    return new Thumbnail(scene, createLens(toThumbnail, { width, height }, PixelRatio.get()))
  }, [scene, id, widthPt, heightPt, rotation, scale, width, height])
  const appearance = useAppearance(page, look)
  useLayoutEffect(() => thumbnail.setAppearance(appearance), [thumbnail, appearance])
  useEffect(() => thumbnail.start(), [thumbnail])

  return useStore(thumbnail.bands).map((band, index) => (
    <Fragment key={index}>
      {Picture && band.pictures.length > 0 && (
        <View style={placedBy(scaling(scale))}>
          <Sheet page={page}>
            {band.pictures.map(({ key, drawable }) => (
              <Picture key={key} drawable={drawable} />
            ))}
          </Sheet>
        </View>
      )}
      <TileView tile={thumbnail.tile} band={band} left={0} top={0} width={width} height={height} />
    </Fragment>
  ))
}
