import { addLayer, updateLayer } from "@sitenote/notebook/edit/layers"
import type { Layer } from "@sitenote/notebook/model/layer"
import { newId } from "@sitenote/notebook/model/values"
import { canUnlock } from "@sitenote/notebook/state/admit"
import { livePages } from "@sitenote/notebook/state/outline"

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

function nextLayerName(layers: readonly Layer[]): string {
  const taken = new Set(layers.map(layer => layer.name))
  let number = layers.length + 1
  while (taken.has(t("newLayerName", { number }))) number++
  return t("newLayerName", { number })
}

export function addAndActivate(editor: Editor, kind?: "private" | "everywhere"): void {
  const { replica } = editor
  const isPrivate = kind === "private"
  const { pageId } = editor.store.getState()
  const name = isPrivate ? t("privateLayerName") : nextLayerName(editor.layers())
  const pageIds = kind === "everywhere" ? livePages(replica.outline).map(({ id }) => id) : [pageId]
  const setId = newId()
  const events = pageIds.map(id => addLayer(replica, id, { name, setId }, isPrivate))
  if (!editor.commit(events)) return
  editor.myView.setState({ soloSetId: null })
  editor.activate(events[pageIds.indexOf(pageId)]!.layerId)
}
