import type { Folder } from "@sitenote/notebook/account/folder"

import { createPreferences } from "@/lib/preferences/store"

import { useFolders } from "./queries"

const useChoice = createPreferences<{ folderId: string | null }>("folder", { folderId: null })

export function chooseFolder(folderId: string): void {
  useChoice.setState({ folderId })
}

/** The folder on show: the last one chosen while it exists, and otherwise the home folder. */
export function useCurrentFolder(): Folder | undefined {
  const { folderId } = useChoice()
  const { data: folders } = useFolders()
  return folders?.find(({ id }) => id === folderId) ?? folders?.find(({ home }) => home)
}
