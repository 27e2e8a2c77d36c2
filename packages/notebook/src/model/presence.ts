import { z } from "zod"
import { PENS, strokeStyleSchema } from "../items/stroke"
import { coordinateSchema, eventIdSchema, idSchema } from "./values"

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema })

/** Where someone is in a note, in sheet points. It is passed on and never stored. */
export const presenceSchema = z.object({
  pageId: idSchema.nullable(),
  /** Null while they are on a private layer. */
  layerId: idSchema.nullable(),
  view: z
    .object({
      minX: coordinateSchema,
      minY: coordinateSchema,
      maxX: coordinateSchema,
      maxY: coordinateSchema,
    })
    .nullable(),
  laser: pointSchema.nullable(),
})
export type Presence = z.infer<typeof presenceSchema>

/** A stroke still being written. It keeps its id when it is committed. */
export const wetStrokeSchema = strokeStyleSchema.extend({
  id: eventIdSchema,
  pageId: idSchema,
  layerId: idSchema,
  pen: z.enum(PENS),
})
export type WetStrokeStyle = z.infer<typeof wetStrokeSchema>
