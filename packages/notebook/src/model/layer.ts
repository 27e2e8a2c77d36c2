import { z } from "zod"
import { orderSchema } from "./order"
import type { Removal } from "./page"
import { colorSchema, idSchema, textSchema } from "./values"

export const MAX_LAYERS_PER_PAGE = 200
export const MAX_LAYER_NAME_LENGTH = 60

export const layerSettingsSchema = z.object({
  /** Empty until someone names it: each reader then shows a default in their own language. */
  name: textSchema(MAX_LAYER_NAME_LENGTH),
  /** Lowest first: later layers are drawn on top. */
  order: orderSchema,
  visible: z.boolean(),
  locked: z.boolean(),
  opacity: z.number().min(0.05).max(1),
  tag: colorSchema.nullable(),
  /** Layers with one set id are "the same layer" on different pages. */
  setId: idSchema,
})
export type LayerSettings = z.infer<typeof layerSettingsSchema>

export interface Layer extends LayerSettings {
  id: string
  pageId: string
  /** Set on a private layer, which lives in this person's own log. */
  ownerId: string | null
  lock: { by: string; seq: number } | null
  removal: Removal | null
  mergedInto: string | null
}

export const savedViewSchema = z.object({
  id: idSchema,
  name: textSchema(MAX_LAYER_NAME_LENGTH).min(1),
  /** Layer sets that the view shows. It hides every other shared layer. */
  shownSetIds: z.array(idSchema).max(10_000),
})
export type SavedView = z.infer<typeof savedViewSchema>
