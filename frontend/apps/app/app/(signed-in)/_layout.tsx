import { Stack } from "expo-router"
import type { ReactElement } from "react"

import { SessionGate } from "@/components/sign-in/SessionGate"

export default function SignedInLayout(): ReactElement {
  return (
    <SessionGate>
      <Stack screenOptions={{ headerShown: false }} />
    </SessionGate>
  )
}
