import type { MediaKind } from "@sitenote/notebook/drawing/media"
import type { ReactElement, ReactNode } from "react"

import { ActionSheet } from "@/components/kit/ActionSheet"
import type { Arrival } from "@/lib/import/import-files"
import { IMPORT_SOURCES } from "@/lib/import/sources"
import { useT } from "@/lib/import/strings"
import { toast } from "@/lib/ui/toast"

interface SourceSheetProps {
  open: boolean
  onClose: () => void
  title: string
  picturesOnly?: boolean
  onPick: (arrival: Arrival) => Promise<unknown>
  children?: ReactNode
}

const PICTURES: MediaKind[] = ["photo"]

/** Asks where the files come from, and hands over those chosen. */
export function SourceSheet({ picturesOnly, onPick, ...sheet }: SourceSheetProps): ReactElement {
  const t = useT()
  const hint = t(picturesOnly ? "picturesHint" : "filesHint")
  const actions = IMPORT_SOURCES.map(({ name, icon, photos, pick }) => ({
    label: t(name),
    description: name === "files" ? hint : undefined,
    icon,
    onPress: () =>
      pick(picturesOnly ? PICTURES : undefined)
        .then(files => files.length > 0 && onPick({ files, photos }))
        .catch(toast.error),
  }))
  return <ActionSheet {...sheet} actions={actions} />
}
