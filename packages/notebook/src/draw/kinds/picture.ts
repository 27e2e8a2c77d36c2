import type { ItemOf } from "../../items/item"
import type { PictureDrawable } from "../drawable"

export function drawPicture(item: ItemOf<"picture">): PictureDrawable[] {
  const { mediaId, widthPt, heightPt, crop, transform } = item
  return [{ type: "picture", mediaId, widthPt, heightPt, crop, transform }]
}
