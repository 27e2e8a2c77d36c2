import type { Vec } from "@sitenote/notebook/geometry/matrix"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { DrawingCanvas } from "@/components/drawings/DrawingCanvas"
import type { Viewport } from "@/lib/canvas/viewport"
import { usePage, usePageLook, usePageScene } from "@/lib/editor/context"
import { eraser } from "@/lib/tools/eraser"
import { toolPoint, type Surface } from "@/lib/tools/surfaces"
import { useStage } from "@/lib/tools/use-stage"

import { Guides } from "./Guides"
import { PointerSurface } from "./PointerSurface"

interface PaperProps {
  viewport: Viewport
  surface: Surface
  label: string
  testID: string
}

/** The current page through one viewport, ready to be written on. */
export function Paper({ viewport, surface, label, testID }: PaperProps): ReactElement {
  const stage = useStage()
  const { note } = stage.editor
  const page = usePage()
  const look = usePageLook()
  const scene = usePageScene(page.id)
  const tool = useStore(stage.state, state => state.tool)

  function outlineEraser(at: Vec | null): void {
    if (tool !== eraser || stage.isWorking) return
    stage.guides.setState({ eraser: at && toolPoint(viewport, { ...at, time: 0 }) })
  }

  return (
    <>
      <DrawingCanvas
        {...{ page, scene, look, viewport, note }}
        preview={stage.preview}
        wetInk={stage.wetInk}
      />
      <PointerSurface
        {...{ label, testID }}
        arbiter={surface.arbiter}
        cursor={tool.types ? "text" : "crosshair"}
        onHover={outlineEraser}
        onWheel={(from, to, factor) => surface.view.drag(from, to, factor)}
      />
      <Guides viewport={viewport} />
    </>
  )
}
