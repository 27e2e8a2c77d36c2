import { transformPoint } from "@sitenote/notebook/geometry/matrix"
import { Fragment, useEffect, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Polyline } from "react-native-svg"

import { Text } from "@/components/kit/Text"
import { useThemeColors } from "@/lib/theme/colors"
import { advanceTrails, type Pointing, type Trail } from "@/lib/tools/laser-trails"
import { INK_COLORS } from "@/lib/tools/settings"
import type { Stage } from "@/lib/tools/stage"
import { useStage } from "@/lib/tools/use-stage"
import { useViewMatrix } from "@/lib/tools/use-view-matrix"

const BEAM = INK_COLORS.red

function pointingsOn({ editor, guides, pageId }: Stage): Pointing[] {
  const mine = guides.getState().laser
  const theirs = editor.note.peers.getState().flatMap(peer => {
    if (!peer.laser || peer.pageId !== pageId) return []
    return { id: peer.connectionId, name: peer.displayName, at: peer.laser }
  })
  return mine ? [...theirs, { id: "me", at: mine }] : theirs
}

/** Frames run only while something glows. */
function useTrails(stage: Stage): readonly Trail[] {
  const [shown, setShown] = useState<readonly Trail[]>([])
  useEffect(() => {
    let trails: Trail[] = []
    let frame: number | null = null
    function step(): void {
      trails = advanceTrails(trails, pointingsOn(stage), Date.now())
      setShown(trails)
      frame = trails.length > 0 ? requestAnimationFrame(step) : null
    }
    const wake = () => frame === null && pointingsOn(stage).length > 0 && step()
    const stops = [stage.guides.subscribe(wake), stage.editor.note.peers.subscribe(wake)]
    return () => {
      if (frame !== null) cancelAnimationFrame(frame)
      for (const stop of stops) stop()
    }
  }, [stage])
  return shown
}

function Glow({ trails }: { trails: readonly Trail[] }): ReactElement {
  const { paper } = useThemeColors()
  const matrix = useViewMatrix(useStage().editor.viewport)
  const placed = trails.map(trail => ({
    ...trail,
    at: transformPoint(matrix, trail.at),
    line: trail.spots.map(spot => transformPoint(matrix, spot)).flatMap(({ x, y }) => [x, y]),
  }))
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {placed.map(({ line, at, lit }, index) => {
          const beam = { points: line, fill: "none", stroke: BEAM } as const
          const round = { strokeLinecap: "round", strokeLinejoin: "round" } as const
          return (
            <Fragment key={index}>
              <Polyline {...beam} {...round} strokeWidth={11} strokeOpacity={0.2} />
              <Polyline {...beam} {...round} strokeWidth={3.5} />
              {lit && (
                <Circle cx={at.x} cy={at.y} r={7} fill={BEAM} stroke={paper} strokeWidth={2} />
              )}
            </Fragment>
          )
        })}
      </Svg>
      {placed.map(
        ({ id, name, at, lit }) =>
          lit &&
          !!name && (
            <View
              key={id}
              className="absolute rounded-md px-1.5"
              style={{ left: at.x + 12, top: at.y + 8, backgroundColor: BEAM }}
            >
              <Text variant="caption" numberOfLines={1} style={{ color: paper }}>
                {name}
              </Text>
            </View>
          )
      )}
    </View>
  )
}

/** My laser pointer and my colleagues', each with a fading trail. */
export function Lasers(): ReactElement | null {
  const trails = useTrails(useStage())
  return trails.length > 0 ? <Glow trails={trails} /> : null
}
