import type { WetStroke } from "@sitenote/client/notes/open-note"
import type { PageLook } from "@sitenote/notebook/draw/page-look"
import { type Box, transformBox } from "@sitenote/notebook/geometry/box"
import { createLens, PIXEL } from "@sitenote/notebook/scene/lens"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import { WetTrace } from "@sitenote/notebook/scene/wet-trace"
import { memo, type ReactElement, useMemo, useState, useSyncExternalStore } from "react"
import { View } from "react-native"
import Svg from "react-native-svg"

import { Text } from "@/components/kit/Text"
import { placedBy } from "@/lib/canvas/placement"
import type { Viewport } from "@/lib/canvas/viewport"

import { Drawables } from "./Drawables"
import { MOVING, MOVING_ANCHOR } from "./styles"

/** The `<Svg>` grows in steps, since Android makes a new bitmap for each size. */
const STEP_DP = 48
const LABEL_OFFSET_DP = 10

interface WetStrokeViewProps {
  stroke: WetStroke
  scene: PageScene
  look: PageLook
  viewport: Viewport
  writerName?: string
}

/** A stroke still being written. It goes in the very render that brings it into the tiles. */
export const WetStrokeView = memo(function WetStrokeView({
  stroke,
  scene,
  look,
  viewport,
  writerName,
}: WetStrokeViewProps): ReactElement | null {
  const hasLanded = useSyncExternalStore(scene.subscribe, () => scene.content.items.has(stroke.id))
  const matrix = useSyncExternalStore(viewport.subscribe, () => viewport.matrix)
  const size = useSyncExternalStore(viewport.subscribe, () => viewport.size)
  const pixelRatio = useSyncExternalStore(viewport.subscribe, () => viewport.pixelRatio)
  const lens = useMemo(() => createLens(matrix, size, pixelRatio), [matrix, size, pixelRatio])
  const [tracer] = useState(() => new WetTrace())

  const layer = look.layers.find(({ id }) => id === stroke.layerId)
  const traced = layer && !hasLanded ? tracer.trace(stroke, lens) : null
  if (!layer || !traced) return null

  const units = PIXEL * pixelRatio
  const { widthPt, heightPt } = scene.page
  const sheet = transformBox(lens.matrix, { minX: 0, minY: 0, maxX: widthPt, maxY: heightPt })
  const [left, width] = span(traced.box, [sheet, lens.box], "X", units)
  const [top, height] = span(traced.box, [sheet, lens.box], "Y", units)
  if (width <= 0 || height <= 0) return null

  const [x, y] = stroke.points[stroke.points.length - 1]!
  const tip = viewport.toScreen({ x, y })
  return (
    <View testID="wet-ink" style={MOVING_ANCHOR}>
      <Svg
        width={width}
        height={height}
        viewBox={[left, top, width, height].map(dp => dp * units).join(" ")}
        style={{ position: "absolute", left, top }}
      >
        <Drawables drawables={[traced.drawable]} opacity={layer.opacity} tint={layer.tint} />
      </Svg>
      {writerName && <Label name={writerName} x={tip.x} y={tip.y} />}
    </View>
  )
})

/** The start and length in dp, along one axis, of an `<Svg>` that holds `ink` within `limits`. */
function span(ink: Box, limits: Box[], axis: "X" | "Y", units: number): [number, number] {
  const step = STEP_DP * units
  const from = Math.floor((ink[`min${axis}`] - PIXEL) / step) * step
  const to = Math.ceil((ink[`max${axis}`] + PIXEL) / step) * step
  const start = Math.floor(Math.max(from, ...limits.map(box => box[`min${axis}`])) / units)
  const end = Math.ceil(Math.min(to, ...limits.map(box => box[`max${axis}`])) / units)
  return [start, end - start]
}

function Label({ name, x, y }: { name: string; x: number; y: number }): ReactElement {
  const corner = placedBy([1, 0, 0, 1, x + LABEL_OFFSET_DP, y + LABEL_OFFSET_DP])
  return (
    <View className="w-40 items-start" style={[MOVING, corner]}>
      <View className="rounded-lg border border-border bg-background px-1.5">
        <Text variant="caption" tone="default" numberOfLines={1}>
          {name}
        </Text>
      </View>
    </View>
  )
}
