import type { ReactElement } from "react"

import { ActionSheet } from "@/components/kit/ActionSheet"
import { Sheet } from "@/components/kit/Sheet"
import { useLayers, usePageId } from "@/lib/editor/context"
import { layerName } from "@/lib/layers/strings"
import { moveSelectedToLayer, recolourable, recolourSelected } from "@/lib/tools/selection-edits"
import { HIGHLIGHTER_COLORS, INK_COLORS } from "@/lib/tools/settings"
import { useT } from "@/lib/tools/strings"
import { useStage } from "@/lib/tools/use-stage"
import { toast } from "@/lib/ui/toast"

import { Swatches } from "./Choices"
import type { SelectionPanelProps } from "./selection-actions"

export function RecolourSheet({ selected, onClose }: SelectionPanelProps): ReactElement {
  const t = useT()
  const stage = useStage()
  const { items, highlights } = recolourable(selected)
  const [first, second] = new Set(items.flatMap(item => ("color" in item ? item.color : [])))
  return (
    <Sheet open onClose={onClose} title={t("color")}>
      <Swatches
        hideLabel
        colors={highlights ? HIGHLIGHTER_COLORS : INK_COLORS}
        value={second ? undefined : first}
        onChange={color => {
          onClose()
          recolourSelected(stage, selected, color)
        }}
      />
    </Sheet>
  )
}

export function LayerChoice({ selected, onClose }: SelectionPanelProps): ReactElement {
  const t = useT()
  const stage = useStage()
  const layers = useLayers(usePageId())
  const actions = [...layers].reverse().map(layer => {
    const name = layerName(layer)
    const isThere = selected.items.every(item => item.layerId === layer.id)
    return {
      label: name,
      description: layer.locked ? t("locked") : layer.ownerId ? t("private") : undefined,
      selected: isThere,
      disabled: layer.locked,
      onPress() {
        if (!isThere && moveSelectedToLayer(stage, selected, layer)) {
          toast.success(t("movedTo", { name }))
        }
      },
    }
  })
  return <ActionSheet open onClose={onClose} title={t("moveToLayer")} actions={actions} />
}
