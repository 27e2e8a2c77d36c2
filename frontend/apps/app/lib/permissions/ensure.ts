import { promptForSettings } from "./settings-prompt"
import { t } from "./strings"

export type Permission = "camera" | "microphone" | "bluetooth" | "notifications"

/** Says that a permission was denied, and leads to where it can be given. */
export const explainDenied = (permission: Permission): Promise<void> =>
  promptForSettings(t(permission))

/** Asks the system through `request`, and on a refusal leads to the device's settings. */
export async function ensurePermission(
  permission: Permission,
  request: () => Promise<{ granted: boolean }>
): Promise<boolean> {
  const { granted } = await request()
  if (!granted) await explainDenied(permission)
  return granted
}
