import type { DrawingBackground, Page } from "@sitenote/notebook/model/page"
import { type ReactElement, type ReactNode, useState } from "react"
import { Modal, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { IconButton } from "@/components/kit/IconButton"
import { Screen } from "@/components/kit/Screen"
import { PointerSurface } from "@/components/tools/PointerSurface"
import { useScene } from "@/lib/canvas/use-scene"
import type { Viewport } from "@/lib/canvas/viewport"
import { useT } from "@/lib/drawings/strings"
import { viewOnlyArbiter } from "@/lib/drawings/view-only"
import { useEditor, usePageLook } from "@/lib/editor/context"
import { ViewportMover } from "@/lib/tools/view-mover"

import { DrawingCanvas } from "./DrawingCanvas"

interface SheetViewerProps {
  title: string
  subtitle?: string
  onClose: () => void
  viewport: Viewport
  /** The editor's page, perhaps with another background. */
  page: Page
  since?: DrawingBackground
  footer: ReactNode
  /** Drawn over the page. */
  children?: ReactNode
}

const ZOOM_STEP = 2

/** The page over the whole screen, where it can be moved and zoomed but not written on. */
export function SheetViewer(props: SheetViewerProps): ReactElement {
  const { title, subtitle, onClose, viewport, page, since, footer, children } = props
  const t = useT()
  const scene = useScene(useEditor().replica, page.id)
  const look = { ...usePageLook(), background: true }
  const [mover] = useState(() => new ViewportMover(viewport, { coasts: false }))
  const [arbiter] = useState(() => viewOnlyArbiter(mover))
  const zoom = (factor: number) =>
    viewport.zoomAbout({ x: viewport.size.width / 2, y: viewport.size.height / 2 }, factor)
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <Screen title={title} subtitle={subtitle} leading="back" onBack={onClose} footer={footer}>
            <View className="flex-1 overflow-hidden bg-desk">
              <DrawingCanvas {...{ page, scene, look, viewport, since }} />
              {children}
              <PointerSurface
                arbiter={arbiter}
                label={t("drawing")}
                testID="sheet-viewer"
                cursor="default"
                onWheel={(from, to, factor) => mover.drag(from, to, factor)}
              />
              <View className="absolute bottom-3 right-3 rounded-lg border border-border bg-background">
                <IconButton icon="plus" label={t("zoomIn")} onPress={() => zoom(ZOOM_STEP)} />
                <IconButton icon="minus" label={t("zoomOut")} onPress={() => zoom(1 / ZOOM_STEP)} />
              </View>
            </View>
          </Screen>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  )
}
