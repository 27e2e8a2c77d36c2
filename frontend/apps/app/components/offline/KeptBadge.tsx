import type { ReactElement } from "react"

import { Badge } from "@/components/kit/Badge"
import { useT } from "@/lib/offline/strings"
import { useKept } from "@/lib/offline/use-kept"

/** Marks a note or folder that is kept on this device, or is on its way there. */
export function KeptBadge({ id }: { id: string }): ReactElement | null {
  const t = useT()
  const kept = useKept(id)
  if (!kept) return null
  if (kept.stage === "kept") return <Badge icon="cloud-check-outline" label={t("onDevice")} />
  if (kept.stage === "interrupted") {
    return <Badge icon="cloud-alert-outline" tone="warning" label={t("incomplete")} />
  }
  const percent = Math.floor(kept.progress * 100)
  return <Badge icon="cloud-download-outline" label={t("percent", { percent })} />
}
