import type { Page } from "@sitenote/notebook/model/page"
import { useMemo, type ReactElement } from "react"
import { View } from "react-native"

import { DrawingThumbnail } from "@/components/drawings/DrawingCanvas"
import { usePageLook, usePageScene } from "@/lib/editor/context"

interface PagePreviewProps {
  page: Page
  size: number
  /** This layer alone, or for null the background alone. Otherwise the page as I see it. */
  layerId?: string | null
}

export function PagePreview({ page, size, layerId }: PagePreviewProps): ReactElement {
  const scene = usePageScene(page.id)
  const seen = usePageLook(page.id)
  const alone = useMemo(() => {
    const layers = layerId ? [{ id: layerId, opacity: 1, tint: null }] : []
    return { layers, authorId: null, background: !layerId }
  }, [layerId])
  const look = layerId === undefined ? seen : alone
  return (
    <View className="rounded-sm bg-desk p-px">
      <DrawingThumbnail page={page} scene={scene} look={look} width={size} height={size} />
    </View>
  )
}
