import type { TiledPage, TileViewState } from "@sitenote/client/media/tile-view"
import { TileView } from "@sitenote/client/media/tile-view"
import { type Box, transformBox } from "@sitenote/notebook/geometry/box"
import { invert, type Matrix, scaleOf } from "@sitenote/notebook/geometry/matrix"
import { createContext, use, useEffect, useEffectEvent, useState } from "react"
import { useStore } from "zustand"

import { useMediaLibrary } from "@/lib/media/library"
import type { Viewport } from "@/lib/canvas/viewport"

/** A pinch passes through levels that nobody looks at, so tiles wait for it to pause this long. */
const ZOOM_PAUSE_MS = 60
const WHILE_PANNING_MS = 100

/** The view for which drawings load detail. Without one, as in a thumbnail, they stay coarse. */
export const DetailViewport = createContext<Viewport | null>(null)

/** Calls `look` often enough during a pan, and as soon as a zoom pauses or ends. */
function follow(viewport: Viewport, look: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let { scale } = viewport.view
  const lookNow = () => {
    timer = undefined
    look()
  }
  const stopSettled = viewport.onSettled(look)
  const stopMoving = viewport.subscribe(() => {
    if (viewport.view.scale === scale) {
      timer ??= setTimeout(lookNow, WHILE_PANNING_MS)
      return
    }
    scale = viewport.view.scale
    clearTimeout(timer)
    timer = setTimeout(lookNow, ZOOM_PAUSE_MS)
  })
  return () => {
    clearTimeout(timer)
    stopSettled()
    stopMoving()
  }
}

/**
 * The images that show `shown`, a part of `page` that `transform` puts on the sheet. The page is
 * read once: give the component a key that changes with it.
 */
export function useTileView(
  page: TiledPage,
  transform: Matrix,
  shown: Box
): TileViewState & Pick<TileView, "onAppear"> {
  const media = useMediaLibrary()
  const viewport = use(DetailViewport)
  const [view] = useState(() => new TileView(media, page, viewport !== null))

  const look = useEffectEvent(() => {
    if (!viewport || viewport.size.width === 0) return
    const visible = transformBox(invert(transform), viewport.visibleBox())
    const x = Math.max(visible.minX, shown.minX)
    const y = Math.max(visible.minY, shown.minY)
    const width = Math.min(visible.maxX, shown.maxX) - x
    const height = Math.min(visible.maxY, shown.maxY) - y
    view.look(
      { x, y, width, height },
      viewport.view.scale * viewport.pixelRatio * scaleOf(transform)
    )
  })

  useEffect(() => view.open(), [view])
  useEffect(() => (viewport ? follow(viewport, () => look()) : undefined), [viewport])
  const placing = [...transform, ...Object.values(shown)].join()
  useEffect(() => look(), [placing])

  return { ...useStore(view.state), onAppear: view.onAppear }
}
