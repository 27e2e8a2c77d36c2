import { HOME_FOLDER_NAME, type Folder } from "@sitenote/notebook/account/folder"

import { defineStrings } from "@/lib/i18n/strings"

const { useT } = defineStrings("folder-names", {
  en: { home: HOME_FOLDER_NAME },
  ja: { home: "マイノート" },
})

/** A folder's name as it is shown: the home folder's is translated until its owner renames it. */
export function useFolderName(): (folder: Folder) => string {
  const t = useT()
  return folder => (folder.home && folder.name === HOME_FOLDER_NAME ? t("home") : folder.name)
}
