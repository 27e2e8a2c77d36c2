import { addItem, eraseItems, transformItems } from "@sitenote/notebook/edit/items"
import { addLayer, updateLayer } from "@sitenote/notebook/edit/layers"
import { updatePage } from "@sitenote/notebook/edit/pages"
import { cornersOf } from "@sitenote/notebook/geometry/box"
import { translation, type Vec } from "@sitenote/notebook/geometry/matrix"
import { newId } from "@sitenote/notebook/model/values"
import { Device, Site, syncAll } from "@sitenote/notebook/testing/site"
import { afterEach, describe, expect, it, vi } from "vitest"

import { allowCopyAndPaste, clipboard, copySelected, cutSelected, paste } from "./clipboard"
import { frameOf } from "./handles"
import { lasso } from "./lasso"
import { penTools } from "./pen"
import { duplicateSelected, moveSelectedToLayer, recolourSelected } from "./selection-edits"
import { commandFor } from "./shortcuts"
import { around, Desk, line, picture, pointsOf, type Spot } from "./testing/desk"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))
afterEach(() => clipboard.setState({ allowed: true, clip: null }))

const spot = ({ x, y }: Vec): Spot => [Math.round(x), Math.round(y)]
const endsOf = (desk: Desk, index = 0): Spot[] => {
  const points = pointsOf(desk.strokes[index]!)
  return [points[0]!, points[points.length - 1]!].map(point => spot(desk.viewport.toScreen(point)))
}
const selected = ({ stage }: Desk) => stage.selection.current!
const frame = (desk: Desk) => frameOf(desk.viewport.matrix, selected(desk).box)

/** A diagonal from (100, 100) to (200, 200), circled. */
function withSelection(desk = new Desk()): Desk {
  desk.ink(line([100, 100], [200, 200]))
  desk.stage.choose(lasso)
  desk.hand.write(around([80, 80], [220, 220]))
  return desk
}

function press(desk: Desk, key: string, ctrlKey = false): void {
  commandFor(desk.stage, { key, ctrlKey, metaKey: false, shiftKey: false, altKey: false }, [])?.()
}

describe("@ink selecting", () => {
  it("takes what the loop mostly holds, and what a tap lands on", () => {
    const desk = new Desk()
    const clipped = desk.ink(line([100, 100], [230, 100]))
    const passing = desk.ink(line([180, 150], [500, 150]))
    desk.stage.choose(lasso)
    desk.hand.write(around([80, 80], [220, 220]))
    expect(desk.selectedIds).toEqual([clipped])
    desk.hand.swipe([[450, 158]])
    expect(desk.selectedIds).toEqual([passing])
    desk.hand.write([[300, 600]])
    expect(desk.selectedIds).toEqual([])
  })

  it("only tells who wrote ink on a locked layer", () => {
    const desk = new Desk()
    const id = desk.ink(line([100, 100], [200, 100]))
    desk.editor.commit([updateLayer(desk.editor.layers()[0]!, { locked: true })])
    desk.stage.choose(lasso)
    desk.hand.write([[150, 100]])
    expect(desk.stage.selection.state.getState()).toMatchObject({
      selected: null,
      tapped: { item: { id } },
    })
  })

  it("lets a picture carry the ink written on it, but not what lies under or beside it", () => {
    const desk = new Desk()
    desk.ink(line([120, 120], [180, 120]))
    const added = addItem(desk.editor.writeTarget()!, picture(200, 200), translation(100, 100))
    desk.editor.commit([added])
    const on = desk.ink(line([150, 200], [250, 200]))
    desk.ink(line([280, 250], [500, 250]))
    desk.stage.choose(lasso)
    desk.hand.write([[200, 203]])
    expect(desk.selectedIds).toEqual([on])
    desk.hand.write([[150, 120]])
    expect(desk.selectedIds).toEqual([added.id, on])
    desk.hand.write(line([150, 150], [150, 450]))
    expect([0, 1, 2].map(index => endsOf(desk, index)[0]![1])).toEqual([120, 500, 250])
  })

  it("follows a colleague's move, and drops what they erase or lock", () => {
    const me = new Desk()
    me.ink(line([100, 200], [200, 100]))
    withSelection(me)
    const { editor, device, stage } = me.colleague()
    const act = (...events: Parameters<Device["commit"]>) =>
      syncAll(device.commit(...events), me.device)
    act(transformItems(stage.pageId, device.items(), translation(100, 0)))
    expect(selected(me).box.minX).toBeGreaterThan(190)
    act(eraseItems(stage.pageId, device.items().slice(0, 1)))
    expect(me.selectedIds).toEqual(device.ids())
    act(updateLayer(editor.layers()[0]!, { locked: true }))
    expect(me.stage.selection.current).toBeNull()
  })
})

describe("@ink changing a selection", () => {
  it("moves it with a finger that does not draw, as one step, and never off the paper", () => {
    const desk = withSelection()
    desk.hand.swipe(line([150, 150], [250, 190]))
    expect(endsOf(desk)[0]).toEqual([200, 140])
    desk.hand.swipe(line([250, 190], [-900, 190]))
    expect(endsOf(desk)[1]).toEqual([50, 240])
    desk.stage.undo()
    expect(endsOf(desk)[0]).toEqual([200, 140])
    expect(desk.stage.preview.lifted).toEqual([])
  })

  it("resizes it about the opposite corner, and does not flip it", () => {
    const desk = withSelection()
    const { minX } = selected(desk).box
    const corner = cornersOf(frame(desk).box)[2]!
    const doubled = 2 * corner.x - minX
    desk.hand.write(line(spot(corner), [doubled, doubled]))
    expect(selected(desk).box.minX).toBeCloseTo(minX)
    expect(endsOf(desk)[1]![0] - endsOf(desk)[0]![0]).toBeCloseTo(200, -0.5)
    desk.hand.write(line(spot(cornersOf(frame(desk).box)[2]!), [0, 0]))
    expect(desk.strokes[0]!.transform[0]).toBeGreaterThan(0)
  })

  it("turns it about its middle, pausing at a right angle", () => {
    const desk = withSelection()
    desk.hand.write(line(spot(frame(desk).turnHandle), [30, 153]))
    expect(endsOf(desk)).toEqual([
      [200, 100],
      [100, 200],
    ])
  })

  it("recolours ink but not the highlights with it, duplicates, nudges and deletes", () => {
    const desk = new Desk()
    desk.stage.choose(penTools.highlighter)
    desk.hand.write(line([100, 150], [200, 150]))
    withSelection(desk)
    recolourSelected(desk.stage, selected(desk), "#dc2626")
    duplicateSelected(desk.stage, selected(desk))
    expect(desk.strokes.map(stroke => stroke.color).slice(2)).toEqual(["#fde047", "#dc2626"])
    press(desk, "ArrowRight")
    expect(endsOf(desk, 3)[0]).toEqual([125, 124])
    press(desk, "Delete")
    expect([desk.strokes.length, desk.selectedIds]).toEqual([2, []])
    press(desk, "z", true)
    expect(desk.strokes).toHaveLength(4)
  })

  it("stays selected on the private layer that it is moved to", () => {
    const desk = withSelection()
    desk.editor.commit([addLayer(desk.editor.replica, desk.stage.pageId, {}, true)])
    const [shared, mine] = desk.editor.layers()
    moveSelectedToLayer(desk.stage, selected(desk), mine!)
    expect(desk.device.ids(shared)).toEqual([])
    expect(desk.selectedIds).toHaveLength(1)
    expect(desk.selectedIds).toEqual(desk.device.ids(mine))
  })
})

describe("@ink copy and paste", () => {
  const myOtherNote = ({ device }: Desk) => new Desk({}, new Device(new Site(), device.writer))

  it("pastes into another note, upright on a turned page and without the recording", () => {
    const from = new Desk()
    from.stage.decorateStrokes(() => ({ audio: { audioId: newId(), offsetMs: 5 } }))
    from.hand.write(line([100, 100], [200, 100]))
    from.stage.selection.selectAll()
    cutSelected(from.stage, selected(from))
    const to = myOtherNote(from)
    to.editor.commit([updatePage(to.stage.pageId, { rotation: 90 })])
    to.showPage()
    paste(to.stage, to.viewport.toSheet({ x: 300, y: 200 }))
    expect(endsOf(to)).toEqual([
      [250, 200],
      [350, 200],
    ])
    expect(to.strokes[0]!.audio).toBeUndefined()
    expect([from.items, to.selectedIds]).toEqual([[], to.device.sync().ids()])
  })

  it("keeps what is pasted at the edge on the paper", () => {
    const desk = withSelection()
    copySelected(desk.stage, selected(desk))
    paste(desk.stage, { x: 0, y: 0 })
    expect(selected(desk).box).toMatchObject({ minX: expect.closeTo(0), minY: expect.closeTo(0) })
  })

  it("gives nothing to the next person on the device", () => {
    const desk = withSelection()
    copySelected(desk.stage, selected(desk))
    const other = new Desk()
    paste(other.stage)
    expect(other.items).toEqual([])
  })

  it("copies, cuts and pastes nothing once the gate is closed", () => {
    const desk = withSelection()
    const before = desk.device.ids()
    copySelected(desk.stage, selected(desk))
    allowCopyAndPaste(false)
    cutSelected(desk.stage, selected(desk))
    paste(desk.stage)
    expect(desk.device.ids()).toEqual(before)
  })
})
