import type { ReactElement } from "react"

import type { SelectionAction, SelectionPanelProps } from "@/components/tools/selection-actions"
import { t } from "@/lib/drawings/strings"

import { CropSheet } from "./CropSheet"

function CropPanel({ selected, onClose }: SelectionPanelProps): ReactElement | null {
  const [picture] = selected.picked
  return picture?.kind === "picture" ? <CropSheet picture={picture} onClose={onClose} /> : null
}

export const cropAction: SelectionAction = {
  icon: "crop",
  label: () => t("crop"),
  applies: ({ picked }) => picked.length === 1 && picked[0]!.kind === "picture",
  Panel: CropPanel,
}
