import type { DrawingBackground } from "@sitenote/notebook/model/page"
import { type ReactElement, useState } from "react"
import { PixelRatio, View } from "react-native"

import { Icon } from "@/components/kit/Icon"
import { Segmented } from "@/components/kit/Segmented"
import { Text } from "@/components/kit/Text"
import { createViewport } from "@/lib/canvas/viewport"
import { useT } from "@/lib/drawings/strings"
import { usePage } from "@/lib/editor/context"
import { LAYER_TAGS } from "@/lib/layers/my-view"

import { SheetViewer } from "./SheetViewer"

const SIDES = ["earlier", "changes", "current"] as const

interface CompareViewProps {
  earlier: DrawingBackground
  onClose: () => void
}

/** Two revisions in one view: each alone, or overlaid with their differences tinted. */
export function CompareView({ earlier, onClose }: CompareViewProps): ReactElement {
  const t = useT()
  const page = usePage()
  const [viewport] = useState(() => createViewport(PixelRatio.get()))
  const [side, setSide] = useState<(typeof SIDES)[number]>("changes")
  const footer = (
    <View className="gap-3">
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="minus-box" color={LAYER_TAGS.red} />
        <Text className="pr-4">{t("removed")}</Text>
        <Icon name="plus-box" color={LAYER_TAGS.blue} />
        <Text>{t("added")}</Text>
      </View>
      <Segmented
        label={t("show")}
        hideLabel
        value={side}
        onChange={setSide}
        options={SIDES.map(value => ({ value, label: t(value) }))}
      />
    </View>
  )
  return (
    <SheetViewer
      title={t("compareTitle")}
      onClose={onClose}
      viewport={viewport}
      page={{ ...page, fade: 0, background: side === "earlier" ? earlier : page.background }}
      since={side === "changes" ? earlier : undefined}
      footer={footer}
    />
  )
}
