import { cutItems } from "@sitenote/notebook/edit/items"
import { Erasure } from "@sitenote/notebook/hit/erasure"

import type { Tool, ToolPoint } from "./tool"

export const eraser: Tool = {
  begin(stage, start) {
    const { editor, scene, pageId, preview, guides } = stage
    // With no layer to erase on, the reason is the one that would stop a pen.
    if (!scene || (editor.editableLayerIds().size === 0 && !editor.writeTarget())) return null
    const { eraserMode, eraserRadius, eraserReturns } = stage.settings.getState()
    const erasure = new Erasure(scene, eraserMode)
    let last = start

    function move(points: readonly ToolPoint[]): void {
      const editable = stage.editable()
      let grew = false
      for (const to of points) {
        if (erasure.sweep({ from: last, to, radius: eraserRadius * to.unit }, editable)) grew = true
        last = to
      }
      if (grew) preview.setCuts(erasure.cuts())
      guides.setState({ eraser: last })
    }
    move([start])

    return {
      move,
      commit() {
        // A layer locked during the gesture would have the whole of it refused.
        const { layers } = editor.replica.outline
        const cuts = erasure.cuts().filter(({ item }) => !layers.get(item.layerId)?.locked)
        if (cuts.length === 0 || !editor.commit(cutItems(pageId, cuts))) return
        const { tool, lastPen } = stage.state.getState()
        if (eraserReturns && tool === eraser) stage.choose(lastPen)
      },
      exit() {
        preview.clear()
        guides.setState({ eraser: null })
      },
    }
  },
}
