import type { Folder } from "@sitenote/notebook/account/folder"
import { useRef, type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Chip } from "@/components/kit/Chip"
import { chooseFolder } from "@/lib/folders/current"
import { groupFolders } from "@/lib/folders/groups"
import { useFolderName } from "@/lib/folders/names"
import { useFolders } from "@/lib/folders/queries"

import { folderIcon } from "./folder-icon"

/** Where the drawer is hidden, this keeps every folder one tap away. */
export function FolderChips({ current }: { current: Folder }): ReactElement {
  const nameOf = useFolderName()
  const strip = useRef<ScrollView>(null)
  const folders = groupFolders(useFolders().data ?? []).flatMap(group => group.folders)
  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {folders.map(folder => {
          const selected = folder.id === current.id
          return (
            <View
              // A new key makes the chosen chip report its place, so that it can be brought into view.
              key={`${folder.id}:${selected}`}
              className="max-w-60"
              onLayout={({ nativeEvent }) =>
                selected && strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 96) })
              }
            >
              <Chip
                icon={folderIcon(folder)}
                label={nameOf(folder)}
                selected={selected}
                onPress={() => chooseFolder(folder.id)}
              />
            </View>
          )
        })}
      </ScrollView>
    </View>
  )
}
