import type { Item } from "../items/item"

/**
 * A stretch of one layer's stacking order, drawn as pictures, then highlighter, then the rest. So
 * highlighter lies under its layer's ink, yet over the photo that it marks.
 */
export interface Stratum<Picture> {
  fromZ: number
  /** Not included. */
  toZ: number
  pictures: Picture[]
}

export const isHighlighter = (item: Item): boolean =>
  item.kind === "stroke" && item.pen === "highlighter"

/** A layer is one stratum, until a picture is laid over something already written in it. */
export function strataOf<Picture extends { item: Item }>(
  pictures: readonly Picture[],
  coversWriting: (picture: Picture, fromZ: number) => boolean
): Stratum<Picture>[] {
  const strata: Stratum<Picture>[] = [{ fromZ: -Infinity, toZ: Infinity, pictures: [] }]
  for (const picture of [...pictures].sort((a, b) => a.item.z - b.item.z)) {
    const top = strata[strata.length - 1]!
    if (coversWriting(picture, top.fromZ)) {
      top.toZ = picture.item.z
      strata.push({ fromZ: picture.item.z, toZ: Infinity, pictures: [picture] })
    } else top.pictures.push(picture)
  }
  return strata
}
