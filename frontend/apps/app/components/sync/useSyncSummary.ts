import type { IconName } from "@/components/kit/Icon"
import { useSyncStatus } from "@/lib/sync/hooks"

import { saveLooks } from "./save-looks"
import { useT } from "./strings"

/** The whole device's state, in words. */
export function useSyncSummary(): { icon: IconName; title: string; detail: string } {
  const t = useT()
  const state = useSyncStatus(status => status.state)
  const kept = useSyncStatus(status => status.kept.length)
  const pending = useSyncStatus(status => status.pendingCount)
  const settled = kept > 0 ? t("kept", { count: kept }) : t("allSent")
  return {
    icon: saveLooks[state].icon,
    title: t(state),
    detail: pending > 0 ? t("pending", { count: pending }) : settled,
  }
}
