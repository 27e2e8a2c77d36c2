import { openSettings } from "expo-linking"

import { confirm } from "@/lib/ui/dialogs"

import { t } from "./strings"

export async function promptForSettings(title: string): Promise<void> {
  const asked = { title, message: t("inSettings"), confirmLabel: t("openSettings") }
  if (await confirm(asked)) await openSettings()
}
