import { Stack, useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"

import { NoteScreen } from "@/components/editor/NoteScreen"

export default function NoteRoute(): ReactElement {
  const { id, page } = useLocalSearchParams<{ id: string; page?: string }>()
  return (
    <>
      {/* In the editor a swipe from the edge is ink. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <NoteScreen noteId={id} pageId={page} />
    </>
  )
}
