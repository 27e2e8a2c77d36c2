import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { cn } from "@/lib/ui/cn"

export interface PanelButtonProps {
  open: boolean
  onPress: () => void
}

/** A small button that floats over the page and opens a panel. It takes presses over 48 pt. */
export function StageButton({
  label,
  open,
  onPress,
  children,
}: PanelButtonProps & { label: string; children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={open}
      onPress={onPress}
      className="h-12 shrink justify-center rounded-full active:opacity-60"
    >
      <View
        className={cn(
          "h-10 max-w-64 flex-row items-center gap-1.5 rounded-full border bg-background px-3",
          open ? "border-foreground" : "border-border"
        )}
      >
        {children}
      </View>
    </Pressable>
  )
}
