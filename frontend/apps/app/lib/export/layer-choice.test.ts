import type { Layer } from "@sitenote/notebook/model/layer"
import { expect, test } from "vitest"

import { DEFAULT_VIEW } from "@/lib/layers/my-view"

import { type LayerChoice, layerChoices } from "./layer-choice"
import { safeFileName } from "./outgoing-file"

const layer = (id: string, setId: string, more: Partial<Layer> = {}): Layer => ({
  ...{ id, setId, pageId: "page", name: "", order: "a", visible: true, locked: false, opacity: 1 },
  ...{ tag: null, ownerId: null, lock: null, removal: null, mergedInto: null, ...more },
})

const pages = [
  [layer("base 1", "base"), layer("rebar 1", "rebar"), layer("mine", "rebar", { ownerId: "me" })],
  [layer("base 2", "base"), layer("rebar 2", "rebar", { visible: false })],
]
const included = (choices: LayerChoice[]) =>
  choices.flatMap(choice => choice.included.map(({ id }) => id)).sort()

test("an export starts from what I see, less private layers", () => {
  const view = { ...DEFAULT_VIEW, hiddenLayers: { "base 2": true } }
  expect(included(layerChoices(pages, view, {}))).toEqual(["base 1", "rebar 1"])
})

test("a switch acts on every page, and never brings a private layer along", () => {
  const [, rebar, base] = layerChoices(pages, DEFAULT_VIEW, {})
  const switched = { [rebar!.key]: true, [base!.key]: false }
  expect(included(layerChoices(pages, DEFAULT_VIEW, switched))).toEqual(["rebar 1", "rebar 2"])
})

test.each([
  ["配筋図 1/2: A棟.pdf", "配筋図 1_2_ A棟.pdf"],
  ["../../x\n.pdf", "_.._x_.pdf"],
  ["...pdf", "_.pdf"],
  [`${"𠮷".repeat(100)}.jpg`, `${"𠮷".repeat(60)}.jpg`],
])("the title %j makes a usable file name", (name, safe) => {
  expect(safeFileName(name)).toBe(safe)
})
