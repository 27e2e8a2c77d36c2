import { z } from "zod"
import { idSchema, lengthSchema } from "../model/values"

const fraction = z.number().min(0).max(1)

/** The whole upright picture covers (0, 0) to (widthPt, heightPt); `crop` is the part that shows. */
export const pictureSchema = z.object({
  kind: z.literal("picture"),
  mediaId: idSchema,
  widthPt: lengthSchema,
  heightPt: lengthSchema,
  crop: z
    .object({ minX: fraction, minY: fraction, maxX: fraction, maxY: fraction })
    .refine(crop => crop.minX < crop.maxX && crop.minY < crop.maxY, "The crop is empty"),
})
