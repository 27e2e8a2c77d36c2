import { Children, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { cn } from "@/lib/ui/cn"

import { Text } from "./Text"

interface SectionProps {
  title?: string
  footer?: string
  /** For fields and text. Without it the children are rows, with hairlines between them. */
  padded?: boolean
  className?: string
  children: ReactNode
}

export function Section({
  title,
  footer,
  padded,
  className,
  children,
}: SectionProps): ReactElement {
  return (
    <View className={cn("gap-2", className)}>
      {!!title && (
        <Text role="heading" variant="caption" bold className="px-1">
          {title}
        </Text>
      )}
      <View
        className={cn("overflow-hidden rounded-lg border border-border", padded && "gap-4 p-4")}
      >
        {padded
          ? children
          : Children.map(
              children,
              // Each row's top line overlaps the one above, so a row that draws nothing leaves no mark.
              child => child && <View className="-mt-px border-t border-border">{child}</View>
            )}
      </View>
      {!!footer && (
        <Text variant="caption" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  )
}
