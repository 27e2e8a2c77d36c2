import type { KeepTarget } from "@sitenote/client/media/keeper"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ProgressBar } from "@/components/kit/ProgressBar"
import { SwitchRow } from "@/components/kit/SwitchRow"
import { useMediaLibrary } from "@/lib/media/library"
import { errorMessage } from "@/lib/i18n/errors"
import { useFormats } from "@/lib/i18n/formats"
import { useT } from "@/lib/offline/strings"
import { useKept } from "@/lib/offline/use-kept"
import { toast } from "@/lib/ui/toast"

/** The "Keep on this device" switch of a note or folder, with its progress and size. */
export function KeepRow({ type, id }: KeepTarget): ReactElement {
  const t = useT()
  const formats = useFormats()
  const { keeper } = useMediaLibrary()
  const kept = useKept(id)
  const withFolder = kept !== undefined && kept.id !== id

  function describe(): string {
    if (!kept) return t("hint")
    if (withFolder) return t("withFolder")
    if (kept.stage === "interrupted")
      return t("interrupted", { reason: errorMessage(kept.failure) })
    const bytes = keeper.bytesOf(kept)
    const size = formats.bytes(bytes)
    if (kept.stage === "kept") return t(bytes > 0 ? "keptWithSize" : "kept", { size })
    return t("fetching", { percent: Math.floor(kept.progress * 100), size })
  }

  return (
    <View>
      <SwitchRow
        icon="cloud-download-outline"
        label={t("keep")}
        description={describe()}
        value={kept !== undefined}
        disabled={withFolder}
        onChange={on => (on ? keeper.keep({ type, id }) : keeper.release(id)).catch(toast.error)}
      />
      {kept?.stage === "fetching" && (
        <ProgressBar label={t("keep")} value={kept.progress} className="mx-4 mb-2" />
      )}
    </View>
  )
}
