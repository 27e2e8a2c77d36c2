import { useEditor } from "@/lib/editor/context"
import type { Editor } from "@/lib/editor/editor"
import { createPreferences } from "@/lib/preferences/store"

import { DEFAULT_SETTINGS } from "./settings"
import { Stage } from "./stage"

export const useToolSettings = createPreferences("tools", DEFAULT_SETTINGS)

const stages = new WeakMap<Editor, Stage>()

export function stageOf(editor: Editor): Stage {
  const stage = stages.get(editor) ?? new Stage(editor, useToolSettings)
  stages.set(editor, stage)
  return stage
}

export function useStage(): Stage {
  return stageOf(useEditor())
}
