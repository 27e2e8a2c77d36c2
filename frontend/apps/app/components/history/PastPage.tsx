import { type Moment, replay } from "@sitenote/notebook/edit/history"
import { PageScene } from "@sitenote/notebook/scene/page-scene"
import { liveLayers } from "@sitenote/notebook/state/outline"
import { useMemo, useState, type ReactElement } from "react"

import { DrawingCanvas } from "@/components/drawings/DrawingCanvas"
import { createViewport } from "@/lib/canvas/viewport"
import { useEditor } from "@/lib/editor/context"
import { DEFAULT_VIEW, lookOf } from "@/lib/layers/my-view"

interface PastPageProps {
  pageId: string
  moments: readonly Moment[]
  /** How many of the moments have happened. */
  count: number
}

export function PastPage({ pageId, moments, count }: PastPageProps): ReactElement {
  const readerId = useEditor().replica.writer.id
  const [viewport] = useState(() => createViewport())
  const past = useMemo(() => {
    const { outline, content } = replay(moments.slice(0, count))
    const page = outline.pages.get(pageId)!
    const look = lookOf(DEFAULT_VIEW, liveLayers(outline, pageId, readerId))
    return { page, look, scene: new PageScene(page, content) }
  }, [pageId, readerId, moments, count])
  return <DrawingCanvas {...past} viewport={viewport} />
}
