import { z } from "zod"
import { idSchema } from "../model/values"

/** A whole note, or some pages of one. Pages come out in the note's order. */
export const exportRequestSchema = z.object({
  noteId: idSchema.optional(),
  pageId: idSchema.optional(),
  pageIds: z.array(idSchema).min(1).optional(),
  /** Exactly these layers. When absent, the shared layers that are visible to everyone. */
  layerIds: z.array(idSchema).optional(),
  /** Only what this person wrote. */
  authorId: idSchema.optional(),
  /** False leaves out the drawing, photo or ruling under the ink. */
  background: z.boolean().optional(),
})
export type ExportRequest = z.infer<typeof exportRequestSchema>
