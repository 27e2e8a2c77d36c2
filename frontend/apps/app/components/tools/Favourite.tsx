import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { penTools } from "@/lib/tools/pen"
import { colorNameOf, holderOf, isSameStyle, widthInMm, type PenStyle } from "@/lib/tools/settings"
import { useT } from "@/lib/tools/strings"
import { useStage, useToolSettings } from "@/lib/tools/use-stage"

import { Cell } from "./Choices"

/** A remembered pen, shown as the line that it writes. One tap takes it in hand. */
export function Favourite({ style }: { style: PenStyle }): ReactElement {
  const t = useT()
  const stage = useStage()
  const holder = holderOf(style)
  const inHand = useStore(stage.state, state => state.tool === penTools[holder])
  const current = useToolSettings(settings => settings[holder])
  const broad = holder === "highlighter"
  const name = colorNameOf(style.color)
  return (
    <Cell
      label={t("favourite", {
        pen: t(holder),
        color: name ? t(name) : style.color,
        width: widthInMm(style.width),
      })}
      chosen={inHand && isSameStyle(current, style)}
      onPress={() => {
        useToolSettings.setState({ [holder]: style })
        stage.choose(penTools[holder])
      }}
    >
      <View
        className="size-7 items-center justify-center rounded-full border border-outline"
        style={{ backgroundColor: style.color }}
      >
        <View
          className={broad ? "w-4 -rotate-45 bg-paper" : "w-4 -rotate-45 rounded-full bg-paper"}
          style={{ height: broad ? 9 : Math.min(7, 1 + style.width * 0.7) }}
        />
      </View>
    </Cell>
  )
}
