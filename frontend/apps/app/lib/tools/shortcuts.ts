import type { Vec } from "@sitenote/notebook/geometry/matrix"
import { livePages } from "@sitenote/notebook/state/outline"

import { deleteSelected, duplicateSelected, nudgeSelected } from "./selection-edits"
import type { Stage } from "./stage"
import type { Tool } from "./tool"
import { zoomStep } from "./view-commands"

const ARROWS: Record<string, Vec> = {
  arrowleft: { x: -1, y: 0 },
  arrowright: { x: 1, y: 0 },
  arrowup: { x: 0, y: -1 },
  arrowdown: { x: 0, y: 1 },
}
/** In screen points. */
const ARROW_PAN = 60

export type KeyPress = Pick<KeyboardEvent, "key" | "ctrlKey" | "metaKey" | "shiftKey" | "altKey">

export interface ToolKey {
  tool: Tool
  key?: string
}

function turnPage({ editor, pageId }: Stage, by: 1 | -1): void {
  const pages = livePages(editor.replica.outline)
  const next = pages[pages.findIndex(page => page.id === pageId) + by]
  if (next) editor.goToPage(next.id)
}

function escape(stage: Stage): void {
  if (stage.isWorking) stage.stop("cancel")
  else if (stage.state.getState().optionsOpen) stage.state.setState({ optionsOpen: false })
  else stage.selection.clear()
}

/** What a key press does on the page, if anything. */
export function commandFor(
  stage: Stage,
  press: KeyPress,
  tools: readonly ToolKey[]
): (() => void) | undefined {
  const { viewport } = stage.editor
  const key = press.key.toLowerCase()
  const selected = stage.selection.current
  if (key === "escape") return () => escape(stage)
  if (press.altKey || stage.isWorking) return undefined

  // With Ctrl too, since the browser's own zoom is of no use here. On a JIS keyboard + is on ;.
  if (key === "+" || key === "=" || key === ";") return () => zoomStep(viewport, 1)
  if (key === "-") return () => zoomStep(viewport, -1)
  if (key === "0") return () => viewport.fit()

  if (press.ctrlKey || press.metaKey) {
    if (key === "y" || (key === "z" && press.shiftKey)) return () => stage.redo()
    if (key === "z") return () => stage.undo()
    if (key === "a") return () => stage.selection.selectAll()
    return key === "d" && selected ? () => duplicateSelected(stage, selected) : undefined
  }

  if (selected && (key === "delete" || key === "backspace")) {
    return () => deleteSelected(stage, selected)
  }
  if (key === "pageup" || key === "pagedown")
    return () => turnPage(stage, key === "pageup" ? -1 : 1)
  const arrow = ARROWS[key]
  if (arrow && !selected) return () => viewport.panBy(-arrow.x * ARROW_PAN, -arrow.y * ARROW_PAN)
  if (arrow && selected) {
    const step = press.shiftKey ? 10 : 1
    return () => nudgeSelected(stage, selected, { x: arrow.x * step, y: arrow.y * step })
  }
  const entry = tools.find(each => each.key === key)
  return entry && (() => stage.choose(entry.tool))
}
