import type { ImportJob } from "@sitenote/client/media/imports"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { IconButton } from "@/components/kit/IconButton"
import { TransferRow } from "@/components/media/TransferRow"
import { useCommon } from "@/lib/i18n/common"
import { errorMessage } from "@/lib/i18n/errors"
import { askForPassword } from "@/lib/import/password"
import { useT } from "@/lib/import/strings"
import { useImporter } from "@/lib/import/use-importer"
import { useUpload } from "@/lib/media/use-media"
import { useUploadText } from "@/lib/media/use-upload-text"

/** Faults in the file itself, which asking again cannot mend. */
const FILE_FAULT = /^(file_|too_many_pages|picture_too_large)/

export function ImportRow({ job }: { job: ImportJob }): ReactElement {
  const t = useT()
  const common = useCommon()
  const { client, media } = useImporter()
  const { imports } = media
  const online = useStore(client.status, status => status.online)
  const upload = useUpload(job.mediaId)
  const uploadText = useUploadText(upload)
  const { id, name, stage, failure } = job
  const waiting = online ? (uploadText ?? t("queued")) : t("offline")
  const working = stage === "reading" ? t("reading") : waiting
  const stopped = stage === "failed" || stage === "password"
  return (
    <TransferRow
      name={name}
      status={stopped ? errorMessage(failure) : working}
      icon={stage === "password" ? "lock-outline" : "file-import-outline"}
      failed={stage === "failed"}
      progress={
        upload?.uploadState === "uploading" ? upload.sentBytes / upload.sizeBytes : undefined
      }
    >
      {stage === "password" && (
        <IconButton
          icon="key-outline"
          label={t("unlock")}
          onPress={() => askForPassword(imports, job)}
        />
      )}
      {stage === "failed" && !FILE_FAULT.test(failure?.code ?? "") && (
        <IconButton icon="refresh" label={common("retry")} onPress={() => imports.retry(id)} />
      )}
      <IconButton
        icon="close"
        label={t(stage === "failed" ? "dismiss" : "cancel", { name })}
        onPress={() => imports.cancel(id)}
      />
    </TransferRow>
  )
}
