import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Button } from "@/components/kit/Button"
import { Segmented } from "@/components/kit/Segmented"
import { SwitchRow } from "@/components/kit/SwitchRow"
import { Text } from "@/components/kit/Text"
import { useEditor } from "@/lib/editor/context"
import { clipboard, clipFor, paste } from "@/lib/tools/clipboard"
import { ERASER_RADII, FONT_SIZES, INK_COLORS } from "@/lib/tools/settings"
import { useT } from "@/lib/tools/strings"
import { useStage, useToolSettings } from "@/lib/tools/use-stage"

import { Cell, Cells, Swatches } from "./Choices"

function Reach(): ReactElement {
  const t = useT()
  const { store } = useEditor()
  return (
    <Segmented
      label={t("reach")}
      value={useStore(store, state => state.reach)}
      options={[
        { value: "all", label: t("allLayers") },
        { value: "active", label: t("activeLayer") },
      ]}
      onChange={reach => store.setState({ reach })}
    />
  )
}

export function EraserOptions(): ReactElement {
  const t = useT()
  const { eraserMode, eraserRadius, eraserReturns } = useToolSettings()
  return (
    <>
      <Segmented
        label={t("erases")}
        value={eraserMode}
        options={(["whole", "partial"] as const).map(value => ({ value, label: t(value) }))}
        onChange={value => useToolSettings.setState({ eraserMode: value })}
      />
      <Segmented<number>
        label={t("size")}
        value={eraserRadius}
        options={(["small", "medium", "large"] as const).map(size => ({
          value: ERASER_RADII[size],
          label: t(size),
        }))}
        onChange={value => useToolSettings.setState({ eraserRadius: value })}
      />
      <Reach />
      <SwitchRow
        label={t("returnToPen")}
        value={eraserReturns}
        onChange={value => useToolSettings.setState({ eraserReturns: value })}
        className="-mx-4 -my-2"
      />
    </>
  )
}

export function LassoOptions(): ReactElement {
  const t = useT()
  const stage = useStage()
  const copied = useStore(clipboard)
  return (
    <>
      <Reach />
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t("selectAll")}
          className="flex-1"
          onPress={() => stage.selection.selectAll()}
        />
        <Button
          variant="outline"
          label={t("paste")}
          className="flex-1"
          disabled={!clipFor(stage, copied)}
          onPress={() => paste(stage)}
        />
      </View>
      {!copied.allowed && <Text variant="caption">{t("copyBlocked")}</Text>}
    </>
  )
}

export function TextOptions(): ReactElement {
  const t = useT()
  const { textColor, fontSize } = useToolSettings()
  return (
    <>
      <Text variant="caption">{t("textHint")}</Text>
      <Swatches
        colors={INK_COLORS}
        value={textColor}
        onChange={color => useToolSettings.setState({ textColor: color })}
      />
      <Cells label={t("size")}>
        {FONT_SIZES.map(size => (
          <Cell
            key={size}
            label={`${size} pt`}
            chosen={size === fontSize}
            onPress={() => useToolSettings.setState({ fontSize: size })}
          >
            <Text variant="label">{size}</Text>
          </Cell>
        ))}
      </Cells>
    </>
  )
}
