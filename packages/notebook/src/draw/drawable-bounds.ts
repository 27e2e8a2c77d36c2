import { type Box, boxAround, grow, transformBox } from "../geometry/box"
import type { Vec } from "../geometry/matrix"
import type { Drawable, PictureDrawable } from "./drawable"
import { BASELINE, LINE_HEIGHT, textWidth } from "./text-layout"

export function drawableBounds(drawable: Drawable): Box {
  const box = ownBounds(drawable)
  return drawable.transform ? transformBox(drawable.transform, box) : box
}

/** The part of a picture that shows, in the picture's own points. */
export const cropBox = ({ crop, widthPt, heightPt }: PictureDrawable): Box => ({
  minX: crop.minX * widthPt,
  minY: crop.minY * heightPt,
  maxX: crop.maxX * widthPt,
  maxY: crop.maxY * heightPt,
})

function ownBounds(drawable: Drawable): Box {
  switch (drawable.type) {
    case "path":
      return grow(boxAround(controlPoints(drawable.d)), (drawable.strokeWidth ?? 0) / 2)
    case "picture":
      return cropBox(drawable)
    case "text": {
      const { x, y, text, fontSize } = drawable
      const minY = y - BASELINE * fontSize
      const maxX = x + textWidth(text, fontSize)
      return { minX: x, minY, maxX, maxY: minY + LINE_HEIGHT * fontSize }
    }
  }
}

/** M, L, Q and C take only absolute pairs, and a curve stays within its control points. */
function controlPoints(d: string): Vec[] {
  const numbers = (d.match(/-?\d*\.?\d+(e[-+]?\d+)?/g) ?? []).map(Number)
  return Array.from({ length: numbers.length >> 1 }, (_, i) => ({
    x: numbers[2 * i]!,
    y: numbers[2 * i + 1]!,
  }))
}
