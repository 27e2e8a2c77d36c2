import fc from "fast-check"
import { expect, test } from "vitest"
import { transformBox } from "../geometry/box"
import { transformPoint } from "../geometry/matrix"
import { byOrder, reorder } from "./order"
import { sheetToShown, shownSize } from "./page"

test.each([
  [0, { x: 0, y: 0 }],
  [90, { x: 300, y: 0 }],
  [180, { x: 200, y: 300 }],
  [270, { x: 0, y: 200 }],
])("a sheet turned by %i° fills the shown page, its corner going clockwise", (rotation, corner) => {
  const page = { widthPt: 200, heightPt: 300, rotation }
  const { widthPt, heightPt } = shownSize(page)
  const shown = transformBox(sheetToShown(page), { minX: 0, minY: 0, maxX: 200, maxY: 300 })
  expect(shown).toEqual({ minX: 0, minY: 0, maxX: widthPt, maxY: heightPt })
  expect(transformPoint(sheetToShown(page), { x: 0, y: 0 })).toEqual(corner)
})

test("an entry moves to just where it is dropped, even between tied keys", () => {
  const keys = fc.array(fc.constantFrom("a0", "a1", "a2"), { minLength: 1, maxLength: 8 })
  fc.assert(
    fc.property(keys, fc.nat(), fc.nat(), (orders, from, to) => {
      const sorted = orders.map((order, i) => ({ id: `${i}`, order })).sort(byOrder)
      const expected = sorted.map(({ id }) => id)
      const [moved] = expected.splice(from % sorted.length, 1)
      expected.splice(to % sorted.length, 0, moved)
      const changed = reorder(sorted, moved, to % sorted.length)
      const after = sorted.map(entry => changed.find(({ id }) => id === entry.id) ?? entry)
      expect(after.sort(byOrder).map(({ id }) => id)).toEqual(expected)
    }),
    { seed: 1 }
  )
})
