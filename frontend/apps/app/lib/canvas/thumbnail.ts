import type { Band } from "@sitenote/notebook/scene/bands"
import type { Lens } from "@sitenote/notebook/scene/lens"
import type { EntryChange, PageScene } from "@sitenote/notebook/scene/page-scene"
import { Tile } from "@sitenote/notebook/scene/tile"
import { createStore } from "zustand/vanilla"

import { type Appearance, PageBands } from "./page-bands"

const FIRST_DRAW_MS = 150
const CATCH_UP_MS = 1000

/** A whole page in one tile. It lags behind the page, so that it never slows the pen. */
export class Thumbnail {
  readonly bands = createStore<readonly Band[]>(() => [])
  readonly tile: Tile
  private readonly source: PageBands
  private isDrawn = false

  constructor(
    private readonly scene: PageScene,
    lens: Lens
  ) {
    this.source = new PageBands(scene)
    this.tile = new Tile({ scene, lens, present: this.source.present })
  }

  setAppearance(appearance: Appearance): void {
    if (this.source.setAppearance(appearance)) this.tile.redrawAll()
    if (this.isDrawn) this.bands.setState(this.source.bands, true)
  }

  /** Gives the function that stops it. */
  start(): () => void {
    const waiting: (readonly EntryChange[])[] = []
    const catchUp = (): void => {
      timer = undefined
      this.isDrawn = true
      this.source.refresh()
      for (const changes of waiting.splice(0)) this.tile.apply(changes)
      this.bands.setState(this.source.bands, true)
    }
    let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(catchUp, FIRST_DRAW_MS)
    const unsubscribe = this.scene.subscribe(changes => {
      waiting.push(changes)
      timer ??= setTimeout(catchUp, CATCH_UP_MS)
    })
    this.tile.redrawAll()
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }
}
