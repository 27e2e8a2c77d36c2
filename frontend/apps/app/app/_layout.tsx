import "react-native-get-random-values"
import "@/global.css"

import { Stack } from "expo-router"
import type { ReactElement } from "react"

import { AppProviders } from "@/components/shell/AppProviders"
import { followAppearance } from "@/lib/preferences/appearance"
import { loadFonts } from "@/lib/theme/fonts"

void followAppearance().then(loadFonts)

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  )
}
