import { useFocusEffect } from "expo-router"
import { useCallback } from "react"

import { isForSomethingElse } from "@/lib/input/keyboard-focus"

import { copySelected, cutSelected, paste } from "./clipboard"
import { commandFor, type ToolKey } from "./shortcuts"
import type { Stage } from "./stage"

function listen(stage: Stage, tools: readonly ToolKey[]): () => void {
  const listening = new AbortController()
  const on = <Type extends keyof DocumentEventMap>(
    type: Type,
    listener: (event: DocumentEventMap[Type]) => void
  ) =>
    document.addEventListener(type, event => isForSomethingElse(event) || listener(event), {
      signal: listening.signal,
    })

  on("keydown", event => {
    const command = commandFor(stage, event, tools)
    if (command) event.preventDefault()
    command?.()
  })
  for (const type of ["copy", "cut"] as const) {
    on(type, event => {
      const selected = stage.selection.current
      if (!selected || stage.isWorking) return
      if (!(type === "cut" ? cutSelected : copySelected)(stage, selected)) return
      // An empty marker displaces any picture copied earlier, which the next paste would import.
      event.clipboardData?.setData("application/x-sitenote-items", "1")
      event.preventDefault()
    })
  }
  on("paste", event => {
    if (!event.clipboardData?.files.length && !stage.isWorking) paste(stage)
  })
  return () => listening.abort()
}

/** An editor that another screen covers stays mounted, and must not hear Delete or Undo. */
export function useShortcuts(stage: Stage, tools: readonly ToolKey[]): void {
  useFocusEffect(useCallback(() => listen(stage, tools), [stage, tools]))
}
