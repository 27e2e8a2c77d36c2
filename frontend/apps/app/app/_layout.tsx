import "react-native-get-random-values"
import "@/global.css"

import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native"
import { Stack } from "expo-router"
import type { ReactElement } from "react"
import { useUniwind } from "uniwind"

import { AppProviders } from "@/components/shell/AppProviders"
import { useThemeColors } from "@/lib/theme/colors"
import { startUp } from "@/lib/ui/startup"

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen"

void startUp()

export default function RootLayout(): ReactElement {
  const base = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme
  const { background, border, primary, foreground } = useThemeColors()
  const colors = { ...base.colors, background, card: background, border, primary, text: foreground }
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    </ThemeProvider>
  )
}
