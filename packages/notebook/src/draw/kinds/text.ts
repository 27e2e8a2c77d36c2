import type { ItemOf } from "../../items/item"
import type { TextDrawable } from "../drawable"
import { BASELINE, layoutText, LINE_HEIGHT } from "../text-layout"

export function drawText(item: ItemOf<"text">): TextDrawable[] {
  const { fontSize, color, transform } = item
  return layoutText(item).lines.flatMap((text, row): TextDrawable[] => {
    const y = (row * LINE_HEIGHT + BASELINE) * fontSize
    return text.trim() === "" ? [] : [{ type: "text", text, x: 0, y, fontSize, color, transform }]
  })
}
