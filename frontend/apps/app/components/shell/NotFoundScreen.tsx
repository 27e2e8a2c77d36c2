import { router } from "expo-router"
import type { ReactElement } from "react"

import { Button } from "@/components/kit/Button"
import { Screen } from "@/components/kit/Screen"
import { EmptyState } from "@/components/kit/States"

import { useT } from "./strings"

export function NotFoundScreen(): ReactElement {
  const t = useT()
  return (
    <Screen scroll>
      <EmptyState icon="map-marker-question-outline" title={t("notFound")}>
        <Button label={t("toFolders")} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  )
}
