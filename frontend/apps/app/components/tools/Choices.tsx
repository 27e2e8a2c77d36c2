import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Text } from "@/components/kit/Text"
import type { ColorName } from "@/lib/tools/settings"
import { useT } from "@/lib/tools/strings"
import { cn } from "@/lib/ui/cn"

interface CellProps {
  label: string
  chosen: boolean
  onPress: () => void
  children: ReactNode
}

/** A round 48 pt choice. A ring, not a colour, shows that it is chosen. */
export function Cell({ label, chosen, onPress, children }: CellProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      className="size-12 items-center justify-center rounded-full active:bg-border"
    >
      <View
        className={cn(
          "size-10 items-center justify-center rounded-full border-2",
          chosen ? "border-foreground" : "border-transparent"
        )}
      >
        {children}
      </View>
    </Pressable>
  )
}

export function Dot({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <View
      className="rounded-full border border-outline dark:border-muted-foreground"
      style={{ width: size, height: size, backgroundColor: color }}
    />
  )
}

interface CellsProps {
  label: string
  /** Shown opposite the label. */
  value?: string
  hideLabel?: boolean
  children: ReactNode
}

/** Six cells to a row. */
export function Cells({ label, value, hideLabel, children }: CellsProps): ReactElement {
  return (
    <View>
      {!hideLabel && (
        <View className="flex-row justify-between">
          <Text variant="caption" tone="default" bold>
            {label}
          </Text>
          {!!value && <Text variant="caption">{value}</Text>}
        </View>
      )}
      <View role="radiogroup" aria-label={label} className="w-72 flex-row flex-wrap self-center">
        {children}
      </View>
    </View>
  )
}

interface SwatchesProps {
  colors: Partial<Record<ColorName, string>>
  value: string | undefined
  onChange: (color: string) => void
  hideLabel?: boolean
}

export function Swatches({ colors, value, onChange, hideLabel }: SwatchesProps): ReactElement {
  const t = useT()
  const entries = Object.entries(colors) as [ColorName, string][]
  const chosen = entries.find(([, color]) => color === value)?.[0]
  return (
    <Cells label={t("color")} value={chosen && t(chosen)} hideLabel={hideLabel}>
      {entries.map(([name, color]) => (
        <Cell key={name} label={t(name)} chosen={name === chosen} onPress={() => onChange(color)}>
          <Dot color={color} size={28} />
        </Cell>
      ))}
    </Cells>
  )
}
