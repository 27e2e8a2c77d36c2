import { updatePage } from "@sitenote/notebook/edit/pages"
import type { Vec } from "@sitenote/notebook/geometry/matrix"
import type { DrawingBackground } from "@sitenote/notebook/model/page"
import { type ReactElement, useState } from "react"
import { PixelRatio, View } from "react-native"

import { Button } from "@/components/kit/Button"
import { FieldError } from "@/components/kit/Field"
import { Text } from "@/components/kit/Text"
import { createViewport } from "@/lib/canvas/viewport"
import { aligned, areTooClose, previousRevision } from "@/lib/drawings/revisions"
import { useT } from "@/lib/drawings/strings"
import { useEditor, usePage } from "@/lib/editor/context"
import { useCommon } from "@/lib/i18n/common"
import { toast } from "@/lib/ui/toast"

import { SheetViewer } from "./SheetViewer"

const INSTRUCTIONS = ["firstTarget", "source", "secondTarget", "source"] as const

interface AlignViewProps {
  background: DrawingBackground
  onClose: () => void
}

/** The page moves under a fixed cross, since a finger would hide the very point it is choosing. */
export function AlignView({ background, onClose }: AlignViewProps): ReactElement {
  const t = useT()
  const common = useCommon()
  const editor = useEditor()
  const page = usePage()
  const [viewport] = useState(() => createViewport(PixelRatio.get()))
  const [points, setPoints] = useState<Vec[]>([])
  const [tooClose, setTooClose] = useState(false)
  const step = points.length
  const shown = (step % 2 === 0 && previousRevision(page)) || background

  function setPoint(): void {
    const point = viewport.toSheet({ x: viewport.size.width / 2, y: viewport.size.height / 2 })
    const partner = points[step - 2]
    const refused = partner !== undefined && areTooClose(page, partner, point)
    setTooClose(refused)
    if (refused) return
    const [firstTo, firstFrom, secondTo] = points
    if (!firstTo || !firstFrom || !secondTo) {
      if (step === 1) viewport.fit()
      return setPoints([...points, point])
    }
    const moved = aligned(
      background,
      { from: firstFrom, to: firstTo },
      { from: point, to: secondTo }
    )
    onClose()
    if (editor.commit([updatePage(page.id, { background: moved })])) toast.success(t("aligned"))
  }

  const footer = (
    <View className="gap-3">
      <Text role="status">{t(INSTRUCTIONS[step]!)}</Text>
      {tooClose && <FieldError message={t("tooClose")} />}
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={common("undo")}
          disabled={step === 0}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        <Button className="flex-1" icon="crosshairs" label={t("setPoint")} onPress={setPoint} />
      </View>
    </View>
  )
  return (
    <SheetViewer
      title={t("align")}
      subtitle={`${t("step", { step: step + 1 })} · ${t(shown === background ? "current" : "earlier")}`}
      onClose={onClose}
      viewport={viewport}
      page={{ ...page, background: shown, fade: 0 }}
      footer={footer}
    >
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="absolute h-px w-full bg-destructive" />
        <View className="absolute h-full w-px bg-destructive" />
        <View className="size-12 rounded-full border-2 border-destructive" />
      </View>
    </SheetViewer>
  )
}
