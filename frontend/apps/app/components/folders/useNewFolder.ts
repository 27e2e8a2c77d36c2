import { chooseFolder } from "@/lib/folders/current"
import type { FolderGroup } from "@/lib/folders/groups"
import { useFolderChanges } from "@/lib/folders/queries"
import { common } from "@/lib/i18n/common"

import { askFolderName } from "./prompts"
import { t } from "./strings"

/** Asks for a name, makes the folder among the given ones and shows it. */
export function useNewFolder(): (group: Pick<FolderGroup, "teamId" | "teamName">) => void {
  const { create } = useFolderChanges()
  return ({ teamId, teamName }) =>
    askFolderName({
      title: t("newFolderIn", { name: teamName ?? t("personal") }),
      confirmLabel: common("create"),
      submit: async name => chooseFolder((await create({ name, teamId })).id),
    })
}
