import type { Vec } from "@sitenote/notebook/geometry/matrix"

import type { Stage } from "./stage"

/** A pointer's position on the sheet. */
export interface ToolPoint extends Vec {
  pressure?: number
  time: number
  /** The sheet points in one screen point, for sizes that must feel alike at every zoom. */
  unit: number
}

/** A tool at work, from the pointer's landing to its lift. */
export interface Gesture {
  move(points: readonly ToolPoint[]): void
  /** The pointer lifted. Not called if the gesture is cancelled. */
  commit(): void
  /** The one way out: always called, once and last, to take away whatever was previewed. */
  exit(): void
}

export interface Tool {
  /** Null if there is nothing to do here. */
  begin(stage: Stage, start: ToolPoint): Gesture | null
  /** A tap by a finger that does not draw. */
  tap?(stage: Stage, at: ToolPoint): void
  /** Whether a finger works the tool here even though it does not draw, as on a handle. */
  takesFinger?(stage: Stage, at: ToolPoint): boolean
  /** It deals with text being typed itself. Before any other tool works, that text is saved. */
  types?: true
}

/** A pointer that strays no further than this, in screen points, has tapped. */
export const TAP_SLOP = 8
