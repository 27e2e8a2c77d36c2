import { PassThrough, Readable } from "node:stream"

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3"

import { BlobMissing, checkKey, type BlobEntry, type BlobStore, type ByteRange } from "./blob-store"

export interface S3Settings {
  bucket: string
  region: string
  /** For a store other than Amazon's. */
  endpoint?: string
  accessKeyId: string
  secretAccessKey: string
}

export class S3Store implements BlobStore {
  private readonly client: S3Client
  private readonly bucket: string

  constructor({ bucket, region, endpoint, accessKeyId, secretAccessKey }: S3Settings) {
    this.bucket = bucket
    this.client = new S3Client({
      region,
      endpoint,
      forcePathStyle: endpoint !== undefined,
      credentials: { accessKeyId, secretAccessKey },
      // Many compatible stores refuse the SDK's trailing checksums. Uploads carry their own SHA-256.
      requestChecksumCalculation: "WHEN_REQUIRED",
      responseChecksumValidation: "WHEN_REQUIRED",
      // Each video being watched holds a connection, and the SDK's default is 50.
      requestHandler: {
        connectionTimeout: 10_000,
        httpAgent: { maxSockets: 1000 },
        httpsAgent: { maxSockets: 1000 },
      },
    })
  }

  localPath(): undefined {
    return undefined
  }

  async put(key: string, body: Readable | Uint8Array, sizeBytes: number): Promise<void> {
    // The SDK ignores a stream's error, and would wait for ever for the rest of the body.
    const failed = new AbortController()
    if (body instanceof Readable) body.once("error", error => failed.abort(error))
    const command = new PutObjectCommand({
      Bucket: this.bucket,
      Key: checkKey(key),
      Body: body instanceof Readable ? body.pipe(new PassThrough()) : body,
      ContentLength: sizeBytes,
    })
    try {
      await this.client.send(command, { abortSignal: failed.signal })
    } catch (error) {
      throw failed.signal.aborted ? failed.signal.reason : error
    }
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const command = new GetObjectCommand({
      Bucket: this.bucket,
      Key: checkKey(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    })
    try {
      return (await this.client.send(command)).Body as Readable
    } catch (error) {
      throw error instanceof NoSuchKey ? new BlobMissing(key) : error
    }
  }

  async remove(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: checkKey(key) }))
  }

  async *list(folder?: string): AsyncIterable<BlobEntry> {
    const request = { Bucket: this.bucket, Prefix: folder }
    for await (const page of paginateListObjectsV2({ client: this.client }, request)) {
      for (const { Key, Size } of page.Contents ?? []) {
        if (Key && !Key.endsWith("/")) yield { key: Key, sizeBytes: Size ?? 0 }
      }
    }
  }
}
