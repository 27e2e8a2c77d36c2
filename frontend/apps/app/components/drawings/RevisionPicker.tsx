import type { Inspected } from "@sitenote/client/media/imports"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import type { Page } from "@sitenote/notebook/model/page"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/kit/Button"
import { IconButton } from "@/components/kit/IconButton"
import { Sheet } from "@/components/kit/Sheet"
import { Slider } from "@/components/kit/Slider"
import { MediaImage } from "@/components/media/MediaImage"
import { replaceBackground, sheetsOfSet } from "@/lib/drawings/revisions"
import { useT } from "@/lib/drawings/strings"
import { usePages } from "@/lib/editor/context"

interface RevisionPickerProps {
  page: Page
  document: Inspected
  onChoose: (events: NoteEvent[]) => void
  onClose: () => void
}

/** For a revision with many pages: which of them is this sheet, or the whole set at once. */
export function RevisionPicker(props: RevisionPickerProps): ReactElement {
  const { page, document, onChoose, onClose } = props
  const t = useT()
  const set = sheetsOfSet(usePages(), page, document)
  const last = document.pages.length - 1
  const [index, setIndex] = useState(set.find(sheet => sheet.page.id === page.id)?.pageIndex ?? 0)
  const nameOf = (pageIndex: number) => t("pageNumber", { number: pageIndex + 1 })
  const stepTo = (to: number, icon: "chevron-left" | "chevron-right") => (
    <IconButton
      icon={icon}
      label={nameOf(to)}
      disabled={to < 0 || to > last}
      onPress={() => setIndex(to)}
    />
  )
  return (
    <Sheet open onClose={onClose} title={t("whichPage")}>
      <View className="flex-row items-center">
        {stepTo(index - 1, "chevron-left")}
        <MediaImage
          mediaId={document.mediaId}
          pageIndex={index}
          contentFit="contain"
          className="h-56 flex-1 rounded-lg"
        />
        {stepTo(index + 1, "chevron-right")}
      </View>
      <Slider
        label={t("drawing")}
        min={0}
        max={last}
        step={1}
        value={index}
        format={nameOf}
        onCommit={setIndex}
      />
      <Button
        label={t("usePage", { number: index + 1 })}
        onPress={() => onChoose([replaceBackground(page, document, index)])}
      />
      {set.length > 1 && (
        <Button
          variant="outline"
          label={t("everyPage", { count: set.length })}
          onPress={() =>
            onChoose(set.map(sheet => replaceBackground(sheet.page, document, sheet.pageIndex)))
          }
        />
      )}
    </Sheet>
  )
}
