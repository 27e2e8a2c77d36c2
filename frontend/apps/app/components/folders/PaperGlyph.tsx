import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/kit/Icon"

/** Stands for a note at the head of its row. */
export function PaperGlyph(): ReactElement {
  return (
    <View className="h-[52px] w-10 items-center justify-center rounded-md border border-border bg-muted">
      <Icon name="draw" size={22} tone="muted" />
    </View>
  )
}
