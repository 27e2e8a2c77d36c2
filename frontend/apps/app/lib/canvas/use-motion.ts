import { useLayoutEffect } from "react"
import { type SharedValue, useSharedValue } from "react-native-reanimated"

import type { View, Viewport } from "./viewport"

/** Shown further than this from the size it was painted at, the sheet is painted again. */
const MOST_DRIFT = 2

export interface Motion extends View {
  /** The scale at which the paper and its pictures were last painted. */
  restScale: number
}

/** The viewport as a shared value, which moves views without rendering anything. */
export function useMotion(viewport: Viewport): SharedValue<Motion> {
  const motion = useSharedValue({ ...viewport.view, restScale: viewport.view.scale })
  useLayoutEffect(() => {
    let restScale = viewport.view.scale
    const follow = (): void => {
      const { view } = viewport
      const drift = Math.max(view.scale / restScale, restScale / view.scale)
      if (viewport.isSettled || drift > MOST_DRIFT) restScale = view.scale
      motion.set({ ...view, restScale })
    }
    follow()
    const stops = [viewport.subscribe(follow), viewport.onSettled(follow)]
    return () => stops.forEach(stop => stop())
  }, [viewport, motion])
  return motion
}
