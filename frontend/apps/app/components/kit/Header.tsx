import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { useCommon } from "@/lib/i18n/common"
import { cn } from "@/lib/ui/cn"
import { openDrawer } from "@/lib/ui/drawer"
import { useIsWide } from "@/lib/ui/layout"
import { goBack } from "@/lib/ui/navigation"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

export interface HeaderProps {
  /** Text, or an element such as a title that is edited in place. */
  title: ReactNode
  subtitle?: string
  /** The menu button hides where the drawer is docked. */
  leading?: "back" | "menu"
  onBack?: () => void
  actions?: ReactNode
}

export function Header({ title, subtitle, leading, onBack, actions }: HeaderProps): ReactElement {
  const common = useCommon()
  const wide = useIsWide()
  const hasMenu = leading === "menu" && !wide
  return (
    <View className="min-h-14 flex-row items-center border-b border-border bg-background px-1">
      {leading === "back" && (
        <IconButton icon="arrow-left" label={common("back")} onPress={onBack ?? goBack} />
      )}
      {hasMenu && <IconButton icon="menu" label={common("menu")} onPress={openDrawer} />}
      <View className={cn("flex-1 pr-2", hasMenu || leading === "back" ? "pl-1" : "pl-3")}>
        {typeof title === "string" ? (
          <Text role="heading" variant={subtitle ? "heading" : "title"} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  )
}
