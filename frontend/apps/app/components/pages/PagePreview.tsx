import type { Page } from "@sitenote/notebook/model/page"
import { useEffect, useMemo, type ReactElement } from "react"
import { View } from "react-native"

import { DrawingThumbnail } from "@/components/drawings/DrawingCanvas"
import { useScene } from "@/lib/canvas/use-scene"
import { useEditor, usePageLook } from "@/lib/editor/context"

interface PagePreviewProps {
  page: Page
  size: number
  /** This layer alone, or for null the background alone. Otherwise the page as I see it. */
  layerId?: string | null
}

export function PagePreview({ page, size, layerId }: PagePreviewProps): ReactElement {
  const { note, replica } = useEditor()
  const scene = useScene(replica, page.id)
  const seen = usePageLook(page.id)
  const alone = useMemo(() => {
    const layers = layerId ? [{ id: layerId, opacity: 1, tint: null }] : []
    return { layers, authorId: null, background: !layerId }
  }, [layerId])
  useEffect(() => {
    void note.loadPage(page.id)
  }, [note, page.id])
  const look = layerId === undefined ? seen : alone
  return (
    <View className="rounded-sm bg-desk p-px">
      <DrawingThumbnail page={page} scene={scene} look={look} width={size} height={size} />
    </View>
  )
}
