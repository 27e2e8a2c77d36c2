import { scaleOf, transformPoint, type Vec } from "@sitenote/notebook/geometry/matrix"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Polygon } from "react-native-svg"
import { useStore } from "zustand"

import type { Viewport } from "@/lib/canvas/viewport"
import { useThemeColors } from "@/lib/theme/colors"
import type { ToolPoint } from "@/lib/tools/tool"
import { useStage, useToolSettings } from "@/lib/tools/use-stage"
import { useViewMatrix } from "@/lib/tools/use-view-matrix"

interface OnViewport {
  viewport: Viewport
}

function Loop({ viewport, loop }: OnViewport & { loop: { points: readonly Vec[] } }): ReactElement {
  "use no memo" // The points grow in place.
  const { guide } = useThemeColors()
  const matrix = useViewMatrix(viewport)
  const points = loop.points.map(point => transformPoint(matrix, point))
  return (
    <Svg width="100%" height="100%">
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill={guide}
        fillOpacity={0.06}
        stroke={guide}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
    </Svg>
  )
}

function EraserRing({ viewport, at }: OnViewport & { at: ToolPoint }): ReactElement {
  const matrix = useViewMatrix(viewport)
  const radius = useToolSettings(settings => settings.eraserRadius) * at.unit * scaleOf(matrix)
  const { x, y } = transformPoint(matrix, at)
  return (
    <View
      className="absolute rounded-full border-[1.5px] border-outline"
      style={{
        width: 2 * radius,
        height: 2 * radius,
        transform: [{ translateX: x - radius }, { translateY: y - radius }],
      }}
    />
  )
}

/** The lasso's loop and the eraser's outline, while they are at work. */
export function Guides({ viewport }: OnViewport): ReactElement {
  const { guides } = useStage()
  const loop = useStore(guides, state => state.loop)
  const eraser = useStore(guides, state => state.eraser)
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {loop && <Loop viewport={viewport} loop={loop} />}
      {eraser && <EraserRing viewport={viewport} at={eraser} />}
    </View>
  )
}
