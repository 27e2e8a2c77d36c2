import { describe, expect, test } from "vitest"
import { translation } from "../geometry/matrix"
import { SHEET_SIZES } from "../model/page"
import { pair, syncAll } from "../testing/site"
import { cutItems, eraseItems, transformItems, updateItems } from "./items"
import * as layers from "./layers"
import { addPages, duplicatePage, movePage, removePage, turnPage } from "./pages"

describe("@ink undo", () => {
  test("takes back my stroke and not a colleague's later one", () => {
    const { a, b } = pair()
    const mine = a.write()
    const theirs = b.write()
    syncAll(a, b)
    a.history.undo()
    syncAll(a, b)
    expect(b.ids()).toEqual([theirs])
    a.history.redo()
    syncAll(a, b)
    expect(b.ids()).toEqual([mine, theirs])
  })

  test("leaves a stroke erased until both of its erasers have undone", () => {
    const { site, a, b } = pair()
    const writer = site.device()
    const id = writer.write()
    syncAll(writer, a, b)
    for (const device of [a, b]) device.commit(eraseItems(a.pages[0].id, device.items()))
    syncAll(a, b)
    a.history.undo()
    syncAll(a, b)
    expect(a.ids()).toEqual([])
    b.history.undo()
    syncAll(a, b)
    expect(a.ids()).toEqual([id])
  })

  test("lifts only my partial cut", () => {
    const { a, b } = pair()
    a.write()
    syncAll(a, b)
    a.commit(cutItems(a.pages[0].id, [{ item: a.items()[0], range: [0, 1] }]))
    b.commit(cutItems(a.pages[0].id, [{ item: b.items()[0], range: [2, 3] }]))
    syncAll(a, b)
    a.history.undo()
    expect(a.items()[0].cuts.map(cut => cut.range)).toEqual([[2, 3]])
  })

  test("keeps a colleague's later colour, but takes back my width", () => {
    const { a, b } = pair()
    a.write()
    const pageId = a.pages[0].id
    a.commit(updateItems(pageId, a.items(), { kind: "stroke", color: "#ff0000", width: 5 }))
    syncAll(a, b)
    b.commit(updateItems(pageId, b.items(), { kind: "stroke", color: "#0000ff" }))
    syncAll(b, a)
    a.history.undo()
    expect(a.items()[0]).toMatchObject({ color: "#0000ff", width: 1 })
  })

  test("skips a step that a colleague has made moot", () => {
    const { a, b } = pair()
    a.write()
    a.write()
    syncAll(a, b)
    b.commit(eraseItems(b.pages[0].id, b.items().slice(1)))
    syncAll(b, a)
    a.history.undo()
    expect(a.ids()).toEqual([])
    expect(a.history.canUndo).toBe(false)
  })

  test.each([
    ["layer", a => [layers.addLayer(a.replica, a.pages[0].id, {})]],
    ["page", a => addPages(a.replica.outline, [SHEET_SIZES.A3])],
  ])("of a new %s keeps what a colleague wrote on it, whoever syncs first", (_, add) => {
    for (const order of ["seen", "theirs first", "mine first"]) {
      const { a, b } = pair()
      const events = add(a)
      syncAll(a.commit(events), b)
      const id = b.write(events.at(-1))
      if (order === "seen") syncAll(b, a)
      a.history.undo()
      syncAll(...(order === "mine first" ? [a, b] : [b, a]))
      expect(a.items().map(item => [item.id, item.layerId])).toEqual([[id, events.at(-1).layerId]])
    }
  })

  test("says why a locked layer stops it, and works once that is unlocked", () => {
    const { a, b } = pair()
    a.write()
    syncAll(a, b)
    syncAll(b.commit(layers.updateLayer(b.layers()[0], { locked: true })), a)
    expect(() => a.history.undo()).toThrow("locked")
    b.history.undo()
    syncAll(b, a)
    a.history.undo()
    expect(a.ids()).toEqual([])
  })
})

const picture = device =>
  device.pages.map(page => ({
    rotation: page.rotation,
    layers: device.layers(page).map(layer => ({
      settings: [layer.id, layer.name, layer.opacity, layer.locked, layer.ownerId],
      items: device.items(layer).map(({ id, transform, cuts }) => [id, transform, cuts.length]),
    })),
  }))

test.each([
  ["move", a => transformItems(a.pages[0].id, a.items(a.layers()[0]), translation(5, 5))],
  ["rename", a => layers.updateLayer(a.layers()[1], { name: "電気", opacity: 0.5 })],
  ["lock", a => layers.updateLayer(a.layers()[1], { locked: true })],
  ["reorder", a => layers.moveLayer(a.replica, a.layers()[1], 0)],
  ["duplicate", a => layers.duplicateLayer(a.replica, a.layers()[1], "copy")],
  ["merge", a => layers.mergeLayer(a.layers()[1], a.layers()[0])],
  ["clear", a => layers.clearLayer(a.replica, a.layers()[1])],
  ["delete", a => layers.removeLayer(a.layers()[1])],
  ["publish", a => layers.publishLayer(a.replica, a.layers()[2])],
  ["add to every page", a => layers.addLayerToEveryPage(a.replica, a.layers()[1])],
  ["move to a layer", a => layers.moveToLayer(a.replica, a.items(a.layers()[0]), a.layers()[1])],
  ["make private", a => layers.moveToLayer(a.replica, a.items(a.layers()[0]), a.layers()[2])],
  ["turn a page", a => turnPage(a.pages[0])],
  ["move a page", a => movePage(a.replica.outline, a.pages[0].id, 1)],
  ["duplicate a page", a => duplicatePage(a.replica, a.pages[0])],
  ["delete a page", a => removePage(a.pages[0].id)],
])("@layers %s is undone and redone exactly, twice over", (_, command) => {
  const { a } = pair()
  a.commit(addPages(a.replica.outline, [SHEET_SIZES.A4]))
  for (const isPrivate of [false, true]) {
    a.commit(layers.addLayer(a.replica, a.pages[0].id, {}, isPrivate))
  }
  for (const layer of a.layers()) a.write(layer)
  const before = picture(a.sync())
  const after = picture(a.commit(command(a)))
  expect(after).not.toEqual(before)
  for (let round = 0; round < 2; round++) {
    a.history.undo()
    expect(picture(a.sync())).toEqual(before)
    a.history.redo()
    expect(picture(a.sync())).toEqual(after)
  }
  expect(a.refused).toEqual([])
})
