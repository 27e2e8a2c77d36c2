import type { Matrix } from "@sitenote/notebook/geometry/matrix"
import { useSyncExternalStore } from "react"

import type { Viewport } from "@/lib/canvas/viewport"

/** Renders on every frame of a pan, so it belongs in small overlays that are seldom mounted. */
export const useViewMatrix = (viewport: Viewport): Matrix =>
  useSyncExternalStore(viewport.subscribe, () => viewport.matrix)
