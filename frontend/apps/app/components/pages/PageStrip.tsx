import { FlashList } from "@shopify/flash-list"
import { movePage } from "@sitenote/notebook/edit/pages"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/kit/IconButton"
import { useEditor, usePage, usePages } from "@/lib/editor/context"
import { useT } from "@/lib/pages/strings"
import { useIsWide } from "@/lib/ui/layout"

import { AddPageSheet } from "./AddPageSheet"
import { CELL_SIZE, PageCell } from "./PageCell"
import { PageMenu } from "./PageMenu"

/** Thumbnails: a row above the page on a phone, a column beside it on a wide screen. */
export function PageStrip(): ReactElement {
  const t = useT()
  const editor = useEditor()
  const pages = usePages()
  const current = usePage()
  const horizontal = !useIsWide()
  const [sheet, setSheet] = useState<"add" | "menu" | null>(null)
  const [firstShown] = useState(() => Math.max(0, pages.indexOf(current) - 1))

  function shift(from: number, places: number): void {
    const to = Math.min(pages.length - 1, Math.max(0, from + places))
    if (to !== from) editor.commit(movePage(editor.replica.outline, pages[from]!.id, to))
  }

  return (
    <View
      role="navigation"
      aria-label={t("pages")}
      className={horizontal ? "flex-row border-b border-border" : "border-r border-border"}
      style={horizontal ? { height: CELL_SIZE + 1 } : { width: CELL_SIZE + 1 }}
    >
      <View className="flex-1">
        <FlashList
          key={String(horizontal)}
          horizontal={horizontal}
          data={pages}
          extraData={current.id}
          initialScrollIndex={firstShown}
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={page => page.id}
          renderItem={({ item: page, index }) => (
            <PageCell
              {...{ page, horizontal }}
              number={index + 1}
              current={page.id === current.id}
              onPress={() => (page.id === current.id ? setSheet("menu") : editor.goToPage(page.id))}
              onShift={places => shift(index, places)}
            />
          )}
        />
      </View>
      <View className="items-center justify-center p-2">
        <IconButton
          icon="plus"
          label={t("add")}
          className="border border-border"
          onPress={() => setSheet("add")}
        />
      </View>
      {sheet === "add" && <AddPageSheet onClose={() => setSheet(null)} />}
      {sheet === "menu" && <PageMenu page={current} onClose={() => setSheet(null)} />}
    </View>
  )
}
