import { router } from "expo-router"
import { useEffect } from "react"

import { errorMessage } from "@/lib/i18n/errors"
import { openNote } from "@/lib/notes/open"
import { useClient } from "@/lib/sync/hooks"
import { toast } from "@/lib/ui/toast"

import { t } from "./strings"

/** Says so when something written earlier did not land as it was written. */
export function useSyncToasts(): void {
  const client = useClient()
  useEffect(() => {
    const subscriptions = [
      client.on("refused", refusal =>
        toast.error(
          t("refusedToast", { title: refusal.title, reason: errorMessage(refusal) }),
          refusal.kept ? { label: t("review"), onPress: () => router.push("/sync") } : undefined
        )
      ),
      client.on("detour", ({ title, noteId }) =>
        toast.info(t("detourToast", { title }), {
          label: t("open"),
          onPress: () => openNote(noteId),
        })
      ),
    ]
    return () => subscriptions.forEach(stop => stop())
  }, [client])
}
