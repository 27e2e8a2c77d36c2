import type { Band } from "@sitenote/notebook/scene/bands"
import { memo, type ReactElement } from "react"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import type { LevelState } from "@/lib/canvas/tile-stack"
import type { Motion } from "@/lib/canvas/use-motion"

import { MOVING_ANCHOR } from "./styles"
import { TileView } from "./TileView"

/** Too faint to see, yet painted: at zero, all of a level's painting would fall on the swap. */
const STAGED_OPACITY = 0.004

interface LevelViewProps {
  level: LevelState
  band: Band
  motion: SharedValue<Motion>
}

export const LevelView = memo(function LevelView({
  level,
  band,
  motion,
}: LevelViewProps): ReactElement {
  const levelScale = level.scale
  const following = useAnimatedStyle(() => {
    const { x, y, scale } = motion.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / levelScale }] }
  })
  return (
    <Animated.View
      testID={level.staged ? "ink-staged" : "ink"}
      style={[MOVING_ANCHOR, { opacity: level.staged ? STAGED_OPACITY : 1 }, following]}
    >
      {level.tiles.map(({ key, ...placed }) => (
        <TileView key={key} band={band} {...placed} />
      ))}
    </Animated.View>
  )
})
