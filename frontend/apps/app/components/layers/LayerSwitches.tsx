import { layerSetOf, updateLayer } from "@sitenote/notebook/edit/layers"
import type { Layer, LayerSettings } from "@sitenote/notebook/model/layer"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Segmented } from "@/components/kit/Segmented"
import { SwitchRow } from "@/components/kit/SwitchRow"
import { useEditor, useLayers } from "@/lib/editor/context"
import { useOutline } from "@/lib/editor/outline"
import { isHiddenForMe, withLayerHidden, withSetHidden } from "@/lib/layers/my-view"
import { useT } from "@/lib/layers/strings"

/** Hiding and locking, on this page or on every page that has the layer. */
export function LayerSwitches({ layer }: { layer: Layer }): ReactElement {
  const t = useT()
  const editor = useEditor()
  const { myView, replica } = editor
  const view = useStore(myView)
  const layers = useLayers(layer.pageId)
  const set = useOutline(replica, () => layerSetOf(replica, layer))
  const [scope, setScope] = useState<"page" | "all">("page")
  const reached = scope === "all" ? set : [layer]
  const change = (settings: Partial<LayerSettings>): boolean =>
    editor.commit(reached.map(each => updateLayer(each, settings)))

  return (
    <View className="border-y border-border py-1">
      {set.length > 1 && (
        <View className="px-4 py-2">
          <Segmented
            label={t("scope")}
            options={[
              { value: "page", label: t("thisPage") },
              { value: "all", label: t("allPages", { count: set.length }) },
            ]}
            value={scope}
            onChange={setScope}
          />
        </View>
      )}
      <SwitchRow
        icon="eye-off-outline"
        label={t("hideForMe")}
        value={reached.every(each => isHiddenForMe(view, each, layers))}
        onChange={hidden =>
          myView.setState(
            scope === "all"
              ? withSetHidden(view, set, hidden)
              : withLayerHidden(view, layer, hidden)
          )
        }
      />
      <SwitchRow
        icon="eye-check-outline"
        label={t("solo")}
        value={view.soloSetId === layer.setId}
        onChange={solo => {
          myView.setState({ soloSetId: solo ? layer.setId : null })
          if (solo) editor.activate(layer.id)
        }}
      />
      {!layer.ownerId && (
        <SwitchRow
          icon="account-multiple-remove-outline"
          label={t("hideForAll")}
          value={reached.every(each => !each.visible)}
          onChange={hidden => change({ visible: !hidden })}
        />
      )}
      <SwitchRow
        icon="lock-outline"
        label={t("lock")}
        value={reached.every(each => each.locked)}
        onChange={locked => change({ locked })}
      />
    </View>
  )
}
