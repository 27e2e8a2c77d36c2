import type { Target } from "@sitenote/notebook/edit/items"
import { addLayer, updateLayer } from "@sitenote/notebook/edit/layers"
import type { Layer } from "@sitenote/notebook/model/layer"
import { canUnlock } from "@sitenote/notebook/state/admit"

import type { Editor } from "@/lib/editor/editor"
import type { ToastAction } from "@/lib/ui/toast"

import { isHiddenForMe, isShown, withLayerHidden } from "./my-view"
import { layerName, t } from "./strings"

export interface Obstacle {
  message: string
  wayOut: ToastAction
}

/** Why I cannot write on a layer just now, and one tap that gets past it. */
export function obstacleTo(editor: Editor, layer: Layer): Obstacle | null {
  const { myView, replica } = editor
  const view = myView.getState()
  const layers = editor.layers()
  const name = layerName(layer)
  const obstacle = (message: string, label: string, onPress: () => void): Obstacle => ({
    message,
    wayOut: { label, onPress },
  })

  if (layer.locked) {
    const message = t("isLocked", { name })
    if (canUnlock(layer, replica.writer)) {
      return obstacle(message, t("unlock"), () =>
        editor.commit([updateLayer(layer, { locked: false })])
      )
    }
    const other = layers.find(other => !other.locked && isShown(view, other, layers))
    return other
      ? obstacle(message, t("useOther", { name: layerName(other) }), () =>
          editor.activate(other.id)
        )
      : obstacle(message, t("useNew"), () => addAndActivate(editor))
  }
  if (!layer.visible) {
    return obstacle(t("isHiddenForAll", { name }), t("showIt"), () =>
      editor.commit([updateLayer(layer, { visible: true })])
    )
  }
  if (isHiddenForMe(view, layer, layers)) {
    return obstacle(t("isHidden", { name }), t("showIt"), () =>
      myView.setState(now => withLayerHidden(now, layer, false))
    )
  }
  if (view.authorId && view.authorId !== replica.writer.id) {
    return obstacle(t("isFiltered"), t("showAll"), () => myView.setState({ authorId: null }))
  }
  return null
}

export function nextLayerName(layers: readonly Layer[]): string {
  const taken = new Set(layers.map(layer => layer.name))
  let number = layers.length + 1
  while (taken.has(t("newLayerName", { number }))) number++
  return t("newLayerName", { number })
}

export function addAndActivate(editor: Editor, isPrivate: boolean = false): Target | null {
  const name = isPrivate ? t("privateLayerName") : nextLayerName(editor.layers())
  const added = addLayer(editor.replica, editor.store.getState().pageId, { name }, isPrivate)
  if (!editor.commit([added])) return null
  editor.myView.setState({ soloSetId: null })
  editor.activate(added.layerId)
  return added
}
