import {
  IDENTITY,
  invert,
  type Matrix,
  multiply,
  transformPoint,
} from "@sitenote/notebook/geometry/matrix"
import {
  decodeInk,
  encodeInk,
  type InkPoint,
  MAX_STROKE_POINTS,
} from "@sitenote/notebook/ink/codec"
import { type LoggedEvent, type NoteEvent, noteEventSchema } from "@sitenote/notebook/model/events"
import { sheetToShown } from "@sitenote/notebook/model/page"
import { coordinateSchema, eventIdSchema } from "@sitenote/notebook/model/values"
import type { Outline } from "@sitenote/notebook/state/outline"
import { Refusal } from "@sitenote/notebook/state/refusal"
import { z } from "zod"
import { invalid } from "../http/errors"
import { refusalError } from "./refusals"

// Scripts speak of strokes as a person sees them: `points` on the page as it is shown, and a layer
// without its page. The log holds `ink` on the unturned sheet.

const POINTS_RULE = `A stroke has 1 to ${MAX_STROKE_POINTS} points`

const pointsSchema = z
  .array(
    z.tuple([
      coordinateSchema,
      coordinateSchema,
      z.number().min(0).max(1).optional(),
      z.number().min(0).max(1e14).optional(),
    ])
  )
  .min(1, POINTS_RULE)
  .max(MAX_STROKE_POINTS, POINTS_RULE)

const DEFAULT_PRESSURE = 0.5

/** Any event of the log. What is spelt out here is what a stroke needs. */
export const scriptEventSchema = z.looseObject({
  type: z.string(),
  id: eventIdSchema,
  layerId: z.string().optional(),
  points: pointsSchema.optional(),
  color: z.string().optional(),
  width: z.number().optional(),
})
export type ScriptEvent = z.infer<typeof scriptEventSchema>

const longColor = (color: string): string =>
  /^#[0-9a-f]{3}$/i.test(color) ? color.replace(/\w/g, "$&$&") : color

function mapPoints(
  points: readonly z.infer<typeof pointsSchema>[number][],
  matrix: Matrix
): InkPoint[] {
  return points.map(([x, y, pressure = DEFAULT_PRESSURE, tMs = 0]) => {
    const point = transformPoint(matrix, { x, y })
    return [Math.round(point.x * 100) / 100, Math.round(point.y * 100) / 100, pressure, tMs]
  })
}

/** `outline` is the writer's own view, so someone else's private layer is simply unknown. */
export function eventsFromScript(given: readonly ScriptEvent[], outline: Outline): NoteEvent[] {
  const newLayerPages = new Map<string, string>()
  return given.map(({ points, ...event }, index) => {
    const { layerId } = event
    if (layerId && event.pageId === undefined && event.type !== "layer.add") {
      event.pageId = outline.layers.get(layerId)?.pageId ?? newLayerPages.get(layerId)
      if (!event.pageId) throw refusalError(new Refusal("layer_unknown"))
    }
    if (event.color) event.color = longColor(event.color)
    if (event.type === "stroke.append" && event.ink === undefined) {
      if (!points) throw invalid(`Invalid events.${index}.points: ${POINTS_RULE}`)
      const page = outline.pages.get(String(event.pageId))
      event.ink = encodeInk(mapPoints(points, page ? invert(sheetToShown(page)) : IDENTITY))
      delete event.transform
    }
    const parsed = noteEventSchema.safeParse(event)
    if (!parsed.success) {
      const { path, message } = parsed.error.issues[0]!
      throw invalid(`Invalid ${["events", index, ...path].join(".")}: ${message}`)
    }
    if (parsed.data.type === "layer.add") newLayerPages.set(parsed.data.layerId, parsed.data.pageId)
    return parsed.data
  })
}

export function eventForScript(
  event: LoggedEvent,
  outline: Outline
): LoggedEvent & { points?: InkPoint[] } {
  if (event.type !== "stroke.append") return event
  const toShown = multiply(
    sheetToShown(outline.pages.get(event.pageId)!),
    event.transform ?? IDENTITY
  )
  return { ...event, points: mapPoints(decodeInk(event.ink), toShown) }
}
