import { router } from "expo-router"
import type { ReactElement } from "react"

import { Banner } from "@/components/kit/Banner"
import { useSyncStatus } from "@/lib/sync/hooks"

import { useT } from "./strings"

/** At most one of these shows, so that a full device never claims to have saved. */
export function LinkBanner(): ReactElement | null {
  const t = useT()
  const online = useSyncStatus(status => status.online)
  const storageFull = useSyncStatus(status => status.storageFull)
  const readOnly = useSyncStatus(status => status.readOnly)
  if (storageFull) {
    const message = t(online ? "storageFull" : "storageFullOffline")
    return <Banner tone="destructive" icon="database-alert-outline" message={message} />
  }
  if (readOnly) return <Banner tone="warning" icon="lock-outline" message={t("readOnly")} />
  return online ? null : <Banner tone="warning" icon="cloud-off-outline" message={t("offline")} />
}

export function KeptWorkBanner(): ReactElement | null {
  const t = useT()
  const count = useSyncStatus(status => status.kept.length)
  if (count === 0) return null
  return (
    <Banner
      tone="destructive"
      icon="cloud-alert-outline"
      message={t("kept", { count })}
      action={{ label: t("review"), onPress: () => router.push("/sync") }}
    />
  )
}
