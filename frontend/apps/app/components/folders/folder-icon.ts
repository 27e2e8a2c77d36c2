import type { Folder } from "@sitenote/notebook/account/folder"

import type { IconName } from "@/components/kit/Icon"

export function folderIcon(folder: Folder): IconName {
  return folder.teamId ? "folder-account-outline" : "folder-outline"
}
