import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { surfaceTones, type StatusTone } from "@/lib/theme/tone"
import { cn } from "@/lib/ui/cn"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface BannerProps {
  message: string
  icon?: IconName
  tone?: StatusTone
  action?: { label: string; onPress: () => void }
  className?: string
}

/** A lasting notice, as wide as its parent. */
export function Banner({
  message,
  icon = "information-outline",
  tone = "default",
  action,
  className,
}: BannerProps): ReactElement {
  return (
    <View className={cn("flex-row items-center gap-2 pl-4", surfaceTones[tone], className)}>
      <Icon name={icon} size={18} tone={tone} />
      <Text
        role="status"
        aria-live="polite"
        variant="caption"
        tone={tone}
        className="flex-1 py-2 pr-4"
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-ml-4 min-h-12 justify-center px-4 active:opacity-60"
        >
          <Text variant="caption" tone={tone} bold className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
