import { ApiError } from "../http/errors"
import { BlobMissing } from "../storage/blob-store"
import { WorkerTimeout } from "../workers/lane"
import { faultCodeOf } from "./faults"

/** Rethrows a failure while reading a file as the refusal that names its cause. */
export function blameFile(error: unknown): never {
  const code = faultCodeOf(error)
  if (code) throw new ApiError(422, code, (error as Error).message)
  if (error instanceof WorkerTimeout) {
    throw new ApiError(422, "file_too_complex", "The file takes too long to draw")
  }
  if (error instanceof BlobMissing) {
    throw new ApiError(410, "file_missing", "The original file is missing from the server's store")
  }
  if ((error as Error | undefined)?.name === "AbortError") throw cancelled()
  throw error
}

/** Nobody receives it, but a dropped request is not the server's failure. */
export function cancelled(): ApiError {
  return new ApiError(499, "cancelled", "The request was cancelled")
}
