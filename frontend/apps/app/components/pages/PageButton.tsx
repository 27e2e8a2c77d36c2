import type { ReactElement } from "react"

import { type PanelButtonProps, StageButton } from "@/components/editor/StageButton"
import { Icon } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { usePageId, usePages } from "@/lib/editor/context"
import { useT } from "@/lib/pages/strings"

export function PageButton(props: PanelButtonProps): ReactElement {
  const t = useT()
  const pages = usePages()
  const pageId = usePageId()
  const number = pages.findIndex(page => page.id === pageId) + 1
  return (
    <StageButton {...props} label={t("position", { number, total: pages.length })}>
      <Icon name="file-multiple-outline" size={18} />
      <Text variant="label">
        {number} / {pages.length}
      </Text>
    </StageButton>
  )
}
