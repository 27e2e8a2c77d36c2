import type { ReactElement } from "react"
import { View } from "react-native"

import { surfaceTones, type StatusTone } from "@/lib/theme/tone"
import { cn } from "@/lib/ui/cn"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface BadgeProps {
  label: string
  icon?: IconName
  tone?: StatusTone
  className?: string
}

export function Badge({ label, icon, tone = "muted", className }: BadgeProps): ReactElement {
  return (
    <View
      className={cn(
        "flex-row items-center gap-1 rounded-md px-2 py-0.5",
        surfaceTones[tone],
        className
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  )
}
