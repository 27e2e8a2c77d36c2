import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"

import { DocumentsScreen } from "@/components/import/DocumentsScreen"

export default function DocumentsRoute(): ReactElement {
  const { folderId } = useLocalSearchParams<{ folderId: string }>()
  return <DocumentsScreen folderId={folderId} />
}
