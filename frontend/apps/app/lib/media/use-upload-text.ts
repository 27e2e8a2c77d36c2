import type { Upload } from "@sitenote/client/media/uploads"

import { errorMessage } from "@/lib/i18n/errors"
import { useFormats } from "@/lib/i18n/formats"

import { useT } from "./strings"

/** An upload's state in words. */
export function useUploadText(upload: Upload | undefined): string | undefined {
  const t = useT()
  const { bytes } = useFormats()
  if (!upload) return undefined
  if (upload.refused) return t("refused", { reason: errorMessage(upload.failure) })
  return t(upload.uploadState, { sent: bytes(upload.sentBytes), size: bytes(upload.sizeBytes) })
}
