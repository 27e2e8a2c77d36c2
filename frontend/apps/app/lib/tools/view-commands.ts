import type { Viewport } from "@/lib/canvas/viewport"

const ZOOM_STEP = Math.SQRT2

/** One step in (1) or out (-1), about the middle of the screen. Out past the last step is the whole page. */
export function zoomStep(viewport: Viewport, direction: 1 | -1): void {
  const { size, view, fitScale } = viewport
  const factor = ZOOM_STEP ** direction
  if (view.scale * factor <= fitScale * 1.001) viewport.fit()
  else viewport.zoomAbout({ x: size.width / 2, y: size.height / 2 }, factor)
}
