import type { SaveState } from "@sitenote/client/status"

import type { IconName } from "@/components/kit/Icon"
import type { StatusTone } from "@/lib/theme/tone"

export const saveLooks: Record<SaveState, { icon: IconName; tone: StatusTone }> = {
  saving: { icon: "cloud-sync-outline", tone: "muted" },
  savedOnDevice: { icon: "cloud-upload-outline", tone: "muted" },
  synced: { icon: "cloud-check-outline", tone: "muted" },
  failed: { icon: "cloud-alert-outline", tone: "destructive" },
}
