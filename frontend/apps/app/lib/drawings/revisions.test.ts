import { sourceToSheet } from "@sitenote/notebook/drawing/page-transform"
import { transformBox } from "@sitenote/notebook/geometry/box"
import { multiply, transformPoint, type Vec } from "@sitenote/notebook/geometry/matrix"
import { type DrawingBackground, type Page, sheetToShown } from "@sitenote/notebook/model/page"
import fc from "fast-check"
import { expect, test } from "vitest"

import { CORNERS, type Corner, moveCorner } from "./crop"
import { placementInView, WHOLE_PICTURE } from "./picture-placement"
import { aligned, areTooClose, revisionFor, sheetsOfSet } from "./revisions"

const seeded = { seed: 4, numRuns: 200 }
const drawing: DrawingBackground = {
  type: "pdf",
  mediaId: "old",
  pageIndex: 0,
  widthPt: 800,
  heightPt: 600,
}
const page: Page = {
  ...{ id: "page", order: "a", rotation: 0, fade: 0, scaleMmPerPt: null, removal: null },
  ...{ widthPt: 800, heightPt: 600, background: drawing, revisions: [drawing] },
}
const fileOf = (...sizes: [number, number][]) => ({
  ...({ type: "pdf", mediaId: "new", locked: false } as const),
  pages: sizes.map(([widthPt, heightPt]) => ({ widthPt, heightPt })),
})

function expectAt(found: Vec, wanted: Vec): void {
  expect(Math.hypot(found.x - wanted.x, found.y - wanted.y)).toBeLessThan(1e-6)
}

test("both landmarks land where they should, also on a sheet that was aligned before", () => {
  const point = fc.record({
    x: fc.integer({ min: 0, max: 800 }),
    y: fc.integer({ min: 0, max: 600 }),
  })
  const before = { ...drawing, alignment: [0.5, 0.1, -0.1, 0.5, 30, -20] } as DrawingBackground
  const property = fc.property(point, point, point, point, (a, b, toA, toB) => {
    fc.pre(!areTooClose(page, a, b) && !areTooClose(page, toA, toB))
    const onSheet = (source: Vec) => transformPoint(before.alignment!, source)
    const { alignment } = aligned(
      before,
      { from: onSheet(a), to: toA },
      { from: onSheet(b), to: toB }
    )
    expectAt(transformPoint(alignment!, a), toA)
    expectAt(transformPoint(alignment!, b), toB)
  })
  fc.assert(property, seeded)
})

test("a revision on the same paper is not moved, and one on smaller paper fills the sheet", () => {
  expect(revisionFor(page, fileOf([800.4, 599.7]), 0).alignment).toBeUndefined()
  const half = sourceToSheet(revisionFor(page, fileOf([400, 300]), 0))
  expectAt(transformPoint(half, { x: 1, y: 1 }), { x: 800, y: 600 })
})

test("an upright revision of a sheet that had to be turned shows upright", () => {
  const turned: Page = { ...page, rotation: 90 }
  const shown = multiply(
    sheetToShown(turned),
    sourceToSheet(revisionFor(turned, fileOf([600, 800]), 0))
  )
  expectAt(transformPoint(shown, { x: 0, y: 0 }), { x: 0, y: 0 })
  expectAt(transformPoint(shown, { x: 1, y: 0 }), { x: 600, y: 0 })
})

test("a set is replaced only where the new file has the page, and other files are left alone", () => {
  const pages = [0, 1, 2].map(pageIndex => ({ ...page, background: { ...drawing, pageIndex } }))
  const other = { ...page, background: { ...drawing, mediaId: "other" } }
  const set = sheetsOfSet([other, ...pages], page, fileOf([800, 600], [800, 600]))
  expect(set.map(sheet => sheet.page)).toEqual(pages.slice(0, 2))
})

test.each([0, 90, 180, 270] as const)(
  "a picture is placed upright and in view at %i°",
  rotation => {
    const turned = { ...page, rotation }
    const view = { minX: 600, minY: -100, maxX: 900, maxY: 200 }
    const placed = placementInView({ widthPt: 400, heightPt: 100 }, turned, view, 0)
    const [across, tilt] = multiply(sheetToShown(turned), placed)
    expect(across).toBeGreaterThan(0)
    expect(tilt).toBeCloseTo(0)
    const box = transformBox(placed, { minX: 0, minY: 0, maxX: 400, maxY: 100 })
    expect([box.minX > 600, box.maxX < 800, box.minY > 0, box.maxY < 200]).not.toContain(false)
  }
)

test("no run of drags empties a crop or takes it off the picture", () => {
  const by = fc.double({ min: -2, max: 2, noNaN: true })
  const drag = fc.tuple(fc.constantFrom(...(Object.keys(CORNERS) as Corner[])), by, by)
  const property = fc.property(fc.array(drag), drags => {
    const crop = drags.reduce((box, step) => moveCorner(box, ...step), WHOLE_PICTURE)
    expect(Object.values(crop).every(edge => edge >= 0 && edge <= 1)).toBe(true)
    expect(Math.min(crop.maxX - crop.minX, crop.maxY - crop.minY)).toBeGreaterThan(0.04)
  })
  fc.assert(property, seeded)
})
