import { describe, expect, it } from "vitest"
import type { Item } from "../items/item"
import { PAPERS } from "../model/page"
import { createContent } from "../state/content"
import { blankPage, lookAt, pictureAt, pointsAt, strokeOf, textOf } from "../testing/drawing"
import { drawPage } from "./draw-page"
import { drawableBounds } from "./drawable-bounds"
import { drawPaper } from "./papers"
import { pageSvg } from "./svg"

const bar = pointsAt([10, 10], [50, 10])
const pen = (color: string, more = {}) => strokeOf(bar, { color, pen: "fixed", ...more })
const highlight = (color: string) => pen(color, { pen: "highlighter" })

const draw = (items: Item[], look = lookAt("base")) =>
  drawPage(blankPage, createContent(items), look).layers.flatMap(layer => layer.drawables)
const order = (...args: Parameters<typeof draw>) =>
  draw(...args).map(drawable => (drawable.type === "path" ? drawable.stroke : drawable.type))

describe("@ink a page's draw list", () => {
  it("puts highlighter under its own layer's ink, and over the layers below", () => {
    const items = [pen("ink"), highlight("under"), { ...highlight("over"), layerId: "top" }]
    expect(order(items, lookAt("base", "top"))).toEqual(["under", "ink", "over"])
  })

  it("lays a picture over what was there, and under what marks it", () => {
    const items = [pen("before"), pictureAt(0, 0), pen("after"), highlight("mark")]
    expect(order(items)).toEqual(["before", "picture", "mark", "after"])
  })

  it("keeps highlighter under ink when a picture lies elsewhere", () => {
    const items = [pen("ink"), pictureAt(300, 300), highlight("mark")]
    expect(order(items)).toEqual(["picture", "mark", "ink"])
  })

  it("leaves out unlisted layers, other authors and erased items", () => {
    const items = [
      pen("kept"),
      pen("unlisted", { layerId: "top" }),
      pen("theirs", { authorId: "them" }),
      pen("erased", { cuts: [{ eventId: "erase" }] }),
    ]
    expect(order(items, { ...lookAt("base"), authorId: "me" })).toEqual(["kept"])
  })

  it("puts a layer's opacity and tint on each drawable", () => {
    const look = { ...lookAt(), layers: [{ id: "base", opacity: 0.5, tint: "#ff0000" }] }
    expect(draw([highlight("#ffff00"), textOf("梁")], look)).toMatchObject([
      { stroke: "#ff0000", opacity: 0.19 },
      { color: "#ff0000", opacity: 0.5 },
    ])
  })

  it.each(PAPERS)("rules %s paper within the sheet, at a bounded cost", paper => {
    for (const widthPt of [20, 595, 1_000_000]) {
      const background = { type: "blank", paper } as const
      const ruling = drawPaper({ widthPt, heightPt: widthPt, background, fade: 0 })
      if (widthPt === 595) expect(ruling.length > 0).toBe(paper !== "plain")
      expect(JSON.stringify(ruling).length).toBeLessThan(60_000)
      for (const box of ruling.map(drawableBounds)) {
        expect(Math.max(box.maxX, box.maxY)).toBeLessThan(widthPt + 1)
      }
    }
  })
})

describe("@ink a page as SVG", () => {
  it("keeps users' text as text", () => {
    const content = createContent([textOf('</text><script>"&\u0008'), pictureAt(0, 0)])
    const svg = pageSvg(blankPage, drawPage(blankPage, content, lookAt("base")), {
      pictureHref: () => 'a" onload="b',
    })
    expect(svg).toContain("&#60;/text&#62;&#60;script&#62;&#34;&#38;\ufffd</text>")
    expect(svg).toContain('href="a&#34; onload=&#34;b"')
  })

  it("is as large as the page is shown, and turns with it", () => {
    const page = { ...blankPage, rotation: 90 } as const
    const svg = pageSvg(page, { paper: [], layers: [] }, { pictureHref: () => undefined })
    expect(svg).toContain('viewBox="0 0 841.89 595.28"')
    expect(svg).toContain("matrix(0 1 -1 0 841.89 0)")
  })
})
