import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { useEffect, type ReactElement, type ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { useUniwind } from "uniwind"

import { DialogHost } from "@/components/kit/DialogHost"
import { ToastHost } from "@/components/kit/ToastHost"
import { useThemeColors } from "@/lib/theme/colors"
import { queryClient } from "@/lib/ui/query-client"

/** Everything that screens rely on, but for the safe area, which the router provides. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { theme } = useUniwind()
  const { background } = useThemeColors()
  useEffect(() => void setBackgroundColorAsync(background), [background])
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <DialogHost />
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
    </GestureHandlerRootView>
  )
}
