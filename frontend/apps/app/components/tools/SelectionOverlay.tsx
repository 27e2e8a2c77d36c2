import { boxAround, cornersOf, grow, type Box } from "@sitenote/notebook/geometry/box"
import {
  IDENTITY,
  invert,
  multiply,
  transformPoint,
  type Vec,
} from "@sitenote/notebook/geometry/matrix"
import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Line, Polygon } from "react-native-svg"
import { useStore } from "zustand"

import { Button } from "@/components/kit/Button"
import { Icon } from "@/components/kit/Icon"
import { useThemeColors } from "@/lib/theme/colors"
import { clipboard, clipFor, paste } from "@/lib/tools/clipboard"
import { frameOf, placeBeside, TURN_HANDLE_GAP } from "@/lib/tools/handles"
import type { Selected } from "@/lib/tools/selection"
import { useT } from "@/lib/tools/strings"
import { useStage } from "@/lib/tools/use-stage"
import { useViewMatrix } from "@/lib/tools/use-view-matrix"

import { Card } from "./Floating"
import { SelectionBar, WrittenBy } from "./SelectionBar"

const TURN_HANDLE = 28

/** Floats its child next to a box of the screen. */
function Beside({ box, children }: { box: Box; children: ReactNode }): ReactElement {
  const { size: screen } = useStage().editor.viewport
  const [size, setSize] = useState({ width: 0, height: 0 })
  const { x, y } = placeBeside(box, size, screen)
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      className="absolute left-0 top-0"
      style={{
        maxWidth: screen.width - 16,
        opacity: size.width > 0 ? 1 : 0,
        transform: [{ translateX: x }, { translateY: y }],
      }}
    >
      {children}
    </View>
  )
}

function Framed({ selected }: { selected: Selected }): ReactElement {
  const { guide, paper } = useThemeColors()
  const { selection, editor } = useStage()
  const change = useStore(selection.state, state => state.change)
  const matrix = useViewMatrix(editor.viewport)
  const { box, turnHandle } = frameOf(matrix, selected.box)
  const onScreen = change ? multiply(matrix, multiply(change, invert(matrix))) : IDENTITY
  const corners = cornersOf(box).map(corner => transformPoint(onScreen, corner))
  const line = { stroke: guide, strokeWidth: 1.5 }
  return (
    <>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Polygon
            {...line}
            points={corners.flatMap(({ x, y }) => [x, y])}
            fill="none"
            strokeDasharray="6 4"
          />
          {!change && (
            <>
              <Line {...line} x1={turnHandle.x} y1={box.maxY} x2={turnHandle.x} y2={turnHandle.y} />
              {corners.map(({ x, y }, index) => (
                <Circle key={index} {...line} cx={x} cy={y} r={7} fill={paper} strokeWidth={2} />
              ))}
            </>
          )}
        </Svg>
        {!change && (
          <View
            testID="turn-handle"
            className="absolute items-center justify-center rounded-full border-2 border-guide bg-paper"
            style={{
              left: turnHandle.x - TURN_HANDLE / 2,
              top: turnHandle.y - TURN_HANDLE / 2,
              width: TURN_HANDLE,
              height: TURN_HANDLE,
            }}
          >
            <Icon name="rotate-right" size={18} color={guide} />
          </View>
        )}
      </View>
      {!change && (
        <Beside box={grow({ ...box, maxY: box.maxY + TURN_HANDLE_GAP }, 24)}>
          <SelectionBar selected={selected} />
        </Beside>
      )}
    </>
  )
}

/** After a tap that selected nothing: who wrote what is there, if it is out of reach, and Paste. */
function Bubble({ at }: { at: Vec }): ReactElement | null {
  const t = useT()
  const stage = useStage()
  const canPaste = useStore(clipboard, state => clipFor(stage, state) !== null)
  const item = useStore(stage.selection.state, state => state.tapped?.item)
  const spot = transformPoint(useViewMatrix(stage.editor.viewport), at)
  if (!canPaste && !item) return null
  return (
    <Beside box={grow(boxAround([spot]), 16)}>
      <Card>
        {item && <WrittenBy items={[item]} />}
        {canPaste && (
          <Button
            variant="ghost"
            icon="content-paste"
            label={t("paste")}
            onPress={() => paste(stage, at)}
          />
        )}
      </Card>
    </Beside>
  )
}

export function SelectionOverlay(): ReactElement | null {
  const { state } = useStage().selection
  const selected = useStore(state, now => now.selected)
  const tapped = useStore(state, now => now.tapped)
  if (selected) return <Framed selected={selected} />
  return tapped && <Bubble at={tapped.at} />
}
