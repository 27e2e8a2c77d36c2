import type { Layer } from "@sitenote/notebook/model/layer"
import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { Icon, type IconName } from "@/components/kit/Icon"
import { IconButton } from "@/components/kit/IconButton"
import { Text } from "@/components/kit/Text"
import { PagePreview } from "@/components/pages/PagePreview"
import { useNameOf } from "@/lib/account/people"
import { useEditor, useLayers, usePage } from "@/lib/editor/context"
import { isHiddenForMe, tintOf, withLayerHidden } from "@/lib/layers/my-view"
import { layerName, useT } from "@/lib/layers/strings"
import { namesOf, usePeerValues } from "@/lib/presence/use-peers"
import { cn } from "@/lib/ui/cn"

export const THUMBNAIL_SIZE = 44

function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="caption" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  )
}

interface LayerRowProps {
  layer: Layer
  handle: ReactNode
  onOptions: () => void
}

export function LayerRow({ layer, handle, onOptions }: LayerRowProps): ReactElement {
  const t = useT()
  const editor = useEditor()
  const nameOf = useNameOf()
  const page = usePage()
  const layers = useLayers(layer.pageId)
  const active = useStore(editor.store, state => state.activeLayerId === layer.id)
  const hidden = useStore(editor.myView, view => isHiddenForMe(view, layer, layers))
  const tinted = useStore(editor.myView, view => view.tinted)
  const writers = usePeerValues(peers => namesOf(peers.filter(peer => peer.layerId === layer.id)))
  const name = layerName(layer, t)
  const color = tinted ? tintOf(layer, layers.indexOf(layer)) : layer.tag

  return (
    <View className={cn("flex-row items-center", active ? "bg-muted" : "bg-background")}>
      {handle}
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={active}
        onPress={() => editor.activate(layer.id)}
        onLongPress={onOptions}
        className="min-h-16 flex-1 flex-row items-center gap-2 py-1 active:opacity-60"
      >
        <View className={cn((hidden || !layer.visible) && "opacity-40")}>
          <PagePreview page={page} layerId={layer.id} size={THUMBNAIL_SIZE} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            {color && <View className="size-2.5 rounded-full" style={{ backgroundColor: color }} />}
            <Text variant="label" bold={active} numberOfLines={2} className="shrink">
              {name}
            </Text>
            {active && <Icon name="pencil-outline" size={16} />}
          </View>
          {layer.ownerId && <Remark icon="incognito" text={t("private")} />}
          {layer.lock && (
            <Remark icon="lock-outline" text={t("lockedBy", { name: nameOf(layer.lock.by) })} />
          )}
          {!layer.visible && <Remark icon="eye-off-outline" text={t("hiddenForAll")} />}
          {writers.length > 0 && (
            <Remark icon="account-outline" text={t("writing", { names: writers.join(", ") })} />
          )}
        </View>
      </Pressable>
      <IconButton
        icon={hidden ? "eye-off-outline" : "eye-outline"}
        tone={hidden ? "muted" : "default"}
        label={t(hidden ? "show" : "hide", { name })}
        onPress={() => editor.myView.setState(view => withLayerHidden(view, layer, !hidden))}
      />
      <IconButton icon="dots-vertical" label={t("options", { name })} onPress={onOptions} />
    </View>
  )
}
