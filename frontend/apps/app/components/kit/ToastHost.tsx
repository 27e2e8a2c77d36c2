import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfigParams } from "react-native-toast-message"

import type { ToastAction, ToastKind } from "@/lib/ui/toast"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { TopLayer } from "./TopLayer"

const icons: Record<ToastKind, IconName> = {
  info: "information-outline",
  success: "check-circle-outline",
  error: "alert-circle-outline",
}

type ToastParams = ToastConfigParams<{ action?: ToastAction }>

function ToastBar({ type, text1, isVisible, hide, props }: ToastParams): ReactElement | null {
  const { action } = props
  if (!isVisible) return null
  return (
    <View className="min-h-12 max-w-[92%] flex-row items-center gap-3 rounded-lg bg-primary pl-4">
      <Icon name={icons[type as ToastKind]} size={20} tone="inverse" />
      <Text role="alert" variant="label" tone="inverse" className="shrink py-3 pr-4">
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hide()
            action.onPress()
          }}
          className="-ml-3 min-h-12 justify-center self-stretch border-l border-outline px-4 active:opacity-60"
        >
          <Text variant="label" tone="inverse" bold>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

const bar = (params: ToastParams) => <ToastBar {...params} />
const config = { info: bar, success: bar, error: bar }

/** Toasts come in under the header, clear of the tools, the tabs and the keyboard. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <TopLayer>
      <Toast config={config} topOffset={top + 64} swipeable={false} />
    </TopLayer>
  )
}
