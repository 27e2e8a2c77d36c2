import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Button } from "@/components/kit/Button"
import { IconButton } from "@/components/kit/IconButton"
import { useCommon } from "@/lib/i18n/common"
import { FONT_SIZES, INK_COLORS } from "@/lib/tools/settings"
import { useT } from "@/lib/tools/strings"
import { useStage, useToolSettings } from "@/lib/tools/use-stage"

import { Cell, Dot, Swatches } from "./Choices"
import { Card } from "./Floating"

/** The colour and size of the text being typed. They are remembered for the next one. */
export function TypingBar(): ReactElement {
  const t = useT()
  const common = useCommon()
  const { typing } = useStage()
  const color = useStore(typing.state, draft => draft?.color ?? INK_COLORS.black)
  const fontSize = useStore(typing.state, draft => draft?.fontSize ?? 0)
  const [picking, setPicking] = useState(false)
  const sizeButton = (label: string, step: "decrease" | "increase", size: number | undefined) => (
    <IconButton
      icon={`format-font-size-${step}`}
      label={label}
      disabled={!size}
      onPress={() => {
        typing.change({ fontSize: size })
        useToolSettings.setState({ fontSize: size })
      }}
    />
  )
  return (
    <Card className="self-center p-1">
      {picking && (
        <Swatches
          hideLabel
          colors={INK_COLORS}
          value={color}
          onChange={chosen => {
            typing.change({ color: chosen })
            useToolSettings.setState({ textColor: chosen })
            setPicking(false)
          }}
        />
      )}
      <View className="flex-row items-center">
        <Cell label={t("color")} chosen={picking} onPress={() => setPicking(!picking)}>
          <Dot color={color} size={24} />
        </Cell>
        {sizeButton(t("smallerText"), "decrease", FONT_SIZES.filter(size => size < fontSize).pop())}
        {sizeButton(
          t("largerText"),
          "increase",
          FONT_SIZES.find(size => size > fontSize)
        )}
        <View className="min-w-2 grow" />
        <Button label={common("done")} className="rounded-xl" onPress={() => typing.finish()} />
      </View>
    </Card>
  )
}
