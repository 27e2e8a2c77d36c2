import type { ReactElement } from "react"

import { IconButton } from "@/components/kit/IconButton"
import { useMediaLibrary } from "@/lib/media/library"
import { useCommon } from "@/lib/i18n/common"
import { useUpload } from "@/lib/media/use-media"
import { useUploadText } from "@/lib/media/use-upload-text"

import { TransferRow } from "./TransferRow"

/** A file's upload state and progress. It shows nothing once the upload is done. */
export function UploadRow({ mediaId }: { mediaId: string }): ReactElement | null {
  const common = useCommon()
  const { uploads } = useMediaLibrary()
  const upload = useUpload(mediaId)
  const status = useUploadText(upload)
  if (!upload || !status) return null
  const { name, uploadState, sentBytes, sizeBytes } = upload
  return (
    <TransferRow
      name={name}
      status={status}
      icon="cloud-upload-outline"
      failed={uploadState === "failed"}
      progress={uploadState === "uploading" ? sentBytes / sizeBytes : undefined}
    >
      {uploadState === "failed" && (
        <IconButton icon="refresh" label={common("retry")} onPress={() => uploads.retry(mediaId)} />
      )}
    </TransferRow>
  )
}
