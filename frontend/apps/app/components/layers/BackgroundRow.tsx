import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { IconButton } from "@/components/kit/IconButton"
import { Text } from "@/components/kit/Text"
import { PageMenu } from "@/components/pages/PageMenu"
import { PagePreview } from "@/components/pages/PagePreview"
import { setBackgroundSheetOpen } from "@/lib/drawings/background-sheet"
import { useEditor, usePage } from "@/lib/editor/context"
import { useT } from "@/lib/layers/strings"

import { THUMBNAIL_SIZE } from "./LayerRow"

export function BackgroundRow(): ReactElement {
  const t = useT()
  const { myView } = useEditor()
  const page = usePage()
  const hidden = useStore(myView, view => view.backgroundHidden)
  const [open, setOpen] = useState(false)
  const isPaper = page.background.type === "blank"
  const name = t(isPaper ? "paper" : "background")
  const close = (): void => setOpen(false)
  return (
    <View className="min-h-16 flex-row items-center border-t border-border pl-12">
      <PagePreview page={page} layerId={null} size={THUMBNAIL_SIZE} />
      <Text variant="label" className="flex-1 pl-2">
        {name}
      </Text>
      <IconButton
        icon={hidden ? "eye-off-outline" : "eye-outline"}
        tone={hidden ? "muted" : "default"}
        label={t(hidden ? "show" : "hide", { name })}
        onPress={() => myView.setState({ backgroundHidden: !hidden })}
      />
      <IconButton
        icon="dots-vertical"
        label={t("options", { name })}
        onPress={() => (isPaper ? setOpen : setBackgroundSheetOpen)(true)}
      />
      {open && isPaper && <PageMenu page={page} onClose={close} />}
    </View>
  )
}
