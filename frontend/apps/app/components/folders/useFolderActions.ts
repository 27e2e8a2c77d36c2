import type { Folder } from "@sitenote/notebook/account/folder"
import { canDeleteFolder, canRenameFolder } from "@sitenote/notebook/account/rules"

import type { SheetAction } from "@/components/kit/ActionSheet"
import { useFolderName } from "@/lib/folders/names"
import { useFolderChanges } from "@/lib/folders/queries"
import { useCommon } from "@/lib/i18n/common"
import { useSyncStatus, useUser } from "@/lib/sync/hooks"
import { confirm } from "@/lib/ui/dialogs"
import { toast } from "@/lib/ui/toast"

import { askFolderName } from "./prompts"
import { useT } from "./strings"
import { useNewFolder } from "./useNewFolder"

/** The rows of a folder's menu. */
export function useFolderActions(folder: Folder): (SheetAction | false)[] {
  const t = useT()
  const common = useCommon()
  const user = useUser()
  const online = useSyncStatus(status => status.online)
  const changes = useFolderChanges()
  const newFolder = useNewFolder()
  const name = useFolderName()(folder)

  const unless = (refusal?: string | false) => {
    const description = refusal || (online ? undefined : t("needsSignal"))
    return { description, disabled: !!description }
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t("deleteFolderTitle", { name }),
      message: t("deleteFolderMessage"),
      confirmLabel: common("delete"),
      destructive: true,
    })
    if (sure) await changes.remove(folder.id)
  }

  return [
    {
      label: t("newFolder"),
      icon: "folder-plus-outline",
      ...unless(),
      onPress: () => newFolder(folder),
    },
    {
      label: t("renameFolder"),
      icon: "pencil-outline",
      ...unless(!canRenameFolder(user, folder) && t("creatorOrAdmin")),
      onPress: () =>
        askFolderName({
          title: t("renameFolder"),
          initialValue: name,
          confirmLabel: common("save"),
          submit: typed => changes.rename(folder.id, typed),
        }),
    },
    !folder.home && {
      label: t("deleteFolder"),
      icon: "trash-can-outline",
      destructive: true,
      ...unless(!canDeleteFolder(user, folder) && t("adminOnly")),
      onPress: () => void remove().catch(toast.error),
    },
  ]
}
