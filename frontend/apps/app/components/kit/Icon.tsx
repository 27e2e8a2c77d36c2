import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useThemeColors, type ThemeColors } from "@/lib/theme/colors"
import type { Tone } from "@/lib/theme/tone"

/** Choose the `-outline` name wherever the family has one. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

const tokens: Record<Tone, keyof ThemeColors> = {
  default: "foreground",
  muted: "mutedForeground",
  inverse: "primaryForeground",
  destructive: "destructive",
  warning: "warning",
  success: "success",
}

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
  /** For colours that are content, such as a pen's. */
  color?: string
}

export function Icon({ name, size = 24, tone = "default", color }: IconProps): ReactElement {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? colors[tokens[tone]]} />
    </View>
  )
}
