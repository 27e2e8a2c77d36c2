import { isOnPaper } from "./paper"
import type { Stage } from "./stage"
import type { Tool, ToolPoint } from "./tool"

/** Edits the text under the tap. On blank paper it ends the text being typed, or begins one. */
function tap(stage: Stage, at: ToolPoint): void {
  const { scene, typing } = stage
  const editable = stage.editable()
  const wasTyping = typing.state.getState() !== null
  const item = stage.itemAt(at, each => each.kind === "text" && editable(each))
  typing.finish()
  const now = item && scene?.entryOf(item.id)?.item
  if (now?.kind === "text") typing.edit(now)
  else if (!wasTyping && isOnPaper(stage.editor.viewport.page, at)) typing.start(at)
}

export const text: Tool = {
  begin: (stage, start) => ({ move() {}, commit: () => tap(stage, start), exit() {} }),
  tap,
  types: true,
}
