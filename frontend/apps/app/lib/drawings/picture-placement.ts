import { type Box, centreOf } from "@sitenote/notebook/geometry/box"
import {
  type Matrix,
  multiply,
  rotation,
  scaling,
  translation,
} from "@sitenote/notebook/geometry/matrix"
import type { Page, Size } from "@sitenote/notebook/model/page"

export const WHOLE_PICTURE: Box = { minX: 0, minY: 0, maxX: 1, maxY: 1 }

const SHARE_OF_VIEW = 0.6
/** Pictures placed together fan out by this share of the view, and start over after five. */
const FAN_STEP = 0.04

/** Puts a picture upright in the middle of what shows of the page, with room around it. */
export function placementInView(
  picture: Size,
  page: Size & Pick<Page, "rotation">,
  view: Box,
  index: number
): Matrix {
  const shown = {
    minX: Math.max(0, view.minX),
    minY: Math.max(0, view.minY),
    maxX: Math.min(page.widthPt, view.maxX),
    maxY: Math.min(page.heightPt, view.maxY),
  }
  const sides = [shown.maxX - shown.minX, shown.maxY - shown.minY] as const
  const [width, height] = page.rotation % 180 === 0 ? sides : [sides[1], sides[0]]
  const scale = SHARE_OF_VIEW * Math.min(width / picture.widthPt, height / picture.heightPt)
  const fan = (index % 5) * FAN_STEP * Math.min(width, height)
  const centre = centreOf(shown)
  return [
    translation(centre.x + fan, centre.y + fan),
    rotation((-page.rotation * Math.PI) / 180),
    scaling(scale),
    translation(-picture.widthPt / 2, -picture.heightPt / 2),
  ].reduce(multiply)
}
