import type { ReactElement } from "react"

import { Screen } from "@/components/kit/Screen"
import { useCommon } from "@/lib/i18n/common"

export default function FoldersRoute(): ReactElement {
  return <Screen title={useCommon()("appName")} />
}
