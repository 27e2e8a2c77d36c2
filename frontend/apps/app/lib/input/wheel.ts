import type { Vec } from "@sitenote/notebook/geometry/matrix"

const PIXELS_BY_MODE = [1, 16, 400]
/** A mouse wheel's notch is ten times a trackpad's step, which would zoom in leaps. */
const MAX_ZOOM_STEP = 25

export type Wheel = Pick<
  WheelEvent,
  "deltaX" | "deltaY" | "deltaMode" | "ctrlKey" | "metaKey" | "shiftKey"
>

/** How a wheel event moves the page. Browsers report a trackpad pinch as a wheel with Ctrl. */
export function readWheel(wheel: Wheel): { shift: Vec; factor: number } {
  const unit = PIXELS_BY_MODE[wheel.deltaMode] ?? 1
  const [x, y] = [-wheel.deltaX * unit, -wheel.deltaY * unit]
  if (wheel.ctrlKey || wheel.metaKey) {
    const step = Math.max(-MAX_ZOOM_STEP, Math.min(MAX_ZOOM_STEP, y))
    return { shift: { x: 0, y: 0 }, factor: Math.exp(step / 100) }
  }
  return { shift: wheel.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y }, factor: 1 }
}
