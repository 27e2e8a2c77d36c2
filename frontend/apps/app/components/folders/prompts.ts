import { MAX_FOLDER_NAME } from "@sitenote/notebook/account/folder"

import { common } from "@/lib/i18n/common"
import { prompt, type PromptOptions } from "@/lib/ui/dialogs"

import { t } from "./strings"

export function lengthProblem(max: number): (text: string) => string | undefined {
  return text => {
    if (!text) return common("required")
    return [...text].length > max ? common("tooLong", { max }) : undefined
  }
}

export function askFolderName(options: Omit<PromptOptions, "label">): void {
  void prompt({ label: t("folderName"), validate: lengthProblem(MAX_FOLDER_NAME), ...options })
}
