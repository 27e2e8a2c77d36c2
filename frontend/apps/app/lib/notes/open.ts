import { router } from "expo-router"

export function openNote(noteId: string): void {
  router.navigate(`/note/${noteId}`)
}
