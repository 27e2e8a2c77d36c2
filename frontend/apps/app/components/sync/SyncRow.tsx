import { router } from "expo-router"
import type { ReactElement } from "react"

import { ListRow } from "@/components/kit/ListRow"

import { useSyncSummary } from "./useSyncSummary"

export function SyncRow(): ReactElement {
  const { icon, title, detail } = useSyncSummary()
  return (
    <ListRow
      chevron
      icon={icon}
      title={title}
      subtitle={detail}
      onPress={() => router.push("/sync")}
    />
  )
}
