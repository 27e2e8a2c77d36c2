import type { ViewProps } from "react-native"

const keySteps: Record<string, 1 | -1> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 }

/** Props that let a screen reader's swipes and a keyboard's arrows step a dragged control. */
export function adjustable(step: (direction: 1 | -1) => void): ViewProps {
  const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
    const direction = keySteps[event.key]
    if (!direction) return
    event.preventDefault()
    step(direction)
  }
  return {
    accessible: true,
    tabIndex: 0,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: event => step(event.nativeEvent.actionName === "increment" ? 1 : -1),
    ...{ onKeyDown },
  }
}
