import { clsx, type ClassValue } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"

// Sizes such as text-[15px] bring no line height, so they must not cancel an earlier one.
const merge = extendTailwindMerge({ override: { conflictingClassGroups: { "font-size": [] } } })

/** Joins class names; of two that set the same property, the later wins. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes))
}
