import { router } from "expo-router"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { Icon } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { useSaveState } from "@/lib/sync/use-save-state"
import { useIsWide } from "@/lib/ui/layout"

import { saveLooks } from "./save-looks"
import { useT } from "./strings"

/** Where one note's writing is, or without `noteId` the whole device's. It opens the details. */
export function SyncIndicator({ noteId }: { noteId?: string }): ReactElement {
  const t = useT()
  const wide = useIsWide()
  const state = useSaveState(noteId)
  const { icon, tone } = saveLooks[state]
  return (
    <Pressable
      role="button"
      aria-label={t(state)}
      onPress={() => router.push("/sync")}
      className="h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3 active:bg-muted"
    >
      {wide && (
        <Text variant="caption" tone={tone}>
          {t(state)}
        </Text>
      )}
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  )
}
