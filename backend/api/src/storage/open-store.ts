import path from "node:path"
import { OperatorError } from "../operator-error"
import type { Settings } from "../settings"
import type { BlobStore } from "./blob-store"
import { DiskStore } from "./disk-store"
import { S3Store } from "./s3-store"

export function openBlobStore(settings: Settings): BlobStore {
  const { s3Bucket, s3Region, s3Endpoint, s3AccessKeyId, s3SecretAccessKey } = settings
  if (!s3Bucket && !s3Endpoint) return new DiskStore(path.join(settings.dataDir, "files"))
  if (!s3Bucket || !s3AccessKeyId || !s3SecretAccessKey) {
    throw new OperatorError("S3 needs S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
  }
  return new S3Store({
    bucket: s3Bucket,
    region: s3Region,
    endpoint: s3Endpoint,
    accessKeyId: s3AccessKeyId,
    secretAccessKey: s3SecretAccessKey,
  })
}
