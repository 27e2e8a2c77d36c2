import type { TextInputProps } from "react-native"
import { create } from "zustand"

export interface ConfirmOptions {
  title: string
  message?: string
  confirmLabel?: string
  cancelLabel?: string
  destructive?: boolean
}

export interface PromptOptions extends ConfirmOptions {
  label: string
  initialValue?: string
  input?: Pick<
    TextInputProps,
    "placeholder" | "inputMode" | "secureTextEntry" | "multiline" | "maxLength" | "autoCapitalize"
  >
  /** Returns what is wrong with the text, if anything. */
  validate?: (text: string) => string | undefined
  /** Runs before the dialog closes. If it throws, the error is shown and the text is kept. */
  submit?: (text: string) => Promise<unknown>
}

export interface DialogRequest {
  id: number
  options: ConfirmOptions | PromptOptions
  /** Null means cancelled. */
  answer: (text: string | null) => void
}

export const useDialogQueue = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }))

let lastId = 0

function ask(options: DialogRequest["options"]): Promise<string | null> {
  return new Promise(resolve => {
    const id = ++lastId
    const answer = (text: string | null) => {
      useDialogQueue.setState(({ requests }) => ({
        requests: requests.filter(request => request.id !== id),
      }))
      resolve(text)
    }
    useDialogQueue.setState(({ requests }) => ({
      requests: [...requests, { id, options, answer }],
    }))
  })
}

export async function confirm(options: ConfirmOptions): Promise<boolean> {
  return (await ask(options)) !== null
}

/** Resolves to the text, trimmed unless it is a password, or to null when cancelled. */
export function prompt(options: PromptOptions): Promise<string | null> {
  return ask(options)
}
