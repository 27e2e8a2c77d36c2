import type { Drawable, PictureDrawable } from "../draw/drawable"
import type { LayerLook, PageLook } from "../draw/page-look"
import { restyle } from "../draw/restyle"
import type { Item } from "../items/item"
import type { Entry, PageScene } from "./page-scene"

/** One stratum of one layer. */
export interface Slice {
  layer: LayerLook
  fromZ: number
  toZ: number
}

/**
 * Pictures are views of their own, so a page on screen is a stack of bands: pictures, then tiles.
 * Each band costs a set of bitmaps, so another begins only where a picture covers writing.
 */
export interface Band {
  pictures: { key: string; drawable: PictureDrawable }[]
  /** Under the slices: the paper's ruling, in the first band. */
  ground: readonly Drawable[]
  slices: Slice[]
}

export function bandsOf(
  scene: PageScene,
  look: PageLook,
  paper: readonly Drawable[],
  isShown: (item: Item) => boolean
): Band[] {
  const bands: Band[] = [{ pictures: [], ground: paper, slices: [] }]
  const covers = (picture: Entry, { ground, slices }: Band): boolean =>
    ground.length > 0 ||
    (slices.length > 0 && scene.isWrittenUnder(picture, item => slices.some(s => holds(s, item))))

  for (const layer of look.layers) {
    for (const { fromZ, toZ, pictures } of scene.strataOf(layer.id)) {
      if (pictures.some(picture => covers(picture, bands[bands.length - 1]!))) {
        bands.push({ pictures: [], ground: [], slices: [] })
      }
      const band = bands[bands.length - 1]!
      band.slices.push({ layer, fromZ, toZ })
      for (const { item } of pictures.filter(picture => isShown(picture.item))) {
        scene.picturesOf(item).forEach((drawable, i) => {
          band.pictures.push({ key: `${item.id}/${i}`, drawable: restyle(drawable, layer) })
        })
      }
    }
  }
  return bands
}

export const holds = ({ layer, fromZ, toZ }: Slice, item: Item): boolean =>
  item.layerId === layer.id && item.z >= fromZ && item.z < toZ
