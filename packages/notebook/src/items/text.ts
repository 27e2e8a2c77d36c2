import { z } from "zod"
import { colorSchema, lengthSchema, textSchema } from "../model/values"

export const MAX_TEXT_LENGTH = 20_000

/** A box with its top left at the item's origin. */
export const textItemSchema = z.object({
  kind: z.literal("text"),
  text: textSchema(MAX_TEXT_LENGTH),
  color: colorSchema,
  fontSize: z.number().min(0.1).max(1000),
  /** Lines wrap here. */
  maxWidth: lengthSchema,
  source: z.enum(["typed", "converted"]),
})
