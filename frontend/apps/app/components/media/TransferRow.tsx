import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/kit/Icon"
import { ProgressBar } from "@/components/kit/ProgressBar"
import { Text } from "@/components/kit/Text"
import { useT } from "@/lib/media/strings"

interface TransferRowProps {
  name: string
  status: string
  icon: IconName
  failed?: boolean
  /** From 0 to 1. */
  progress?: number
  /** Its buttons. */
  children?: ReactNode
}

export function TransferRow(props: TransferRowProps): ReactElement {
  const { name, status, icon, failed, progress, children } = props
  const t = useT()
  const tone = failed ? "destructive" : "muted"
  return (
    <View className="min-h-12 flex-row items-center gap-3 border-b border-border bg-background pl-4 pr-1">
      <Icon name={failed ? "alert-circle-outline" : icon} size={20} tone={tone} />
      <View className="flex-1 gap-0.5 py-1.5 pr-3">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone={tone} role={failed ? "alert" : "status"}>
          {status}
        </Text>
        {progress !== undefined && <ProgressBar label={t("progress", { name })} value={progress} />}
      </View>
      {children}
    </View>
  )
}
