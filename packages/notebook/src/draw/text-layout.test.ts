import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { layoutText, textWidth } from "./text-layout"

const wrap = (text: string, ems: number) =>
  layoutText({ text, fontSize: 10, maxWidth: ems * 10 }).lines

describe("@ink typed text", () => {
  it("measures as BIZ UDGothic does", () => {
    expect(textWidth("配筋D13", 10)).toBe(35)
    expect(textWidth("φ±°×①㎡", 10)).toBe(60)
    expect(textWidth("m²ｺﾝ", 10)).toBe(20)
    expect(textWidth("𠮷か\u3099葛\u{e0100}", 10)).toBe(30)
  })

  it("starts no line with closing punctuation or a small kana, and ends none with a bracket", () => {
    expect(wrap("配筋検査、完了", 4)).toEqual(["配筋検", "査、完了"])
    expect(wrap("型枠チェック", 3)).toEqual(["型枠", "チェッ", "ク"])
    expect(wrap("本日は「晴」", 4)).toEqual(["本日は", "「晴」"])
  })

  it("keeps words and figures whole unless they are wider than the box", () => {
    expect(wrap("pour slab at 10:30", 5)).toEqual(["pour slab", "at 10:30"])
    expect(wrap("かぶり40mm", 4)).toEqual(["かぶり", "40mm"])
    expect(wrap("reinforcement", 3)).toEqual(["reinfo", "rcemen", "t"])
  })

  it("keeps blank lines and indents", () => {
    expect(wrap("a\r\n\n  b", 10)).toEqual(["a", "", "  b"])
  })

  it("loses no character and overflows no box", () => {
    const text = fc.string({ unit: fc.constantFrom(..."配筋ーっ、。「」aD1 -\n𠮷"), maxLength: 60 })
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 12 }), (text, ems) => {
        const lines = wrap(text, ems)
        expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""))
        for (const line of lines) expect(textWidth(line, 1)).toBeLessThanOrEqual(ems)
      }),
      { seed: 3 }
    )
  })
})
