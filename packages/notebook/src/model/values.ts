import { v4 } from "uuid"
import { z } from "zod"

export const newId = (): string => v4()

/** Notes, pages, layers, people and media. Lower case only, so that one thing has one spelling. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lower-case UUID")

/** Events, and the items named after them. Scripts may choose their own. */
export const eventIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,100}$/, "Expected 1 to 100 letters, digits or . : _ -")

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, "Expected a colour like #1d4ed8")

export const MAX_COORDINATE_PT = 1_000_000
export const coordinateSchema = z.number().min(-MAX_COORDINATE_PT).max(MAX_COORDINATE_PT)
export const lengthSchema = z.number().positive().max(MAX_COORDINATE_PT)

export const matrixSchema = z.tuple([
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
])

/** Text that PostgreSQL can hold: it refuses NUL. */
export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine(text => !text.includes("\0"), "Text cannot hold a NUL character")
