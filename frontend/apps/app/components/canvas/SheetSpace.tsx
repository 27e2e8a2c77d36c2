import { type Page, sheetToShown } from "@sitenote/notebook/model/page"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import { placedBy } from "@/lib/canvas/placement"
import type { Motion } from "@/lib/canvas/use-motion"

import { ANCHOR, MOVING_ANCHOR } from "./styles"

interface SheetProps {
  page: Page
  isPaper?: boolean
  children?: ReactNode
}

/** The sheet, turned as it is shown, one dp to a point. It cuts off what lies over its edges. */
export function Sheet({ page, isPaper, children }: SheetProps): ReactElement {
  return (
    <View
      className={isPaper ? "overflow-hidden bg-paper" : "overflow-hidden"}
      style={[placedBy(sheetToShown(page)), { width: page.widthPt, height: page.heightPt }]}
    >
      {children}
    </View>
  )
}

/** A sheet that follows the viewport. The outer view moves; the inner one sharpens at rest. */
export function SheetSpace({
  motion,
  ...sheet
}: SheetProps & { motion: SharedValue<Motion> }): ReactElement {
  const moving = useAnimatedStyle(() => {
    const { x, y, scale, restScale } = motion.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / restScale }] }
  })
  const resting = useAnimatedStyle(() => ({ transform: [{ scale: motion.get().restScale }] }))
  return (
    <Animated.View style={[MOVING_ANCHOR, moving]}>
      <Animated.View style={[ANCHOR, resting]}>
        <Sheet {...sheet} />
      </Animated.View>
    </Animated.View>
  )
}
