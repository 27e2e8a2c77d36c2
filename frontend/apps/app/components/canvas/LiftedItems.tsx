import type { PageLook } from "@sitenote/notebook/draw/page-look"
import { IDENTITY, invert, multiply } from "@sitenote/notebook/geometry/matrix"
import type { Page } from "@sitenote/notebook/model/page"
import { PageScene } from "@sitenote/notebook/scene/page-scene"
import { createContent } from "@sitenote/notebook/state/content"
import { type ReactElement, useLayoutEffect, useMemo, useSyncExternalStore } from "react"
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated"

import { TILE_DP } from "@/lib/canvas/level"
import { transformSteps } from "@/lib/canvas/placement"
import type { Preview } from "@/lib/canvas/preview"
import { TileStack } from "@/lib/canvas/tile-stack"
import type { Motion } from "@/lib/canvas/use-motion"
import type { Viewport } from "@/lib/canvas/viewport"

import { PageItems, type PictureComponent } from "./PageItems"
import { MOVING_ANCHOR } from "./styles"

/** A drag can pull in parts of a selection that lay off the screen. */
const AHEAD_DP = 1.5 * TILE_DP

const NO_PAPER = [] as const

interface LiftedItemsProps {
  page: Page
  look: PageLook
  preview: Preview
  viewport: Viewport
  motion: SharedValue<Motion>
  Picture?: PictureComponent
}

/** A selection being dragged. It is traced once, as a page of its own, and then only moved. */
export function LiftedItems({
  page,
  look,
  preview,
  viewport,
  motion,
  Picture,
}: LiftedItemsProps): ReactElement {
  const items = useSyncExternalStore(preview.subscribe, () => preview.lifted)
  const stack = useMemo(() => {
    if (items.length === 0) return null
    return new TileStack(new PageScene(page, createContent(items)), viewport, undefined, AHEAD_DP)
  }, [items, page, viewport])
  const appearance = useMemo(() => ({ look, paper: NO_PAPER }), [look])

  const onScreen = useSharedValue(IDENTITY)
  useLayoutEffect(() => {
    if (!stack) return
    const follow = (): void => {
      const { matrix } = viewport
      onScreen.set(multiply(matrix, multiply(preview.transform, invert(matrix))))
    }
    follow()
    const stops = [preview.onMove(follow), viewport.subscribe(follow)]
    return () => {
      stops.forEach(stop => stop())
      onScreen.set(IDENTITY)
    }
  }, [stack, preview, viewport, onScreen])
  const dragged = useAnimatedStyle(() => ({ transform: transformSteps(onScreen.get()) }))

  return (
    <Animated.View style={[MOVING_ANCHOR, dragged]}>
      {stack && (
        <PageItems
          page={page}
          stack={stack}
          appearance={appearance}
          motion={motion}
          Picture={Picture}
        />
      )}
    </Animated.View>
  )
}
