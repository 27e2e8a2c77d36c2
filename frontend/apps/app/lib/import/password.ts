import type { ImportJob, Imports } from "@sitenote/client/media/imports"

import { errorMessage } from "@/lib/i18n/errors"
import { prompt } from "@/lib/ui/dialogs"

import { t } from "./strings"

/** Backing out leaves the job waiting, with a button that asks again. */
export async function askForPassword(imports: Imports, job: ImportJob): Promise<void> {
  const password = await prompt({
    title: job.name,
    message: errorMessage(job.failure),
    label: t("password"),
    confirmLabel: t("open"),
    input: { secureTextEntry: true, autoCapitalize: "none", maxLength: 256 },
  })
  if (password !== null) imports.retry(job.id, password)
}

/** Asks whenever an import meets a locked PDF. Gives the unsubscribe. */
export function watchForPasswords(imports: Imports): () => void {
  return imports.state.subscribe((now, before) => {
    for (const job of Object.values(now)) {
      const justLocked = job.stage === "password" && before[job.id]?.stage !== "password"
      if (justLocked) void askForPassword(imports, job)
    }
  })
}
