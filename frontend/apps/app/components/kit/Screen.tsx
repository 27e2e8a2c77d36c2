import { createContext, use, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Header, type HeaderProps } from "./Header"

/** What every screen shows under its header, such as the offline banner. */
export const ScreenNotices = createContext<ReactNode>(null)

/** True above the tab bar, which already keeps clear of the home bar. */
export const AboveTabBar = createContext(false)

interface ScreenProps extends Partial<HeaderProps> {
  /** Puts the children in a padded, readable column that scrolls clear of the keyboard. */
  scroll?: boolean
  /** Pinned under the content: the screen's main button. */
  footer?: ReactNode
  /** Lets the children reach under the home bar, as a canvas does. */
  bleed?: boolean
  children?: ReactNode
}

export function Screen({
  title,
  scroll,
  footer,
  bleed,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const aboveTabBar = use(AboveTabBar)
  const notices = use(ScreenNotices)
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: bleed || aboveTabBar ? 0 : insets.bottom,
      }}
    >
      {title !== undefined && <Header title={title} {...header} />}
      {notices}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={32}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="w-full max-w-2xl grow gap-6 self-center p-4 pb-8">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && (
        <View className="border-t border-border">
          <View className="w-full max-w-2xl gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      )}
    </View>
  )
}
