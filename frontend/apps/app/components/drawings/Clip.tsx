import type { Box } from "@sitenote/notebook/geometry/box"
import { invert, type Matrix } from "@sitenote/notebook/geometry/matrix"
import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"

import { placedBy } from "@/lib/canvas/placement"

/** A view `longSide` dp long, placed so that it covers `box` whatever the box's own size. */
export function covering(box: Box, longSide: number): { matrix: Matrix; style: ViewStyle } {
  const width = box.maxX - box.minX
  const height = box.maxY - box.minY
  const scale = Math.max(width, height) / longSide
  const matrix: Matrix = [scale, 0, 0, scale, box.minX, box.minY]
  return { matrix, style: { ...placedBy(matrix), width: width / scale, height: height / scale } }
}

/** Large, so that layout's rounding of the shorter side does not show at a deep zoom. */
const FRAME_DP = 4096

/** Shows only what lies in `box`. The children keep their coordinates. */
export function Clip({ box, children }: { box: Box; children: ReactNode }): ReactElement {
  const { matrix, style } = covering(box, FRAME_DP)
  return (
    <View style={[style, { overflow: "hidden" }]}>
      <View style={placedBy(invert(matrix))}>{children}</View>
    </View>
  )
}
