import { eraseItems, updateItems } from "@sitenote/notebook/edit/items"
import { updateLayer } from "@sitenote/notebook/edit/layers"
import { addPages, updatePage } from "@sitenote/notebook/edit/pages"
import { multiply } from "@sitenote/notebook/geometry/matrix"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import { SHEET_SIZES } from "@sitenote/notebook/model/page"
import { syncAll } from "@sitenote/notebook/testing/site"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { eraser } from "./eraser"
import { Desk, type Spot } from "./testing/desk"
import { text } from "./text"
import { SAVE_AFTER_MS } from "./typing"

vi.mock("@/lib/ui/toast", () => ({ toast: { info: vi.fn(), error: vi.fn() } }))
beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.clearAllTimers())

const textsOf = ({ items }: Desk) => items.flatMap(item => (item.kind === "text" ? item.text : []))

function type(desk: Desk, words: string, at: Spot = [100, 100]): Desk {
  desk.stage.choose(text)
  desk.hand.write([at])
  desk.stage.typing.change({ text: words })
  return desk
}

describe("@ink typed text", () => {
  it.each<[string, (desk: Desk) => void]>([
    ["a tap beside it", ({ hand }) => hand.swipe([[400, 600]])],
    ["another tool", ({ stage }) => stage.choose(eraser)],
    ["a page turn", ({ editor, device }) => editor.goToPage(device.pages[1]!.id)],
    ["leaving the note", desk => desk.leave()],
  ])("is saved by %s", (_, leave) => {
    const desk = new Desk()
    desk.editor.commit(addPages(desk.editor.replica.outline, [SHEET_SIZES.A4]))
    leave(type(desk, "配筋検査\n合格"))
    expect(desk.device.sync().items(desk.device.layers()[0])).toMatchObject([
      { text: "配筋検査\n合格" },
    ])
    expect(desk.stage.typing.state.getState()).toBeNull()
  })

  it("is saved in a pause, and stays one text when typing goes on", () => {
    const desk = type(new Desk(), "配筋")
    vi.advanceTimersByTime(SAVE_AFTER_MS)
    expect(textsOf(desk)).toEqual(["配筋"])
    desk.stage.typing.change({ text: "配筋検査" })
    desk.stage.typing.finish()
    expect(textsOf(desk)).toEqual(["配筋検査"])
  })

  it("is edited again by a tap, and goes when it is emptied", () => {
    const desk = type(type(new Desk(), "型枠"), "型枠解体", [110, 100])
    expect(desk.stage.preview.apply(desk.items[0]!)).toBeNull()
    type(desk, "  ", [110, 100]).stage.typing.finish()
    expect(textsOf(desk)).toEqual([])
    desk.stage.undo()
    expect(textsOf(desk)).toEqual(["型枠解体"])
  })

  it.each([90, 180, 270] as const)("is upright at the tap on a page turned by %i", rotation => {
    const desk = new Desk()
    desk.editor.commit([updatePage(desk.stage.pageId, { rotation })])
    desk.showPage()
    type(desk, "北").stage.typing.finish()
    const onScreen = multiply(desk.viewport.matrix, desk.items[0]!.transform)
    expect(onScreen).toEqual([1, 0, 0, 1, 100, 90.2].map(value => expect.closeTo(value)))
  })

  it.each<[string, (colleague: Desk) => NoteEvent[]]>([
    ["erases it", ({ stage, items }) => eraseItems(stage.pageId, items)],
    ["locks its layer", ({ editor }) => [updateLayer(editor.layers()[0]!, { locked: true })]],
  ])("is not lost when a colleague %s meanwhile", (_, edit) => {
    const me = type(type(new Desk(), "型枠"), "型枠解体", [110, 100])
    const colleague = me.colleague()
    syncAll(colleague.device.commit(edit(colleague)), me.device)
    me.stage.typing.finish()
    syncAll(me.device, colleague.device)
    expect(textsOf(colleague)).toContain("型枠解体")
  })

  it("leaves a colleague's new words alone if I only changed the colour", () => {
    const me = type(type(new Desk(), "型枠"), "型枠", [110, 100])
    const { device, stage, items } = me.colleague()
    syncAll(
      device.commit(updateItems(stage.pageId, items, { kind: "text", text: "足場" })),
      me.device
    )
    me.stage.typing.change({ color: "#dc2626" })
    me.stage.typing.finish()
    expect(me.items).toMatchObject([{ text: "足場", color: "#dc2626" }])
  })
})
