import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"

import { useThemeColors } from "@/lib/theme/colors"

const columnsAt = [70, 180, 290]
const rowsAt = [70, 170, 270]

const gridLines = [...columnsAt.map(x => `M${x} 30V310`), ...rowsAt.map(y => `M30 ${y}H335`)].join(
  ""
)
const columns = columnsAt.flatMap(x => rowsAt.map(y => `M${x - 6} ${y - 6}h12v12h-12z`)).join("")
const walls =
  "M70 70H100M150 70H210M260 70H290V200M290 240V270H160M126 270H70V70M180 70V120M180 150V170H70M180 270V226H236"
const fittings = [
  "M100 68h50v4h-50zM210 68h50v4h-50zM288 200h4v40h-4z",
  "M180 120h-30a30 30 0 0 0 30 30M126 270v-34a34 34 0 0 1 34 34",
  "M188 226v44M196 226v44M204 226v44M212 226v44M220 226v44M228 226v44M236 226v44",
  "M70 298H290M66 302l8-8M176 302l8-8M286 302l8-8",
].join("")
const correction = [
  "M304 152c-9-12-33-10-39 8-6 19 10 35 27 33 19-2 28-22 17-37-5-7-14-10-23-9",
  "M226 136c9 13 18 20 31 24m-12 3 12-3-7-10",
  "M203 103c3-7 12-5 10 1-1 3-4 4-6 5 9-2 10 10 0 11-2 0-4-1-5-2",
  "M226 100c-8 1-10 19-2 19s10-19 1-19M243 98c-8 1-10 19-2 19s10-19 1-19",
  "M200 127c16-3 33-4 52-4",
].join("")
const approval =
  "M98 104c-13 1-15 25-2 25s15-26 0-25M116 102l-2 26M130 103c-4 6-9 11-14 13 6 2 10 7 14 12M90 212l9 11c6-12 14-22 25-31"

/** A floor plan that two people have marked up: what the app is for, at a glance. */
export function PlanSketch(): ReactElement {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="absolute inset-4">
      <Svg width="100%" height="100%" viewBox="0 0 350 320">
        <G fill="none" stroke={colors.outline} strokeWidth={0.6}>
          <Path d={gridLines} strokeDasharray="12 3 2 3" />
          {columnsAt.map(x => (
            <Circle key={x} cx={x} cy={22} r={8} />
          ))}
          {rowsAt.map(y => (
            <Circle key={y} cx={22} cy={y} r={8} />
          ))}
          <Path d={fittings} strokeWidth={0.9} />
        </G>
        <Path d={walls} fill="none" stroke={colors.mutedForeground} strokeWidth={3} />
        <Path d={columns} fill={colors.mutedForeground} />
        <G fill="none" strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
          <Path d={correction} stroke={colors.destructive} />
          <Path d={approval} stroke={colors.success} />
        </G>
      </Svg>
    </View>
  )
}
