import type { ErrorBoundaryProps } from "expo-router"
import type { ReactElement } from "react"

import { Screen } from "@/components/kit/Screen"
import { ErrorState } from "@/components/kit/States"

import { useT } from "./strings"

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useT()
  return (
    <Screen>
      <ErrorState title={t("crashed")} error={error} onRetry={() => void retry()} />
    </Screen>
  )
}
