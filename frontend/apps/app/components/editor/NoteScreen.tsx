import { router } from "expo-router"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { useStore } from "zustand"

import { Button } from "@/components/kit/Button"
import { Screen } from "@/components/kit/Screen"
import { EmptyState, LoadingState } from "@/components/kit/States"
import { EditorContext } from "@/lib/editor/context"
import { createEditor } from "@/lib/editor/editor"
import { useT } from "@/lib/editor/strings"
import { type Opened, useOpenNote } from "@/lib/editor/use-open-note"
import { announceDetours } from "@/lib/layers/detours"
import { keepFollowing } from "@/lib/presence/follow"
import { sharePosition } from "@/lib/presence/share-position"

import { EditorFrame } from "./EditorFrame"

interface NoteScreenProps {
  noteId: string
  /** The page to open at; otherwise the one last seen. */
  pageId?: string
}

type OpenedProps = Opened & Pick<NoteScreenProps, "pageId">

function Waiting({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen title={<></>} leading="back">
      {children}
    </Screen>
  )
}

function ReadyNote({ note, memory, pageId }: OpenedProps): ReactElement {
  const [editor] = useState(() =>
    createEditor(note, memory.view, { ...memory.position.getState(), ...(pageId && { pageId }) })
  )
  useEffect(() => {
    const stops = [
      editor.watch(),
      sharePosition(editor),
      keepFollowing(editor),
      announceDetours(editor),
      editor.store.subscribe(({ pageId, activeLayerId }, before) => {
        if (activeLayerId !== before.activeLayerId) {
          memory.position.setState({ pageId, activeLayerId })
        }
      }),
    ]
    return () => stops.forEach(stop => stop())
  }, [editor, memory])
  return (
    <EditorContext value={editor}>
      <EditorFrame />
    </EditorContext>
  )
}

const replicaKeys = new WeakMap<object, number>()
let lastReplicaKey = 0

/** A reloaded note has a new replica, and all that was built on the old one must go. */
function keyOf(replica: object): number {
  if (!replicaKeys.has(replica)) replicaKeys.set(replica, ++lastReplicaKey)
  return replicaKeys.get(replica)!
}

function OpenedNote(props: OpenedProps): ReactElement {
  const t = useT()
  const status = useStore(props.note.state, state => state.status)
  const key = useStore(props.note.state, state => keyOf(state.replica))
  if (status === "ready") return <ReadyNote key={key} {...props} />
  return (
    <Waiting>
      {status === "loading" ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={status === "removed" ? "file-remove-outline" : "cloud-off-outline"}
          title={t(status)}
          message={t(`${status}Hint`)}
        >
          <Button variant="outline" label={t("toFolders")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      )}
    </Waiting>
  )
}

export function NoteScreen({ noteId, pageId }: NoteScreenProps): ReactElement {
  const opened = useOpenNote(noteId)
  if (opened) return <OpenedNote {...opened} pageId={pageId} />
  return (
    <Waiting>
      <LoadingState />
    </Waiting>
  )
}
