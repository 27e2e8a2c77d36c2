import type { DrawingBackground, Page } from "@sitenote/notebook/model/page"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/kit/Badge"
import { IconButton } from "@/components/kit/IconButton"
import { ListRow } from "@/components/kit/ListRow"
import { Text } from "@/components/kit/Text"
import { MediaImage } from "@/components/media/MediaImage"
import { isSameSource } from "@/lib/drawings/revisions"
import { useT } from "@/lib/drawings/strings"

interface RevisionListProps {
  page: Page
  onCompare: (earlier: DrawingBackground) => void
  onRestore: (revision: DrawingBackground) => void
}

/** Every drawing that has been the page's background, newest first. */
export function RevisionList({
  page,
  onCompare,
  onRestore,
}: RevisionListProps): ReactElement | null {
  const t = useT()
  const { revisions, background } = page
  if (revisions.every(revision => isSameSource(revision, background))) return null
  const rows = revisions.map((revision, index) => {
    const number = index + 1
    const { mediaId, pageIndex } = revision
    const isCurrent = isSameSource(revision, background)
    const buttons = (
      <>
        {background.type !== "blank" && (
          <IconButton
            icon="compare"
            label={t("compare", { number })}
            onPress={() => onCompare(revision)}
          />
        )}
        <IconButton
          icon="backup-restore"
          label={t("restore", { number })}
          onPress={() => onRestore(revision)}
        />
      </>
    )
    return (
      <ListRow
        key={number}
        title={t("revision", { number })}
        leading={
          <MediaImage
            mediaId={mediaId}
            pageIndex={pageIndex}
            className="size-12 rounded border border-border"
          />
        }
        detail={isCurrent && <Badge label={t("current")} icon="check" />}
        trailing={!isCurrent && buttons}
      />
    )
  })
  return (
    <View className="mt-2 border-t border-border">
      <Text role="heading" variant="caption" bold className="px-4 pb-1 pt-3">
        {t("revisions")}
      </Text>
      {rows.reverse()}
    </View>
  )
}
