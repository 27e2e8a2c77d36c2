import { z } from "zod"
import { isValidInk, MAX_STROKE_POINTS } from "../ink/codec"
import { colorSchema, idSchema } from "../model/values"

export const PENS = ["pressure", "fixed", "highlighter"] as const
export type Pen = (typeof PENS)[number]

export const strokeStyleSchema = z.object({
  color: colorSchema,
  width: z.number().positive().max(1000),
})

export const inkSchema = z
  .string()
  .refine(isValidInk, `A stroke has 1 to ${MAX_STROKE_POINTS} points, each within the page limits`)

export const strokeSchema = strokeStyleSchema.extend({
  ink: inkSchema,
  /** A pressure pen when absent. */
  pen: z.enum(PENS).optional(),
  /** Where in a recording the stroke was begun. */
  audio: z.object({ audioId: idSchema, offsetMs: z.int().min(0) }).optional(),
})
export type StrokeProps = z.infer<typeof strokeSchema>
