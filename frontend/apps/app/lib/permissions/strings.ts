import { defineStrings } from "@/lib/i18n/strings"

export const { t } = defineStrings("permissions", {
  en: {
    camera: "Camera access is off",
    microphone: "Microphone access is off",
    bluetooth: "Bluetooth access is off",
    notifications: "Notifications are off",
    inSettings: "Allow it for this app in the device's settings, then try again.",
    openSettings: "Open settings",
    inBrowser:
      "Select the icon at the left of the browser's address bar, allow it under the site's permissions, then try again.",
  },
  ja: {
    camera: "カメラへのアクセスが許可されていません",
    microphone: "マイクへのアクセスが許可されていません",
    bluetooth: "Bluetoothの使用が許可されていません",
    notifications: "通知が許可されていません",
    inSettings: "端末の設定でこのアプリに許可してから、もう一度お試しください。",
    openSettings: "設定を開く",
    inBrowser:
      "ブラウザのアドレスバー左端のアイコンからサイトの権限を開いて許可し、もう一度お試しください。",
  },
})
