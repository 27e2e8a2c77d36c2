import { transformBox } from "@sitenote/notebook/geometry/box"
import { invert, multiply } from "@sitenote/notebook/geometry/matrix"
import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { IconButton } from "@/components/kit/IconButton"
import { useT } from "@/lib/tools/strings"
import { ADVANCE_FROM } from "@/lib/tools/strip"
import { stripSurface } from "@/lib/tools/surfaces"
import { useStage } from "@/lib/tools/use-stage"
import { useViewMatrix } from "@/lib/tools/use-view-matrix"

import { Paper } from "./Paper"

const MAGNIFY_STEP = 1.3

/** Where on the page the strip writes. */
export function StripBox(): ReactElement {
  const { strip, editor } = useStage()
  const { width, height } = useSyncExternalStore(
    strip.viewport.subscribe,
    () => strip.viewport.size
  )
  const toPage = multiply(useViewMatrix(editor.viewport), invert(useViewMatrix(strip.viewport)))
  const { minX, minY, maxX, maxY } = transformBox(toPage, {
    minX: 0,
    minY: 0,
    maxX: width,
    maxY: height,
  })
  return (
    <View
      testID="strip-box"
      pointerEvents="none"
      className="absolute rounded-sm border-2 border-guide"
      style={{ left: minX, top: minY, width: maxX - minX, height: maxY - minY }}
    >
      <View className="flex-1 bg-guide opacity-10" />
    </View>
  )
}

/** A magnified part of the page: write large here, and it lands small there. */
export function StripPanel({ inset }: { inset: number }): ReactElement {
  const t = useT()
  const stage = useStage()
  const { strip } = stage
  const [surface] = useState(() => stripSurface(stage))
  const height = Math.min(170, Math.round(useWindowDimensions().height / 4))
  useEffect(() => strip.watch(), [strip])
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: inset }}>
      <View role="toolbar" aria-label={t("strip")} className="flex-row px-1">
        <IconButton icon="close" label={t("closeStrip")} onPress={() => strip.close()} />
        <IconButton
          icon="magnify-minus-outline"
          label={t("magnifyLess")}
          onPress={() => strip.magnify(1 / MAGNIFY_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t("magnifyMore")}
          onPress={() => strip.magnify(MAGNIFY_STEP)}
        />
        <View className="flex-1" />
        <IconButton icon="arrow-left" label={t("stripBack")} onPress={() => strip.step(-1)} />
        <IconButton icon="arrow-right" label={t("stripForward")} onPress={() => strip.step(1)} />
        <IconButton icon="keyboard-return" label={t("newLine")} onPress={() => strip.newLine()} />
      </View>
      <View className="overflow-hidden border-y border-border bg-desk" style={{ height }}>
        <Paper
          viewport={strip.viewport}
          surface={surface}
          label={t("strip")}
          testID="strip-surface"
        />
        <View
          pointerEvents="none"
          className="absolute inset-y-0 right-0 bg-guide opacity-5"
          style={{ left: `${ADVANCE_FROM * 100}%` }}
        />
      </View>
    </View>
  )
}
