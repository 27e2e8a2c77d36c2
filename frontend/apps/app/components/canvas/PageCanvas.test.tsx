import type { Peer, WetStroke } from "@sitenote/client/notes/open-note"
import type { Item } from "@sitenote/notebook/items/item"
import { PageScene } from "@sitenote/notebook/scene/page-scene"
import { createContent } from "@sitenote/notebook/state/content"
import {
  blankPage,
  lookAt,
  pictureAt,
  pointsAt,
  strokeOf,
  textOf,
} from "@sitenote/notebook/testing/drawing"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { View } from "react-native"
import Svg, { Path, Text } from "react-native-svg"
import { createStore } from "zustand/vanilla"

import { TILE_DP } from "@/lib/canvas/level"
import { createViewport } from "@/lib/canvas/viewport"
import { createWetInk } from "@/lib/canvas/wet-ink"
import { renderInApp } from "@/testing/render"

import { PageCanvas } from "./PageCanvas"
import { PageThumbnail } from "./PageThumbnail"

const points = pointsAt([20, 20], [60, 30], [100, 20])
const look = lookAt("base")
const wet: WetStroke = {
  id: "wet",
  pageId: blankPage.id,
  layerId: "base",
  pen: "fixed",
  color: "#ff0000",
  width: 2,
  points,
}

const Picture = () => <View testID="picture" />
const inkColors = () => screen.UNSAFE_queryAllByType(Path).map(path => path.props.stroke)

function showCanvas(...items: Item[]) {
  const scene = new PageScene(blankPage, createContent(items))
  const note = {
    peers: createStore<readonly Peer[]>(() => [{ connectionId: "c", displayName: "佐藤" } as Peer]),
    wetStrokes: createStore<ReadonlyMap<string, WetStroke>>(() => new Map()),
  }
  const props = { scene, note, viewport: createViewport(), wetInk: createWetInk() }
  renderInApp(<PageCanvas page={blankPage} look={look} Picture={Picture} {...props} />)
  const layout = { width: 390, height: 700 }
  fireEvent(screen.getByTestId("page-canvas"), "layout", { nativeEvent: { layout } })
  const land = () => {
    scene.content.items.set(
      wet.id,
      strokeOf(points, { id: wet.id, pen: "fixed", color: wet.color })
    )
    scene.update([wet.id])
  }
  return { ...props, land }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe("@ink the canvas", () => {
  it("mounts bitmaps only where there is ink, and none larger than a tile at 32×", async () => {
    const { viewport } = showCanvas(strokeOf(points), textOf("配筋 OK"))
    expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1)
    expect(screen.UNSAFE_getByType(Text).props.children).toBe("配筋\u00a0OK")

    act(() => viewport.show({ minX: 59, minY: 29, maxX: 61, maxY: 31 }))
    await waitFor(() => expect(screen.UNSAFE_queryByType(Text)).toBeNull())
    expect(viewport.view.scale).toBe(32)
    for (const { props } of screen.UNSAFE_getAllByType(Svg)) {
      expect(Math.max(props.width, props.height)).toBeLessThanOrEqual(TILE_DP)
    }
  })

  it("shows my stroke exactly once before and after it is committed", () => {
    const { wetInk, land } = showCanvas()
    act(() => wetInk.show(wet))
    expect(inkColors()).toEqual([wet.color])
    act(land)
    expect(inkColors()).toEqual([wet.color])
    expect(screen.queryByTestId("wet-ink")).toBeNull()
  })

  it("extends my stroke in place, until it outgrows its bitmap", () => {
    const { wetInk } = showCanvas()
    const reach = (x: number) =>
      act(() => wetInk.show({ ...wet, points: [...points, [x, 20, 0.5, 99]] }))
    act(() => wetInk.show(wet))
    const { width } = screen.UNSAFE_getByType(Svg).props
    const changed = jest.spyOn(screen.UNSAFE_getByType(Path).instance, "setNativeProps")
    reach(110)
    expect(changed).toHaveBeenCalledWith({ d: expect.stringMatching(/^M/) })
    expect(screen.UNSAFE_getByType(Svg).props.width).toBe(width)
    reach(400)
    expect(screen.UNSAFE_getByType(Svg).props.width).toBeGreaterThan(width)
  })

  it("names a colleague while they write", () => {
    const { note, land } = showCanvas()
    act(() => note.wetStrokes.setState(new Map([["c", wet]]), true))
    expect(screen.getByText("佐藤")).toBeTruthy()
    act(land)
    expect(screen.queryByText("佐藤")).toBeNull()
    expect(inkColors()).toEqual([wet.color])
  })

  it("stacks a picture between the ink below and above it", () => {
    showCanvas(strokeOf(points), pictureAt(0, 0), strokeOf(points))
    const order = screen.getAllByTestId(/^(ink|picture)$/).map(view => view.props.testID)
    expect(order).toEqual(["ink", "picture", "ink"])
  })
})

it("@ink a thumbnail catches up with its layer", () => {
  const scene = new PageScene(blankPage, createContent([strokeOf(points, { layerId: "other" })]))
  renderInApp(<PageThumbnail page={blankPage} scene={scene} look={look} width={60} height={80} />)
  act(() => jest.runOnlyPendingTimers())
  expect(inkColors()).toEqual([])

  const stroke = strokeOf(points, { color: "#0000ff" })
  scene.content.items.set(stroke.id, stroke)
  scene.update([stroke.id])
  act(() => jest.runOnlyPendingTimers())
  expect(inkColors()).toEqual(["#0000ff"])
})
