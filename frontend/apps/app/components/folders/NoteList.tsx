import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { ListedNote } from "@sitenote/client/sync-client"
import type { Folder } from "@sitenote/notebook/account/folder"
import { useRef, useState, type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Fab, FAB_CLEARANCE } from "@/components/kit/Fab"
import { EmptyState, ErrorState, LoadingState } from "@/components/kit/States"
import { useNoteChanges, useNotes } from "@/lib/notes/queries"
import { toast } from "@/lib/ui/toast"

import { NoteMenu } from "./NoteMenu"
import { NoteRow } from "./NoteRow"
import { useT } from "./strings"

export function NoteList({ folder }: { folder: Folder }): ReactElement {
  const t = useT()
  const { data: notes, error, refetch } = useNotes(folder.id)
  const changes = useNoteChanges()
  const list = useRef<FlashListRef<ListedNote>>(null)
  const [menu, setMenu] = useState<{ note: ListedNote; open: boolean }>()

  async function create(): Promise<void> {
    changes.create(folder, t("untitled"))
    list.current?.scrollToOffset({ offset: 0 })
  }

  const help = folder.teamName ? t("noNotesTeam", { team: folder.teamName }) : t("noNotesPersonal")

  return (
    <View className="flex-1">
      {!notes && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {notes?.length === 0 && (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: FAB_CLEARANCE }}>
          <EmptyState icon="notebook-edit-outline" title={t("noNotes")} message={help} />
        </ScrollView>
      )}
      {!!notes?.length && (
        <FlashList
          ref={list}
          data={notes}
          keyExtractor={note => note.id}
          renderItem={({ item }) => (
            <NoteRow note={item} onMenu={note => setMenu({ note, open: true })} />
          )}
          // New notes come in at the top, and should be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
        />
      )}
      <Fab icon="plus" label={t("newNote")} onPress={() => void create().catch(toast.error)} />
      {menu && <NoteMenu {...menu} onClose={() => setMenu({ ...menu, open: false })} />}
    </View>
  )
}
