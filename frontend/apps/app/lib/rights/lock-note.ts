import { type Action, refusalOf } from "@sitenote/notebook/account/rules"

import { useUser } from "@/lib/sync/hooks"
import { defineStrings } from "@/lib/i18n/strings"

const { useT } = defineStrings("rights", {
  en: {
    needsEdition: "Requires the {{edition}} edition",
    needsRole: "Only for these roles: {{roles}}",
    basic: "Basic",
    standard: "Standard",
    pro: "Pro",
    worker: "worker",
    supervisor: "supervisor",
    office: "office",
    admin: "admin",
  },
  ja: {
    needsEdition: "{{edition}}エディションが必要です",
    needsRole: "次の役割でのみ使えます: {{roles}}",
    basic: "ベーシック",
    standard: "スタンダード",
    pro: "プロ",
    worker: "作業員",
    supervisor: "監督者",
    office: "事務",
    admin: "管理者",
  },
})

/** Gives the note for a feature that I cannot use, naming what it needs; undefined if I can. */
export function useLockNote(): (action: Action | undefined) => string | undefined {
  const t = useT()
  const user = useUser()
  return action => {
    const refusal = action && refusalOf(user, action)
    if (!refusal) return undefined
    return refusal.reason === "edition"
      ? t("needsEdition", { edition: t(refusal.edition) })
      : t("needsRole", { roles: refusal.roles.map(role => t(role)).join(", ") })
  }
}
