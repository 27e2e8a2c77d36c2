import { isByAuthor } from "@sitenote/notebook/draw/draw-page"
import type { Drawable } from "@sitenote/notebook/draw/drawable"
import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { Item } from "@sitenote/notebook/items/item"
import { type Band, bandsOf } from "@sitenote/notebook/scene/bands"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"

import type { Preview } from "./preview"

/** How a page is to be drawn, apart from its items. */
export interface Appearance {
  look: PageLook
  paper: readonly Drawable[]
}

const BARE: Appearance = { look: { layers: [], authorId: null, background: false }, paper: [] }

const sameStack = (a: Band, b: Band): boolean =>
  a.ground.length === b.ground.length &&
  JSON.stringify([a.pictures, a.slices]) === JSON.stringify([b.pictures, b.slices])

/** A page's bands, each of which keeps its identity until it really changes. */
export class PageBands {
  bands: readonly Band[] = []
  private appearance = BARE

  constructor(
    readonly scene: PageScene,
    private readonly preview?: Preview
  ) {}

  readonly present = (item: Item): Item | null => {
    if (!isByAuthor(item, this.appearance.look)) return null
    return this.preview ? this.preview.apply(item) : item
  }

  /** True if `present` now picks other items, so that tiles must be drawn again. */
  setAppearance(appearance: Appearance): boolean {
    const before = this.appearance
    this.appearance = appearance
    this.restack(appearance.paper !== before.paper)
    return appearance.look.authorId !== before.look.authorId
  }

  /** Call when items change. Only pictures can alter the bands. */
  refresh(): void {
    const hadPictures = this.bands.length > 1 || this.bands.some(band => band.pictures.length > 0)
    if (hadPictures || this.scene.hasPictures) this.restack(false)
  }

  private restack(paperChanged: boolean): void {
    const { look, paper } = this.appearance
    const before = paperChanged ? [] : this.bands
    const bands = bandsOf(this.scene, look, paper, item => this.present(item) !== null).map(
      (band, i) => (before[i] && sameStack(before[i], band) ? before[i] : band)
    )
    if (bands.length !== before.length || bands.some((band, i) => band !== before[i])) {
      this.bands = bands
    }
  }
}
