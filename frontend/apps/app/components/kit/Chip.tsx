import type { ReactElement } from "react"
import { Pressable, View, type PressableProps } from "react-native"

import { cn } from "@/lib/ui/cn"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface ChipProps extends Omit<PressableProps, "children"> {
  label: string
  icon?: IconName
  selected?: boolean
}

/** A small filter or suggestion. It looks 36 pt tall and takes presses over 48. */
export function Chip({ label, icon, selected, className, ...props }: ChipProps): ReactElement {
  const tone = selected ? "inverse" : "default"
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className={cn(
        "min-h-12 max-w-full justify-center rounded-full active:opacity-60",
        props.disabled && "opacity-40",
        className
      )}
      {...props}
    >
      <View
        className={cn(
          "min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3.5",
          selected ? "bg-primary" : "bg-muted"
        )}
      >
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
