import { MAX_LAYER_NAME_LENGTH } from "@sitenote/notebook/model/layer"

import { common } from "@/lib/i18n/common"
import { prompt } from "@/lib/ui/dialogs"

/** Asks for the name of a layer or a saved view. */
export const askName = (title: string, label: string, initialValue = ""): Promise<string | null> =>
  prompt({
    title,
    label,
    initialValue,
    confirmLabel: common("save"),
    input: { maxLength: MAX_LAYER_NAME_LENGTH },
    validate: text => (text.trim() ? undefined : common("required")),
  })
