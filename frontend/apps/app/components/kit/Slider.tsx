import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { cn } from "@/lib/ui/cn"

import { adjustable } from "./adjustable"
import { Text } from "./Text"

const THUMB = 24

interface SliderProps {
  label: string
  hideLabel?: boolean
  value: number
  min: number
  max: number
  step: number
  /** Called throughout a drag. */
  onChange?: (value: number) => void
  /** Called once, when the finger lifts. */
  onCommit?: (value: number) => void
  format?: (value: number) => string
  disabled?: boolean
  className?: string
}

export function Slider({
  label,
  hideLabel,
  value,
  min,
  max,
  step,
  onChange,
  onCommit,
  format = String,
  disabled = false,
  className,
}: SliderProps): ReactElement {
  const [travel, setTravel] = useState(1)
  const [dragged, setDragged] = useState<number | null>(null)
  const shown = dragged ?? value
  const offset = max > min ? ((shown - min) / (max - min)) * travel : 0

  const snap = (raw: number) =>
    Math.min(max, Math.max(min, Number((min + Math.round((raw - min) / step) * step).toFixed(6))))
  const valueAt = (x: number) => snap(min + ((x - THUMB / 2) / travel) * (max - min))
  const commit = (next: number) => {
    if (disabled) return
    onChange?.(next)
    onCommit?.(next)
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => {
      setDragged(valueAt(x))
      onChange?.(valueAt(x))
    })
    .onEnd(({ x }) => commit(valueAt(x)))
    .onFinalize(() => setDragged(null))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commit(valueAt(x)))

  return (
    <View className={cn(disabled && "opacity-50", className)}>
      {!hideLabel && (
        <View className="flex-row justify-between gap-4">
          <Text variant="caption" tone="default" bold>
            {label}
          </Text>
          <Text variant="caption">{format(shown)}</Text>
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          role="slider"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-valuetext={format(shown)}
          {...adjustable(direction => commit(snap(value + direction * step)))}
          collapsable={false}
          onLayout={event => setTravel(Math.max(1, event.nativeEvent.layout.width - THUMB))}
          className="h-12 justify-center rounded-lg"
        >
          <View className="h-1 rounded-full bg-border">
            <View className="h-1 rounded-full bg-primary" style={{ width: offset + THUMB / 2 }} />
          </View>
          <View
            className="absolute rounded-full border-2 border-primary bg-background"
            style={{ left: offset, width: THUMB, height: THUMB }}
          />
        </View>
      </GestureDetector>
    </View>
  )
}
