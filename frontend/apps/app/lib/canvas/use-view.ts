import type { Box } from "@sitenote/notebook/geometry/box"
import { useEffect, useState } from "react"

import type { Viewport } from "./viewport"

const WHILE_MOVING_MS = 200

export interface SettledView {
  /** The visible part of the sheet. */
  box: Box
  scale: number
}

const read = (viewport: Viewport): SettledView => ({
  box: viewport.visibleBox(),
  scale: viewport.view.scale,
})

/** The view at rest, and a few times a second while it moves: often enough to load what it needs. */
export function useSettledView(viewport: Viewport): SettledView {
  const [view, setView] = useState(() => read(viewport))
  useEffect(() => {
    let readAt = 0
    const refresh = (): void => setView(read(viewport))
    const stopSettled = viewport.onSettled(refresh)
    const stopMoving = viewport.subscribe(() => {
      if (Date.now() - readAt < WHILE_MOVING_MS) return
      readAt = Date.now()
      refresh()
    })
    refresh()
    return () => {
      stopSettled()
      stopMoving()
    }
  }, [viewport])
  return view
}
