import type { ReactElement } from "react"
import { ActivityIndicator, Pressable, type PressableProps } from "react-native"

import { useThemeColors } from "@/lib/theme/colors"
import { cn } from "@/lib/ui/cn"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

const variants = {
  primary: { classes: "bg-primary active:opacity-75", tone: "inverse" },
  outline: { classes: "border border-border bg-background active:bg-muted", tone: "default" },
  ghost: { classes: "active:bg-muted", tone: "default" },
  destructive: { classes: "bg-destructive active:opacity-75", tone: "inverse" },
} as const

export interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string
  icon?: IconName
  variant?: keyof typeof variants
  /** Shows a spinner and ignores presses. */
  busy?: boolean
}

export function Button({
  label,
  icon,
  variant = "primary",
  busy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const colors = useThemeColors()
  const { classes, tone } = variants[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2",
        classes,
        disabled && "opacity-40",
        className
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator
          color={tone === "inverse" ? colors.primaryForeground : colors.foreground}
        />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="label" bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
