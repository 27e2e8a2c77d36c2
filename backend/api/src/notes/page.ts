import type { User } from "@sitenote/notebook/account/user"
import { pageSettingsSchema, shownSize } from "@sitenote/notebook/model/page"
import { idSchema } from "@sitenote/notebook/model/values"
import { liveLayers } from "@sitenote/notebook/state/outline"
import { z } from "zod"
import { notFound } from "../http/errors"
import type { Services } from "../services"
import { noteIdOfPage } from "./access"

export const pageReplySchema = pageSettingsSchema
  .pick({ rotation: true, scaleMmPerPt: true })
  .extend({
    id: idSchema,
    noteId: idSchema,
    widthPt: z.number(),
    heightPt: z.number(),
    background: z.looseObject({
      type: z.enum(["blank", "pdf", "image"]),
      mediaId: idSchema.nullable(),
    }),
    /** Open shared layers first, so that the first can be written on. */
    layerIds: z.array(idSchema),
    /** Bottom first. */
    layers: z.array(
      z.object({
        id: idSchema,
        pageId: idSchema,
        name: z.string(),
        visible: z.boolean(),
        locked: z.boolean(),
        private: z.boolean(),
        order: z.int(),
      })
    ),
  })
export type PageReply = z.infer<typeof pageReplySchema>

export async function describePage(
  { db, log }: Services,
  user: User,
  pageId: string
): Promise<PageReply> {
  const noteId = await noteIdOfPage(db, user, pageId)
  const { page, stack } = await log.room(noteId).read(outline => ({
    page: outline.pages.get(pageId),
    stack: liveLayers(outline, pageId, user.id),
  }))
  if (!page || page.removal) throw notFound("Page")
  const layers = stack.map(({ id, name, visible, locked, ownerId }, order) => {
    return { id, pageId, name, visible, locked, private: ownerId !== null, order }
  })
  const rank = (layer: PageReply["layers"][number]): number =>
    4 * Number(layer.locked) + 2 * Number(layer.private) + Number(!layer.visible)
  return {
    id: pageId,
    noteId,
    ...shownSize(page),
    rotation: page.rotation,
    scaleMmPerPt: page.scaleMmPerPt,
    background: { mediaId: null, ...page.background },
    layerIds: [...layers].sort((a, b) => rank(a) - rank(b)).map(layer => layer.id),
    layers,
  }
}
