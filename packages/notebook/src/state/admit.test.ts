import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { writeStroke } from "../edit/items"
import * as layers from "../edit/layers"
import { addPages, removePage, restorePage } from "../edit/pages"
import { SHEET_SIZES } from "../model/page"
import { pair, Site, syncAll } from "../testing/site"
import { outlineDataFor } from "./outline"
import { Refusal } from "./refusal"

function withSecondLayer() {
  const { site, a, b } = pair()
  a.commit(addPages(a.replica.outline, [SHEET_SIZES.A4]))
  syncAll(a.commit(layers.addLayer(a.replica, a.pages[0].id, { name: "電気" })), b)
  return { site, a, b, layer: a.layers()[1] }
}

const strokeOn = ({ id, pageId }) =>
  writeStroke({ pageId, layerId: id }, [[0, 0, 0.5, 0]], { color: "#000000", width: 1 })

describe("@layers locks", () => {
  test("refuse a writer who has seen the lock, or who does not say what they have seen", () => {
    const { site, a, b, layer } = withSecondLayer()
    syncAll(a.commit(layers.updateLayer(layer, { locked: true })), b)
    expect(() => b.write(layer)).toThrow("The layer is locked")
    expect(() => site.take({ events: strokeOn(layer) }, b.writer)).toThrow("The layer is locked")
    expect(() => b.commit(layers.removeLayer(layer))).toThrow("The layer is locked")
    expect(() => b.commit(removePage(layer.pageId))).toThrow("The layer is locked")
  })

  test("open for the locker and for those who may unlock anything, even after a second lock", () => {
    const { site, a, b, layer } = withSecondLayer()
    syncAll(a.commit(layers.updateLayer(layer, { locked: true })), b)
    syncAll(b.commit(layers.updateLayer(layer, { locked: true })), a)
    const unlock = device => device.commit(layers.updateLayer(layer, { locked: false }))
    expect(() => unlock(b)).toThrow("Only the person who locked")
    expect(unlock(a).layers()[1].locked).toBe(false)
    expect(unlock(site.device(true)).layers()[1].locked).toBe(false)
  })

  test("take back the whole of a refused batch", () => {
    const { site, a, layer } = withSecondLayer()
    a.commit(layers.updateLayer(layer, { locked: true })).sync()
    const before = JSON.stringify(outlineDataFor(site.outline, a.writer.id))
    const events = [layers.addLayer(a.replica, layer.pageId, {}), ...strokeOn(layer)]
    expect(() => site.take({ events }, a.writer)).toThrow(Refusal)
    expect(JSON.stringify(outlineDataFor(site.outline, a.writer.id))).toBe(before)
  })
})

describe("@layers ink written offline", () => {
  test.each([
    ["layer was locked", layer => layers.updateLayer(layer, { locked: true })],
    ["layer was deleted", layer => layers.removeLayer(layer)],
    ["page was deleted", layer => removePage(layer.pageId)],
  ])("gathers on one named recovery layer when its %s", (_, close) => {
    const { site, a, b, layer } = withSecondLayer()
    const ids = [b.write(layer), b.write(layer)]
    syncAll(a.commit(close(layer)), b)
    const recovery = a.layers().at(-1)
    expect(recovery.name).toBe("復旧 Recovered: 電気")
    expect(a.ids(recovery)).toEqual(ids)
    expect(site.log.at(-1).detour).toBe("recovered")
    b.history.undo()
    syncAll(b, a)
    expect(a.ids(recovery)).toEqual([ids[0]])
  })

  test("follows a merge", () => {
    const { site, a, b, layer } = withSecondLayer()
    const id = b.write(layer)
    syncAll(a.commit(layers.mergeLayer(layer, a.layers()[0])), b)
    expect(a.layers().map(layer => a.ids(layer))).toEqual([[id]])
    expect(site.log.at(-1).detour).toBe("merged")
  })

  test("is not deleted by someone who had not seen it", () => {
    const { a, b, layer } = withSecondLayer()
    a.commit(layers.removeLayer(layer))
    const id = b.write(layer)
    syncAll(b, a)
    expect(a.refused.map(({ code }) => code)).toEqual(["written_meanwhile"])
    expect(a.ids(layer)).toEqual([id])
  })

  test("stays private when it is recovered", () => {
    const { a, b } = withSecondLayer()
    const added = layers.addLayer(b.replica, b.pages[0].id, { name: "secret" }, true)
    const id = b.commit(added).write(added)
    syncAll(a.commit(removePage(added.pageId)), b)
    expect(b.ids()).toEqual([id])
    expect(a.ids()).toEqual([])
    expect(JSON.stringify([...a.replica.outline.layers.values()])).not.toContain("secret")
  })
})

describe("@layers private layers", () => {
  test("are unknown to everyone else, and leave the shared log's numbers alone", () => {
    const { site, a, b } = pair()
    const added = layers.addLayer(a.replica, a.pages[0].id, {}, true)
    a.commit(added).write(added)
    const before = JSON.stringify(outlineDataFor(site.outline, b.writer.id))
    syncAll(a, b)
    expect(JSON.stringify(outlineDataFor(site.outline, b.writer.id))).toBe(before)
    expect(() => site.take({ events: strokeOn(a.layers()[1]) }, b.writer)).toThrow("not on this")
    expect(() => a.commit(layers.mergeLayer(a.layers()[1], a.layers()[0]))).toThrow("private")
  })

  test("only ever copy a colleague's work", () => {
    const { a, b } = pair()
    const theirs = b.write()
    a.write()
    syncAll(b, a.commit(layers.addLayer(a.replica, a.pages[0].id, {}, true)))
    syncAll(a.commit(layers.moveToLayer(a.replica, a.items(), a.layers()[1])), b)
    expect(b.ids()).toEqual([theirs])
    expect(a.ids(a.layers()[1])).toHaveLength(2)
  })
})

test("@layers a page holds 200 layers", () => {
  const { a } = pair()
  const add = () => a.commit(layers.addLayer(a.replica, a.pages[0].id, {}))
  for (let i = 1; i < 200; i++) add()
  expect(add).toThrow("at most 200 layers")
})

const ACTIONS = "write write write sync sync add private reorder merge delete lock page drop"

test("@layers concurrent reorder, merge, delete, lock and write converge and lose no stroke", () => {
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...ACTIONS.split(" ")), fc.nat(), fc.nat())
  const detours = new Set()
  const run = steps => {
    const site = new Site()
    const devices = [site.device(), site.device(), site.device(true)]
    const [first] = devices
    for (let i = 0; i < 3; i++) first.commit(layers.addLayer(first.replica, first.pages[0].id, {}))
    syncAll(...devices)
    const written = new Map()
    // Strokes that someone had in view when they deleted their layer or page.
    const doomed = new Set()
    for (const [who, action, x, y] of steps) {
      const device = devices[who]
      const { replica } = device
      const page = device.pages[x % device.pages.length]
      const stack = device.layers(page)
      const layer = stack[y % stack.length]
      const target = layers.mergeTargetOf(replica, layer)
      const inView = device.ids()
      try {
        if (action === "write") written.set(device.write(layer), device)
        if (action === "sync") device.sync()
        if (action === "add") device.commit(layers.addLayer(replica, page.id, {}))
        if (action === "private") device.commit(layers.addLayer(replica, page.id, {}, true))
        if (action === "reorder") device.commit(layers.moveLayer(replica, layer, x % stack.length))
        if (action === "merge" && target) device.commit(layers.mergeLayer(layer, target))
        if (action === "lock") device.commit(layers.updateLayer(layer, { locked: !layer.locked }))
        if (action === "page") device.commit(addPages(replica.outline, [SHEET_SIZES.A4]))
        if (action === "delete") device.commit(layers.removeLayer(layer))
        if (action === "drop") device.commit(removePage(page.id))
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
      }
      if (action !== "sync") for (const id of inView) if (!device.ids().includes(id)) doomed.add(id)
    }
    syncAll(...devices)

    const shared = device =>
      device.pages.map(page =>
        device.layers(page).flatMap(l => (l.ownerId ? [] : [l.id, l.locked, ...device.ids(l)]))
      )
    for (const device of devices) expect(shared(device)).toEqual(shared(site.device()))
    for (const [id, writer] of written) {
      const logged = site.log.find(event => event.id === id)
      // Refusing to delete a page would give away a private layer on it. Its ink returns with the page.
      if (logged?.private && site.outline.pages.get(logged.pageId).removal) {
        writer.commit(restorePage(logged.pageId)).sync()
      }
      if (!doomed.has(id))
        expect(
          writer
            .sync()
            .ids()
            .filter(other => other === id)
        ).toEqual([id])
    }
    for (const event of site.log) detours.add(event.detour)
  }
  fc.assert(fc.property(fc.array(step, { minLength: 10, maxLength: 60, size: "max" }), run), {
    seed: 1,
    numRuns: 300,
  })
  expect(detours).toEqual(new Set([undefined, "merged", "recovered"]))
})
