import { useEffect, useMemo, type ReactElement } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler"

import { NativePointers, type Device } from "@/lib/input/native-pointers"
import type { PointerSurfaceProps } from "@/lib/input/surface"

function deviceOf({ pointerType }: { pointerType: PointerType }): Device {
  if (pointerType === PointerType.STYLUS) return { kind: "pen" }
  // gesture-handler has no name for Android's eraser tool type.
  if (pointerType === PointerType.OTHER && Platform.OS === "android") {
    return { kind: "pen", demands: "erase" }
  }
  return { kind: pointerType === PointerType.MOUSE ? "mouse" : "touch" }
}

/** Covers its parent and reports every pen, finger and mouse on it to the arbiter. */
export function PointerSurface({ arbiter, label, testID }: PointerSurfaceProps): ReactElement {
  const gesture = useMemo(() => {
    const pointers = new NativePointers(arbiter, Date.now)
    return Gesture.Pan()
      .withTestId(testID)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(event => pointers.panBegan(event, deviceOf(event)))
      .onStart(event => pointers.panMoved(event))
      .onUpdate(event => pointers.panMoved(event))
      .onFinalize(() => pointers.panFinished())
      .onTouchesDown(event => pointers.touchesDown(event.changedTouches, deviceOf(event)))
      .onTouchesMove(event => pointers.touchesMoved(event.changedTouches))
      .onTouchesUp(event => pointers.touchesUp(event.changedTouches))
      .onTouchesCancelled(event => pointers.touchesCancelled(event.changedTouches))
  }, [arbiter, testID])
  useEffect(() => () => arbiter.reset(), [arbiter])

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={label}
        testID={testID}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  )
}
