import { defineStrings } from "@/lib/i18n/strings"

export const { t, useT } = defineStrings("settings", {
  en: {
    title: "Settings",
    edition: "{{name}} edition",
    display: "Display",
    language: "Language",
    theme: "Theme",
    system: "Automatic",
    light: "Light",
    dark: "Dark",
    thisDevice: "This device",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutSynced: "Your notes are removed from this device. They stay on the server.",
    signOutUnsent:
      "Some changes have not been sent yet. They stay on this device, hidden from other people, and are sent when you next sign in here.",
  },
  ja: {
    title: "設定",
    edition: "{{name}}版",
    display: "表示",
    language: "言語",
    theme: "テーマ",
    system: "自動",
    light: "ライト",
    dark: "ダーク",
    thisDevice: "この端末",
    signOut: "サインアウト",
    signOutTitle: "サインアウトしますか？",
    signOutSynced: "この端末からノートを消去します。サーバー上のノートは残ります。",
    signOutUnsent:
      "未送信の変更があります。他の人には見えない状態でこの端末に残り、次回この端末でサインインしたときに送信されます。",
  },
})
