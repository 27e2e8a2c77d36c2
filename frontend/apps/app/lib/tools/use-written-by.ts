import type { Item } from "@sitenote/notebook/items/item"

import { useNameOf } from "@/lib/account/people"
import { useFormats } from "@/lib/i18n/formats"

import { useT } from "./strings"

/** Who wrote the newest of the items and when, and how many others wrote the rest. */
export function useWrittenBy(items: readonly Item[]): string {
  const t = useT()
  const nameOf = useNameOf()
  const formats = useFormats()
  const newest = items.reduce((a, b) => (b.createdAt > a.createdAt ? b : a))
  const count = new Set(items.map(item => item.authorId)).size - 1
  const name = nameOf(newest.authorId)
  const when = formats.recent(newest.createdAt)
  return count > 0 ? t("writtenBySeveral", { name, count, when }) : t("writtenBy", { name, when })
}
