import { defineStrings } from "@/lib/i18n/strings"

export const { useT } = defineStrings("offline", {
  en: {
    keep: "Keep on this device",
    hint: "Pages and drawings stay sharp without a signal",
    fetching: "Fetching… {{percent}}% · {{size}}",
    kept: "Ready for offline use",
    keptWithSize: "Ready for offline use · {{size}} of drawings and photos",
    interrupted: "Not complete yet. {{reason}}",
    withFolder: "Kept with its folder",
    onDevice: "On this device",
    percent: "{{percent}}%",
    incomplete: "Not complete",
  },
  ja: {
    keep: "この端末に保存",
    hint: "圏外でもページと図面を鮮明に表示できます",
    fetching: "取得中… {{percent}}% · {{size}}",
    kept: "オフラインで使えます",
    keptWithSize: "オフラインで使えます · 図面と写真 {{size}}",
    interrupted: "まだ完了していません。{{reason}}",
    withFolder: "フォルダごと保存されています",
    onDevice: "端末に保存済み",
    percent: "{{percent}}%",
    incomplete: "未完了",
  },
})
