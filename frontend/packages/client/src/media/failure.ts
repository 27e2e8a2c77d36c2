import { isVerdict } from "../api/api-error"

/** Why something did not work, in a form that can be stored. The app has words for the code. */
export interface Failure {
  code: string
  message: string
}

export function failureOf(error: unknown): Failure {
  const { code, message } = (error ?? {}) as { code?: unknown; message?: unknown }
  return {
    code: typeof code === "string" ? code : "unknown",
    message: typeof message === "string" ? message : "",
  }
}

/** A conflict only means that an upload is further on, or less far, than the device thought. */
export const isRefusal = (error: unknown): boolean => isVerdict(error) && error.status !== 409
