import { confirm } from "@/lib/ui/dialogs"

import { t } from "./strings"

/** A page cannot open the browser's settings, so it says where they are. */
export async function promptForSettings(title: string): Promise<void> {
  await confirm({ title, message: t("inBrowser") })
}
