import { router } from "expo-router"
import type { ReactElement } from "react"

import { ListRow } from "@/components/kit/ListRow"
import { signOut } from "@/lib/account/sign-in"
import { useClient } from "@/lib/sync/hooks"
import { confirm } from "@/lib/ui/dialogs"
import { toast } from "@/lib/ui/toast"

import { useT } from "./strings"

export function SignOutRow(): ReactElement {
  const t = useT()
  const client = useClient()

  async function ask(): Promise<void> {
    const unsent = client.status.getState().state !== "synced"
    const sure = await confirm({
      title: t("signOutTitle"),
      message: t(unsent ? "signOutUnsent" : "signOutSynced"),
      confirmLabel: t("signOut"),
      destructive: true,
    })
    if (!sure) return
    // The next person starts at Folders.
    router.navigate("/")
    await signOut()
  }

  return (
    <ListRow
      destructive
      icon="logout"
      title={t("signOut")}
      onPress={() => void ask().catch(toast.error)}
    />
  )
}
