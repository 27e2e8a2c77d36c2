import type { ReactElement } from "react"
import { useStore } from "zustand"

import { type PanelButtonProps, StageButton } from "@/components/editor/StageButton"
import { Icon } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { useEditor, useLayers, usePageId, usePageLook } from "@/lib/editor/context"
import { layerName, useT } from "@/lib/layers/strings"

/** Names the layer that the pen writes on, so that it is plain with the panel closed. */
export function ActiveLayerButton(props: PanelButtonProps): ReactElement | null {
  const t = useT()
  const activeId = useStore(useEditor().store, state => state.activeLayerId)
  const layer = useLayers(usePageId()).find(({ id }) => id === activeId)
  const isShown = usePageLook().layers.some(({ id }) => id === activeId)
  if (!layer) return null
  const name = layerName(layer, t)
  return (
    <StageButton {...props} label={t("activeLayer", { name })}>
      <Icon
        name={layer.tag ? "layers" : "layers-outline"}
        size={18}
        color={layer.tag ?? undefined}
      />
      <Text variant="label" numberOfLines={1} className="shrink">
        {name}
      </Text>
      {layer.ownerId && <Icon name="incognito" size={16} tone="muted" />}
      {layer.locked && <Icon name="lock-outline" size={16} tone="warning" />}
      {!isShown && <Icon name="eye-off-outline" size={16} tone="warning" />}
    </StageButton>
  )
}
