import { type ReactElement, useState } from "react"

import { Segmented } from "@/components/kit/Segmented"
import type { SheetProps } from "@/components/kit/Sheet"
import { useEditor } from "@/lib/editor/context"
import { importAsPages, placeOnPage } from "@/lib/import/import-files"
import { useT } from "@/lib/import/strings"
import { useImporter } from "@/lib/import/use-importer"

import { SourceSheet } from "./SourceSheet"

const ways = { asPages: importAsPages, onPage: placeOnPage }

export function InsertSheet(sheet: Pick<SheetProps, "open" | "onClose">): ReactElement {
  const t = useT()
  const editor = useEditor()
  const importer = useImporter()
  const [way, setWay] = useState<keyof typeof ways>("asPages")
  return (
    <SourceSheet
      {...sheet}
      title={t("insert")}
      picturesOnly={way === "onPage"}
      onPick={arrival => ways[way](importer, editor, arrival)}
    >
      <Segmented
        label={t("addAs")}
        hideLabel
        className="px-4 pb-2"
        value={way}
        onChange={setWay}
        options={[
          { value: "asPages", label: t("asPages") },
          { value: "onPage", label: t("onPage") },
        ]}
      />
    </SourceSheet>
  )
}
