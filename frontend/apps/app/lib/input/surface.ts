import type { Vec } from "@sitenote/notebook/geometry/matrix"

import type { PointerArbiter } from "./arbiter"

/** What both twins of `PointerSurface` take. The last three matter only with a mouse. */
export interface PointerSurfaceProps {
  arbiter: PointerArbiter
  label: string
  testID: string
  cursor?: "crosshair" | "text" | "default"
  /** Null once the pointer has left. */
  onHover?: (at: Vec | null) => void
  /** Takes what lies under `from` to `to`, enlarged by `factor`. */
  onWheel?: (from: Vec, to: Vec, factor: number) => void
}
