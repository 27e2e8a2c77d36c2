import type { NoteEvent } from "@sitenote/notebook/model/events"

import { common } from "@/lib/i18n/common"
import { toast } from "@/lib/ui/toast"

import type { Editor } from "./editor"
import { t } from "./strings"

/** Deleting asks no question: it says what it did, and offers the undo. */
export function commitRemoval(editor: Editor, events: NoteEvent[], message: string): void {
  if (events.length > 0 && editor.commit(events)) {
    toast.info(message, { label: common("undo"), onPress: editor.undo })
  }
}

/** Whether the whole page is on the device. Copying or clearing a part would lose the rest. */
export async function loadWholePage(editor: Editor, pageId: string): Promise<boolean> {
  await editor.note.loadPage(pageId)
  const isWhole = editor.note.state.getState().pages[pageId] === "loaded"
  if (!isWhole) toast.error(t("notOnDevice"))
  return isWhole
}
