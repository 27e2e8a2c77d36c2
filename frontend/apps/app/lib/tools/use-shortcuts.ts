import type { ToolKey } from "./shortcuts"
import type { Stage } from "./stage"

/** React Native reports no key presses outside a text field, so only the browser has shortcuts. */
export function useShortcuts(_stage: Stage, _tools: readonly ToolKey[]): void {}
