import { defineStrings } from "@/lib/i18n/strings"

export const { t, useT } = defineStrings("presence", {
  en: {
    here: "In this note",
    present: "In this note: {{names}}",
    onPage: "Page {{number}}",
    jumpHint: "Tap someone to see what they see.",
    follow: "Follow",
    following: "Following {{name}}",
    stop: "Stop",
  },
  ja: {
    here: "このノートを開いている人",
    present: "このノートを開いている人: {{names}}",
    onPage: "{{number}}ページ",
    jumpHint: "名前をタップすると、その人が見ている場所へ移動します。",
    follow: "追従",
    following: "{{name}}の画面に追従中",
    stop: "やめる",
  },
})
