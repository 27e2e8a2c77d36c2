import { restorePage } from "@sitenote/notebook/edit/pages"
import type { ReactElement } from "react"

import { Button } from "@/components/kit/Button"
import { ListRow } from "@/components/kit/ListRow"
import { PagePreview } from "@/components/pages/PagePreview"
import { useEditor } from "@/lib/editor/context"
import { useOutline } from "@/lib/editor/outline"
import { useT } from "@/lib/history/strings"

export function DeletedPages({ onRestored }: { onRestored: () => void }): ReactElement {
  const t = useT()
  const editor = useEditor()
  const deleted = useOutline(editor.replica, ({ pages }) =>
    [...pages.values()].filter(page => page.removal && !page.removal.byUndo)
  )
  function restore(pageId: string): void {
    if (!editor.commit([restorePage(pageId)])) return
    editor.goToPage(pageId)
    onRestored()
  }
  return (
    <>
      {deleted.map(page => (
        <ListRow
          key={page.id}
          title={t("deletedPage")}
          leading={<PagePreview page={page} size={44} />}
          className="border-b border-border pr-3"
          trailing={
            <Button variant="outline" label={t("restore")} onPress={() => restore(page.id)} />
          }
        />
      ))}
    </>
  )
}
