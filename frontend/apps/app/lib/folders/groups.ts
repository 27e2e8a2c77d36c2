import type { Folder } from "@sitenote/notebook/account/folder"

export interface FolderGroup {
  /** Both are null for the personal folders. */
  teamId: string | null
  teamName: string | null
  folders: Folder[]
}

const byName = (a: string, b: string) => a.localeCompare(b, "ja", { numeric: true })

/** Personal folders first, led by the home folder; then each team's. 2F comes before 10F. */
export function groupFolders(folders: readonly Folder[]): FolderGroup[] {
  const sorted = [...folders].sort(
    (a, b) =>
      byName(a.teamName ?? "", b.teamName ?? "") ||
      Number(b.home) - Number(a.home) ||
      byName(a.name, b.name)
  )
  const groups = new Map<string | null, FolderGroup>()
  for (const folder of sorted) {
    const { teamId, teamName } = folder
    const group = groups.get(teamId) ?? { teamId, teamName, folders: [] }
    group.folders.push(folder)
    groups.set(teamId, group)
  }
  return [...groups.values()]
}
