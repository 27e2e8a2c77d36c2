import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { cn } from "@/lib/ui/cn"

import { Icon } from "./Icon"
import { Text } from "./Text"

export interface FieldProps {
  label: string
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean
  hint?: string
  error?: string
  className?: string
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={cn("gap-1.5", className)}>
      {!hideLabel && (
        <Text variant="caption" tone="default" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  )
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" className="flex-row gap-1">
      <Icon name="alert-circle-outline" size={18} tone="destructive" />
      <Text variant="caption" tone="destructive" className="flex-1">
        {message}
      </Text>
    </View>
  )
}
