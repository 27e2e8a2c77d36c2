import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import mark from "@/assets/mark.json"
import { useThemeColors } from "@/lib/theme/colors"

/** The app's icon: a hard hat over a line of handwriting. */
export function Mark({ size }: { size: number }): ReactElement {
  const { primaryForeground } = useThemeColors()
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * 0.22 }}
    >
      <Svg width={size * 0.76} height={size * 0.76} viewBox="0 0 64 64">
        {mark.map(({ d, width }) => (
          <Path
            key={d}
            d={d}
            fill="none"
            stroke={primaryForeground}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  )
}
