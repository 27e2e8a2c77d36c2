import type { Item } from "@sitenote/notebook/items/item"
import { PageScene } from "@sitenote/notebook/scene/page-scene"
import { createContent } from "@sitenote/notebook/state/content"
import {
  blankPage,
  lookAt,
  pictureAt,
  pointsAt,
  strokeOf,
} from "@sitenote/notebook/testing/drawing"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { createPreview } from "./preview"
import { TileStack } from "./tile-stack"
import { createViewport } from "./viewport"

const SCREEN = { width: 400, height: 800 }
const MIDDLE = { x: 200, y: 400 }

function canvasOf(...items: Item[]) {
  const viewport = createViewport()
  viewport.setPage(blankPage)
  viewport.setSize(SCREEN.width, SCREEN.height, 2)
  const preview = createPreview()
  const stack = new TileStack(new PageScene(blankPage, createContent(items)), viewport, preview)
  stack.setAppearance({ look: lookAt("base"), paper: [] })
  stack.start()
  const state = () => stack.state.getState()
  const shown = () => state().levels.find(level => !level.staged)!
  const pieces = () =>
    shown()
      .tiles.flatMap(({ tile }) => state().bands.flatMap(band => tile.marksOf(band)))
      .flatMap(mark => mark.drawables)
      .flatMap(drawable => (drawable.type === "path" ? drawable.d.match(/M/g) : [])).length

  /** Whether the shown level has a tile under each corner of the screen. */
  function coversScreen() {
    const { x, y, scale } = viewport.view
    const stretch = scale / shown().scale
    return [0, 1, 2, 3].every(corner => {
      const atX = ((corner % 2) * (SCREEN.width - 1) - x) / stretch
      const atY = ((corner >> 1) * (SCREEN.height - 1) - y) / stretch
      return shown().tiles.some(
        t => atX >= t.left && atX < t.left + t.width && atY >= t.top && atY < t.top + t.height
      )
    })
  }
  return { viewport, preview, stack, state, shown, pieces, coversScreen }
}

beforeEach(() => {
  vi.useFakeTimers()
  vi.stubGlobal("requestAnimationFrame", (callback: () => void) => setTimeout(callback, 16))
})
afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

const bar = () => strokeOf(pointsAt([20, 20], [60, 20], [100, 20]))

describe("@ink a canvas's tiles", () => {
  it("stay as they are during a pinch, then give way to sharp ones all at once", () => {
    const { viewport, stack, shown, coversScreen } = canvasOf(bar())
    const first = shown()
    viewport.zoomAbout(MIDDLE, 3)
    vi.advanceTimersByTime(100)
    expect(shown()).toBe(first)

    stack.state.subscribe(({ levels }) => {
      expect(levels.filter(level => !level.staged)).toHaveLength(1)
      expect(coversScreen()).toBe(true)
    })
    vi.runAllTimers()
    expect(stack.state.getState().levels).toMatchObject([{ scale: viewport.view.scale }])
  })

  it("stay few at 32×, however far I pan or zoom back out", () => {
    const { viewport, stack, coversScreen } = canvasOf(bar())
    let most = 0
    stack.state.subscribe(({ levels }) => {
      most = Math.max(most, ...levels.map(level => level.tiles.length))
    })
    const glide = (frames: number, move: () => void) => {
      for (let frame = 0; frame < frames; frame++) {
        move()
        vi.advanceTimersByTime(16)
      }
    }
    viewport.zoomAbout(MIDDLE, 100)
    vi.runAllTimers()
    glide(200, () => {
      expect(coversScreen()).toBe(true)
      viewport.panBy(-20, -15)
    })
    glide(60, () => viewport.zoomAbout(MIDDLE, 0.9))
    vi.runAllTimers()
    expect(most).toBeLessThanOrEqual(64)
  })

  it("show a gesture's cuts and hidden items, and all comes back when it is cancelled", () => {
    const [cut, dragged, picture] = [bar(), bar(), pictureAt(300, 300)]
    const { preview, pieces, state } = canvasOf(cut, dragged, picture)
    const counts = () => [pieces(), state().bands[0]!.pictures.length]
    expect(counts()).toEqual([2, 1])
    preview.setCuts([{ item: cut, range: [0.5, 1.5] }])
    expect(counts()).toEqual([3, 1])
    preview.lift([dragged, picture])
    expect(counts()).toEqual([2, 0])
    preview.clear()
    expect(counts()).toEqual([2, 1])
  })

  it("@layers follow the author filter", () => {
    const { stack, pieces } = canvasOf(bar(), { ...bar(), authorId: "them" })
    expect(pieces()).toBe(2)
    stack.setAppearance({ look: { ...lookAt("base"), authorId: "them" }, paper: [] })
    expect(pieces()).toBe(1)
  })
})
