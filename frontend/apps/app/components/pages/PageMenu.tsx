import {
  duplicatePage,
  movePage,
  removePage,
  turnPage,
  updatePage,
} from "@sitenote/notebook/edit/pages"
import type { Page } from "@sitenote/notebook/model/page"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ActionSheet } from "@/components/kit/ActionSheet"
import { setBackgroundSheetOpen } from "@/lib/drawings/background-sheet"
import { useT as useDrawingsT } from "@/lib/drawings/strings"
import { commitRemoval, loadWholePage } from "@/lib/editor/commands"
import { useEditor, usePages } from "@/lib/editor/context"
import { useCommon } from "@/lib/i18n/common"
import { useT } from "@/lib/pages/strings"

import { PaperChoice } from "./AddPageSheet"

export function PageMenu({ page, onClose }: { page: Page; onClose: () => void }): ReactElement {
  const t = useT()
  const common = useCommon()
  const drawingsT = useDrawingsT()
  const editor = useEditor()
  const pages = usePages()
  const index = pages.findIndex(({ id }) => id === page.id)
  const moveTo = (to: number) => () => editor.commit(movePage(editor.replica.outline, page.id, to))

  function openBackground(): void {
    editor.goToPage(page.id)
    setBackgroundSheetOpen(true)
  }

  async function duplicate(): Promise<void> {
    if (await loadWholePage(editor, page.id)) editor.commit(duplicatePage(editor.replica, page))
  }

  return (
    <ActionSheet
      open
      onClose={onClose}
      title={t("page", { number: index + 1 })}
      actions={[
        { label: t("turn"), icon: "rotate-right", onPress: () => editor.commit([turnPage(page)]) },
        { label: drawingsT("background"), icon: "image-outline", onPress: openBackground },
        { label: t("duplicate"), icon: "content-duplicate", onPress: () => void duplicate() },
        index > 0 && { label: t("earlier"), icon: "arrow-up", onPress: moveTo(index - 1) },
        index < pages.length - 1 && {
          label: t("later"),
          icon: "arrow-down",
          onPress: moveTo(index + 1),
        },
        pages.length > 1 && {
          label: common("delete"),
          icon: "trash-can-outline",
          destructive: true,
          onPress: () => commitRemoval(editor, [removePage(page.id)], t("deleted")),
        },
      ]}
    >
      {page.background.type === "blank" && (
        <View className="px-4 pb-2">
          <PaperChoice
            value={page.background.paper}
            onChange={paper =>
              editor.commit([updatePage(page.id, { background: { type: "blank", paper } })])
            }
          />
        </View>
      )}
    </ActionSheet>
  )
}
