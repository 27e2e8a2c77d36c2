import { addItem } from "@sitenote/notebook/edit/items"
import { addLayer, updateLayer } from "@sitenote/notebook/edit/layers"
import { addPages } from "@sitenote/notebook/edit/pages"
import { IDENTITY } from "@sitenote/notebook/geometry/matrix"
import { figuresOf } from "@sitenote/notebook/hit/figures"
import { SHEET_SIZES } from "@sitenote/notebook/model/page"
import { syncAll } from "@sitenote/notebook/testing/site"
import { describe, expect, it, vi } from "vitest"

import { eraser } from "./eraser"
import { penTools } from "./pen"
import { Desk, line, picture } from "./testing/desk"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))

/** Two samples, far either side of the ink. */
const slashAt = (x: number) => line([x, 20], [x, 600], 1)

/** The x ranges of what is left of the first stroke. */
const piecesOf = ({ stage, strokes }: Desk): number[][] =>
  figuresOf(stage.scene!, strokes[0]!).map(({ points }) =>
    [points[0]!, points[points.length - 1]!].map(({ x }) => Math.round(x))
  )

describe("@ink the eraser", () => {
  it("takes every stroke that it crosses between two samples, as one step", () => {
    const desk = new Desk()
    for (const y of [100, 200, 300]) desk.ink(line([100, y], [300, y]))
    desk.ink([[205, 400]])
    const apart = desk.ink(line([230, 500], [300, 500]))
    desk.stage.choose(eraser)
    desk.hand.write(slashAt(200))
    expect(desk.device.ids()).toEqual([apart])
    desk.stage.undo()
    expect(desk.strokes).toHaveLength(5)
  })

  it("cuts out just what it covers, also of a stroke of two points, and less when zoomed in", () => {
    const desk = new Desk({ eraserMode: "partial" })
    const id = desk.ink(line([100, 100], [300, 100], 1))
    desk.stage.choose(eraser)
    desk.hand.write(slashAt(200))
    desk.viewport.zoomAbout({ x: 250, y: 100 }, 4)
    desk.hand.write(slashAt(250))
    expect(desk.device.ids()).toEqual([id])
    expect(piecesOf(desk)).toEqual([
      [100, 187],
      [213, 246],
      [254, 300],
    ])
  })

  it("passes through a gap that was erased before", () => {
    const desk = new Desk({ eraserMode: "partial", eraserRadius: 28 })
    desk.ink(line([100, 100], [300, 100]))
    desk.stage.choose(eraser)
    desk.hand.write(slashAt(200))
    desk.stage.settings.setState({ eraserMode: "whole", eraserRadius: 5 })
    desk.hand.write(slashAt(200))
    expect(piecesOf(desk)).toHaveLength(2)
  })

  it("never touches pictures, text, or locked, hidden or out-of-reach layers", () => {
    const desk = new Desk()
    const { editor, stage } = desk
    const inkOnNewLayer = () => {
      const added = addLayer(editor.replica, stage.pageId, {})
      editor.commit([added])
      editor.activate(added.layerId)
      desk.ink(line([100, 100], [300, 100]))
      return editor.replica.outline.layers.get(added.layerId)!
    }
    editor.commit([updateLayer(inkOnNewLayer(), { locked: true })])
    editor.commit([updateLayer(inkOnNewLayer(), { visible: false })])
    editor.myView.setState({ hiddenLayers: { [inkOnNewLayer().id]: true } })
    const other = inkOnNewLayer()
    const active = inkOnNewLayer()
    const text = { text: "配筋", color: "#000000", fontSize: 200, maxWidth: 500 }
    editor.commit([
      addItem(editor.writeTarget()!, picture(400, 400), IDENTITY),
      addItem(editor.writeTarget()!, { kind: "text", source: "typed", ...text }, IDENTITY),
    ])

    stage.choose(eraser)
    editor.store.setState({ reach: "active" })
    desk.hand.write(slashAt(200))
    expect(desk.device.items(active).map(item => item.kind)).toEqual(["picture", "text"])
    expect(desk.strokes).toHaveLength(4)
    editor.store.setState({ reach: "all" })
    desk.hand.write(slashAt(200))
    expect(desk.device.items(other)).toEqual([])
    expect(desk.items).toHaveLength(5)
  })

  it("spares ink that my author filter hides", () => {
    const me = new Desk()
    const colleague = me.colleague()
    me.ink(line([100, 100], [300, 100]))
    const theirs = colleague.ink(line([100, 200], [300, 200]))
    syncAll(me.device, colleague.device)
    me.editor.myView.setState({ authorId: me.device.writer.id })
    me.stage.choose(eraser)
    me.hand.write(slashAt(200))
    expect(me.device.ids()).toEqual([theirs])
  })

  it.each<[string, (desk: Desk) => void, number]>([
    ["a second finger", ({ hand }) => hand.down(3, "touch", [400, 400]), 1],
    ["the system", ({ hand }) => hand.arbiter.cancel(2), 1],
    ["Escape", ({ stage }) => stage.stop("cancel"), 1],
    ["a page turn", ({ editor, device }) => editor.goToPage(device.pages[1]!.id), 0],
    ["leaving the note", desk => desk.leave(), 0],
  ])("clears its preview when ended by %s", (_, interrupt, left) => {
    const desk = new Desk()
    desk.editor.commit(addPages(desk.editor.replica.outline, [SHEET_SIZES.A4]))
    desk.ink(line([100, 100], [300, 100]))
    const stroke = desk.strokes[0]!
    desk.stage.choose(eraser)
    desk.hand.down(2, "touch", [200, 20])
    desk.hand.move(2, [[200, 300]])
    expect(desk.stage.preview.apply(stroke)).toBeNull()
    interrupt(desk)
    desk.hand.up(2)
    expect(desk.stage.preview.apply(stroke)).toBe(stroke)
    expect(desk.stage.guides.getState().eraser).toBeNull()
    expect(desk.strokes).toHaveLength(left)
  })

  it("returns to the last pen if asked to, once it has erased something", () => {
    const desk = new Desk({ eraserReturns: true })
    desk.ink(line([100, 100], [300, 100]))
    desk.stage.choose(penTools.highlighter)
    desk.stage.choose(eraser)
    desk.hand.write(slashAt(500))
    expect(desk.stage.state.getState().tool).toBe(eraser)
    desk.hand.write(slashAt(200))
    expect(desk.stage.state.getState().tool).toBe(penTools.highlighter)
  })

  it("undoes my cut and leaves the one that a colleague made at the same time", () => {
    const me = new Desk({ eraserMode: "partial" })
    me.ink(line([100, 100], [300, 100]))
    const colleague = me.colleague({ eraserMode: "partial" })
    me.hand.write(slashAt(150), { demands: "erase" })
    colleague.hand.write(slashAt(250), { demands: "erase" })
    syncAll(me.device, colleague.device)
    expect(piecesOf(me)).toHaveLength(3)
    me.stage.undo()
    syncAll(me.device, colleague.device)
    expect(piecesOf(colleague)).toEqual([
      [100, 237],
      [263, 300],
    ])
  })
})
