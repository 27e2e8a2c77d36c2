import type { ReactElement } from "react"
import { View } from "react-native"

import { cn } from "@/lib/ui/cn"

import { Text } from "./Text"

interface AvatarProps {
  name: string
  size?: number
  /** A ring in the colour that marks this person on the page. */
  color?: string
  className?: string
}

/** Two initials for a Latin name; the first character for a Japanese one. */
function initialsOf(name: string): string {
  const firsts = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? "")
  return firsts
    .slice(0, /^[a-z]/i.test(name) ? 2 : 1)
    .join("")
    .toUpperCase()
}

export function Avatar({ name, size = 32, color, className }: AvatarProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      className={cn("items-center justify-center rounded-full bg-muted", className)}
      style={{ width: size, height: size, borderColor: color, borderWidth: color ? 2 : 0 }}
    >
      <Text bold allowFontScaling={false} style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}>
        {initialsOf(name)}
      </Text>
    </View>
  )
}
