import type { Layer } from "@sitenote/notebook/model/layer"

import { isShown, type MyView } from "@/lib/layers/my-view"

/** One switch in the export sheet: the same layer on each of the exported pages. */
export interface LayerChoice {
  key: string
  layers: Layer[]
  /** Those that go into the file. */
  included: Layer[]
}

/**
 * The layers of the exported pages, top first. Until its switch is touched, a layer is included
 * where I see it, unless it is private.
 */
export function layerChoices(
  layersByPage: readonly (readonly Layer[])[],
  view: MyView,
  switched: Readonly<Record<string, boolean>>
): LayerChoice[] {
  const choices = new Map<string, LayerChoice>()
  for (const layers of layersByPage) {
    for (const layer of layers) {
      // A private layer never shares a switch with one that everybody sees.
      const key = `${layer.ownerId ?? "shared"} ${layer.setId}`
      const choice = choices.get(key) ?? { key, layers: [], included: [] }
      choices.set(key, choice)
      choice.layers.push(layer)
      if (switched[key] ?? (!layer.ownerId && isShown(view, layer, layers))) {
        choice.included.push(layer)
      }
    }
  }
  return [...choices.values()].reverse()
}
