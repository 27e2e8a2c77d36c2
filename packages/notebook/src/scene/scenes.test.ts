import { expect, it } from "vitest"
import { eraseItems, transformItems } from "../edit/items"
import { translation } from "../geometry/matrix"
import { pair, syncAll } from "../testing/site"
import { sceneOf } from "./scenes"

it("@ink a page's scene follows my edits, a colleague's, and undo", () => {
  const { a, b } = pair()
  const pageId = a.pages[0]!.id
  const scene = sceneOf(a.replica, pageId)!
  const idsAt = (y: number) =>
    scene.search({ minX: 0, maxX: 30, minY: y - 1, maxY: y + 1 }).map(item => item.id)

  const mine = a.write()
  expect(idsAt(0)).toEqual([mine])
  const theirs = b.write()
  b.commit(transformItems(pageId, b.items(), translation(0, 100)))
  syncAll(b, a)
  expect([idsAt(0), idsAt(100)]).toEqual([[mine], [theirs]])

  a.commit(eraseItems(pageId, a.items()))
  expect([idsAt(0), idsAt(100)]).toEqual([[], []])
  a.history.undo()
  expect([idsAt(0), idsAt(100)]).toEqual([[mine], [theirs]])
  expect(sceneOf(a.replica, pageId)).toBe(scene)
})
