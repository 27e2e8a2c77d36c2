import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"

import { cn } from "@/lib/ui/cn"

/** A row of buttons that floats over the page. */
export function Pill({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cn("flex-row items-center rounded-full border border-border bg-muted", className)}
      {...props}
    />
  )
}

export function Divider(): ReactElement {
  return <View className="mx-1 h-6 w-px bg-outline opacity-50" />
}

/** A panel that floats over the page. */
export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cn("overflow-hidden rounded-2xl border border-outline bg-background", className)}
      {...props}
    />
  )
}
