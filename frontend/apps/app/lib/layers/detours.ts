import type { Editor } from "@/lib/editor/editor"
import { toast } from "@/lib/ui/toast"

import { withLayerHidden } from "./my-view"
import { layerName, t } from "./strings"

/** Tells the writer where their ink went when its layer had closed meanwhile. */
export function announceDetours(editor: Editor): () => void {
  return editor.note.onDetour((detour, pageId, layerId) => {
    const layer = editor.replica.outline.layers.get(layerId)
    if (!layer) return
    const key = detour === "merged" ? "detourMerged" : "detourRecovered"
    toast.info(t(key, { name: layerName(layer) }), {
      label: t("goThere"),
      onPress() {
        editor.goToPage(pageId)
        editor.activate(layerId)
        editor.myView.setState(view => withLayerHidden(view, layer, false))
      },
    })
  })
}
