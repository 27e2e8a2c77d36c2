import { useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated"

import { useCommon } from "@/lib/i18n/common"

import { ActionSheet } from "./ActionSheet"
import { adjustable } from "./adjustable"
import { Icon } from "./Icon"

interface Drag {
  from: number
  to: number
  offset: number
  height: number
}

interface ReorderRowProps {
  name: string
  index: number
  count: number
  drag: SharedValue<Drag | null>
  disabled: boolean
  onMove: (to: number) => void
  render: (handle: ReactNode) => ReactNode
}

function ReorderRow(props: ReorderRowProps): ReactElement {
  const { name, index, count, drag, disabled, onMove, render } = props
  const common = useCommon()
  const [height, setHeight] = useState(56)
  const [menuOpen, setMenuOpen] = useState(false)

  const within = (target: number) => Math.min(count - 1, Math.max(0, target))
  const targetAt = (offset: number) => within(index + Math.round(offset / height))
  const moveTo = (target: number) => {
    if (!disabled && within(target) !== index) onMove(within(target))
  }
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(4)
    .onUpdate(({ translationY: offset }) =>
      drag.set({ from: index, to: targetAt(offset), offset, height })
    )
    .onEnd(({ translationY }, finished) => finished && moveTo(targetAt(translationY)))
    .onFinalize(() => drag.set(null))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .onStart(() => setMenuOpen(true))

  const style = useAnimatedStyle(() => {
    const now = drag.get()
    const lifted = now?.from === index
    let translateY = 0
    if (now && lifted) translateY = now.offset
    else if (now && index > now.from && index <= now.to) translateY = -now.height
    else if (now && index < now.from && index >= now.to) translateY = now.height
    return { zIndex: lifted ? 1 : 0, opacity: lifted ? 0.85 : 1, transform: [{ translateY }] }
  })

  const handle = (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessibilityRole="adjustable"
        aria-label={common("reorder", { name })}
        aria-disabled={disabled}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        {...adjustable(direction => moveTo(index - direction))}
        collapsable={false}
        className="size-12 items-center justify-center web:cursor-grab"
      >
        {!disabled && <Icon name="drag-horizontal-variant" size={20} tone="muted" />}
      </View>
    </GestureDetector>
  )

  return (
    <Animated.View
      style={style}
      onLayout={event => setHeight(event.nativeEvent.layout.height || 56)}
    >
      {render(handle)}
      <ActionSheet
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={name}
        actions={[
          {
            label: common("moveUp"),
            icon: "arrow-up",
            disabled: index === 0,
            onPress: () => moveTo(index - 1),
          },
          {
            label: common("moveDown"),
            icon: "arrow-down",
            disabled: index === count - 1,
            onPress: () => moveTo(index + 1),
          },
        ]}
      />
    </Animated.View>
  )
}

interface ReorderListProps<Item> {
  items: readonly Item[]
  keyOf: (item: Item) => string
  nameOf: (item: Item) => string
  /** Place `handle` in the row. It is dragged, or tapped for "Move up" and "Move down". */
  renderItem: (item: Item, handle: ReactNode, index: number) => ReactNode
  /** `to` is the index that the item has afterwards. */
  onMove: (item: Item, to: number, from: number) => void
  disabled?: boolean
}

/** Rows of about equal height that can be put in another order. The parent scrolls. */
export function ReorderList<Item>(props: ReorderListProps<Item>): ReactElement {
  const { items, keyOf, nameOf, renderItem, onMove, disabled = false } = props
  const drag = useSharedValue<Drag | null>(null)
  return (
    <View>
      {items.map((item, index) => (
        <ReorderRow
          key={keyOf(item)}
          name={nameOf(item)}
          count={items.length}
          {...{ index, drag, disabled }}
          onMove={to => onMove(item, to, index)}
          render={handle => renderItem(item, handle, index)}
        />
      ))}
    </View>
  )
}
