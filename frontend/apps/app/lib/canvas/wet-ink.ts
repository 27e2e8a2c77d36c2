import type { WetStroke } from "@sitenote/client/notes/open-note"
import { createStore, type StoreApi } from "zustand/vanilla"

/** My stroke while the pen is down. Commit it, then `clear` in the same tick: one frame does both. */
export interface WetInk {
  readonly stroke: StoreApi<WetStroke | null>
  /** Call as the stroke grows. `points` may be the same array each time. */
  show(stroke: WetStroke): void
  clear(): void
}

export function createWetInk(): WetInk {
  const stroke = createStore<WetStroke | null>(() => null)
  return {
    stroke,
    show: current => stroke.setState({ ...current }, true),
    clear: () => stroke.setState(null, true),
  }
}
