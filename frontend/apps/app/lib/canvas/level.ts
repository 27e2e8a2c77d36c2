import { shownSize } from "@sitenote/notebook/model/page"
import { createLens } from "@sitenote/notebook/scene/lens"
import type { TileSource } from "@sitenote/notebook/scene/run"
import { Tile } from "@sitenote/notebook/scene/tile"

import { type ViewedPage, viewMatrix, type Viewport } from "./viewport"

/** A whole number of device pixels at the usual screen densities and browser zooms. */
export const TILE_DP = 240

/** A tile's place on its level, in dp. Those on the page's far edges are smaller. */
export interface Cell {
  key: string
  left: number
  top: number
  width: number
  height: number
}

export interface PlacedTile extends Cell {
  tile: Tile
}

let levelCount = 0

/** The page cut into screen-sized tiles at one exact scale. */
export class Level {
  readonly id = levelCount++
  readonly page: ViewedPage
  readonly scale: number
  readonly pixelRatio: number
  /** Replaced, never changed. */
  tiles: readonly PlacedTile[] = []
  private unfinished: PlacedTile | undefined

  constructor(
    private readonly viewport: Viewport,
    private readonly source: Omit<TileSource, "lens">
  ) {
    this.page = viewport.page
    this.scale = viewport.view.scale
    this.pixelRatio = viewport.pixelRatio
  }

  /** How much larger than its own size the level is being shown. */
  get stretch(): number {
    return this.viewport.view.scale / this.scale
  }

  get isSharp(): boolean {
    return this.stretch === 1 && this.pixelRatio === this.viewport.pixelRatio
  }

  get coversPage(): boolean {
    const { widthPt, heightPt } = shownSize(this.page)
    const count = (points: number): number => Math.ceil((points * this.scale) / TILE_DP)
    return this.tiles.length === count(widthPt) * count(heightPt)
  }

  /** The cells within `margin` dp of the screen that have no tile yet. */
  missing(margin: number): Cell[] {
    const held = new Set(this.tiles.map(tile => tile.key))
    return this.cellsNear(margin).filter(cell => !held.has(cell.key))
  }

  /** The cell's tile, which stays out of `tiles` until `finish`. Another one begun is given up. */
  begin(cell: Cell): Tile {
    if (this.unfinished?.key === cell.key) return this.unfinished.tile
    const toTile = viewMatrix(this.page, { scale: this.scale, x: -cell.left, y: -cell.top })
    const tile = new Tile({ ...this.source, lens: createLens(toTile, cell, this.pixelRatio) })
    this.unfinished = { ...cell, tile }
    return tile
  }

  finish(): void {
    if (this.unfinished) this.tiles = [...this.tiles, this.unfinished]
    this.unfinished = undefined
  }

  eachTile(visit: (tile: Tile) => void): void {
    for (const { tile } of this.tiles) visit(tile)
    if (this.unfinished) visit(this.unfinished.tile)
  }

  dropBeyond(margin: number): void {
    const near = new Set(this.cellsNear(margin).map(cell => cell.key))
    const kept = this.tiles.filter(tile => near.has(tile.key))
    if (kept.length < this.tiles.length) this.tiles = kept
  }

  private cellsNear(margin: number): Cell[] {
    const { view, size } = this.viewport
    const { widthPt, heightPt } = shownSize(this.page)
    const spans = (offset: number, screen: number, points: number): [number, number][] => {
      const extent = points * this.scale
      const from = Math.max(0, (-offset - margin) / this.stretch)
      const to = Math.min(extent, (screen - offset + margin) / this.stretch)
      const found: [start: number, length: number][] = []
      for (let start = Math.floor(from / TILE_DP) * TILE_DP; start < to; start += TILE_DP) {
        found.push([start, Math.min(TILE_DP, Math.ceil(extent - start))])
      }
      return found
    }
    const columns = spans(view.x, size.width, widthPt)
    return spans(view.y, size.height, heightPt).flatMap(([top, height]) =>
      columns.map(([left, width]) => ({ key: `${left},${top}`, left, top, width, height }))
    )
  }
}
