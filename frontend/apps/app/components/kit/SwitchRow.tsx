import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { cn } from "@/lib/ui/cn"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface SwitchRowProps {
  label: string
  description?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  className?: string
}

/** The whole row is the switch, which makes it a target for a gloved hand. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
  className,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn(
        "min-h-14 flex-row items-center gap-4 px-4 py-2 active:bg-muted",
        disabled && "opacity-50",
        className
      )}
    >
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Text>{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
      <View
        className={cn(
          "h-7 w-12 justify-center rounded-full border-2",
          value ? "items-end border-primary bg-primary px-0.5" : "border-outline bg-muted px-1"
        )}
      >
        <View
          className={cn("rounded-full", value ? "size-5 bg-background" : "size-4 bg-outline")}
        />
      </View>
    </Pressable>
  )
}
