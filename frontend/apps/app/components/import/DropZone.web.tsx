import { useFocusEffect } from "expo-router"
import { type ReactElement, useCallback, useState } from "react"
import { View } from "react-native"

import { Icon } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { useT } from "@/lib/import/strings"
import { toast } from "@/lib/ui/toast"

import type { DropZoneProps } from "./DropZone"

const carriesFiles = (event: DragEvent): boolean => !!event.dataTransfer?.types.includes("Files")

const isTyping = ({ target }: Event): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement

/** While its screen is in front, takes files dropped or pasted anywhere in the window. */
export function DropZone({ onFiles }: DropZoneProps): ReactElement | null {
  const t = useT()
  const [hovering, setHovering] = useState(false)

  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController()
      const on = <Type extends keyof WindowEventMap>(
        type: Type,
        listener: (event: WindowEventMap[Type]) => void
      ) => window.addEventListener(type, listener, { signal: listening.signal })

      function take(event: Event, list: FileList | undefined): void {
        setHovering(false)
        if (!list?.length) return
        event.preventDefault()
        const files = [...list].map(blob => ({
          blob,
          name: blob.name,
          sizeBytes: blob.size,
          mimeType: blob.type,
          uri: URL.createObjectURL(blob),
        }))
        onFiles(files)
          .catch(toast.error)
          .finally(() => files.forEach(({ uri }) => URL.revokeObjectURL(uri)))
      }

      on("dragover", event => {
        if (!carriesFiles(event)) return
        event.preventDefault()
        setHovering(true)
      })
      on("dragleave", event => event.relatedTarget === null && setHovering(false))
      on("drop", event => take(event, event.dataTransfer?.files))
      on("paste", event => !isTyping(event) && take(event, event.clipboardData?.files))
      return () => listening.abort()
    }, [onFiles])
  )

  if (!hovering) return null
  return (
    <View className="pointer-events-none absolute inset-2 z-50 items-center justify-center gap-2 rounded-lg border-2 border-dashed border-primary bg-background/90">
      <Icon name="tray-arrow-down" size={40} />
      <Text variant="heading">{t("drop")}</Text>
    </View>
  )
}
