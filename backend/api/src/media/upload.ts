import { createHash, randomUUID } from "node:crypto"
import { Readable } from "node:stream"
import { MAX_FILE_BYTES } from "@sitenote/notebook/drawing/media"
import { and, eq, lt, ne, sql } from "drizzle-orm"
import { ApiError } from "../http/errors"
import type { Services } from "../services"
import { BlobMissing } from "../storage/blob-store"
import { SNIFFED_BYTES, sniffContentType } from "./content-type"
import { fileTooLarge, storageKeyOf } from "./records"
import { media, type MediaRow } from "./tables"

declare module "../bus" {
  interface BusTopics {
    /** A file's last byte has arrived. */
    "media.ready": { mediaId: string }
  }
}

/** What arrives is stored in parts of this size, so any node can carry on from the last of them. */
const PART_BYTES = 4 * 1024 * 1024
const MOST_PARTS = 10_000
const ABANDONED_AFTER_DAYS = 14

type Stores = Pick<Services, "db" | "blobs" | "bus">

export interface Arrival {
  body: AsyncIterable<Uint8Array> | Iterable<Uint8Array>
  /** Where the body starts in the file. Without it the body is the whole file. */
  offset: number | undefined
  contentLength: number | undefined
}

/** Takes some or all of a file's bytes. The upload is done once size and SHA-256 both match. */
export async function receiveBytes(
  stores: Stores,
  announced: MediaRow,
  { body, offset, contentLength }: Arrival
): Promise<MediaRow> {
  if (announced.uploadState === "done") return announced
  const { sizeBytes } = announced
  const start = offset ?? 0
  const checkEnd = (end: number, final: boolean): void => {
    if (end > MAX_FILE_BYTES) throw fileTooLarge()
    if (end > sizeBytes || (final && offset === undefined && end < sizeBytes)) {
      const message = `The file was announced with ${sizeBytes} bytes, but ${end} were sent`
      throw new ApiError(422, "size_mismatch", message)
    }
  }
  if (start > 0 && start !== announced.receivedBytes) throw offsetMismatch()
  if (contentLength !== undefined) checkEnd(start + contentLength, true)

  let row = announced
  if (row.receivedBytes !== start) row = await discardParts(stores, row, "uploading")
  const part = Buffer.allocUnsafe(Math.min(PART_BYTES, sizeBytes - start))
  let filled = 0
  const link = { dropped: false }
  for await (const chunk of untilDropped(body, link)) {
    checkEnd(row.receivedBytes + filled + chunk.length, false)
    for (let taken = 0; taken < chunk.length;) {
      if (filled === part.length) {
        row = await storePart(stores, row, part)
        filled = 0
      }
      const piece = chunk.subarray(taken, taken + part.length - filled)
      part.set(piece, filled)
      filled += piece.length
      taken += piece.length
    }
  }

  const rest = part.subarray(0, filled)
  if (row.receivedBytes + filled === sizeBytes) return finish(stores, row, rest)
  if (filled > 0) row = await storePart(stores, row, rest)
  if (!link.dropped) checkEnd(row.receivedBytes, true)
  return row
}

/** A dropped connection ends the body, and what came before it is kept. */
async function* untilDropped(
  body: Arrival["body"],
  link: { dropped: boolean }
): AsyncIterable<Uint8Array> {
  try {
    yield* body
  } catch {
    link.dropped = true
  }
}

function offsetMismatch(): ApiError {
  const message = "The upload is at another offset; ask for its state and resume from there"
  return new ApiError(409, "upload_offset_mismatch", message)
}

/** Changes the row unless another request has moved the upload on since it was read. */
async function advance(
  { db }: Stores,
  row: MediaRow,
  change: Partial<MediaRow>
): Promise<MediaRow | undefined> {
  const [changed] = await db
    .update(media)
    .set({ ...change, updatedAt: new Date() })
    .where(
      and(eq(media.id, row.id), eq(media.partKeys, row.partKeys), ne(media.uploadState, "done"))
    )
    .returning()
  return changed
}

async function storePart(stores: Stores, row: MediaRow, bytes: Uint8Array): Promise<MediaRow> {
  if (row.partKeys.length >= MOST_PARTS) {
    throw new ApiError(422, "too_many_parts", `An upload has at most ${MOST_PARTS} chunks`)
  }
  const key = `uploads/${row.id}-${randomUUID()}`
  await stores.blobs.put(key, bytes, bytes.length)
  const changed = await advance(stores, row, {
    uploadState: "uploading",
    receivedBytes: row.receivedBytes + bytes.length,
    partKeys: [...row.partKeys, key],
  })
  if (changed) return changed
  await stores.blobs.remove(key)
  throw offsetMismatch()
}

async function discardParts(
  stores: Stores,
  row: MediaRow,
  uploadState: MediaRow["uploadState"]
): Promise<MediaRow> {
  const changed = await advance(stores, row, { uploadState, receivedBytes: 0, partKeys: [] })
  if (!changed) throw offsetMismatch()
  await removeParts(stores, row)
  return changed
}

async function removeParts({ blobs }: Stores, row: MediaRow): Promise<void> {
  await Promise.all(row.partKeys.map(key => blobs.remove(key)))
}

async function finish(stores: Stores, row: MediaRow, last: Buffer): Promise<MediaRow> {
  const { db, blobs, bus } = stores
  const mismatch = new ApiError(
    422,
    "checksum_mismatch",
    "The file changed or was damaged on its way; send it again"
  )
  const hash = createHash("sha256")
  let head = Buffer.alloc(0)
  const seen = (chunk: Buffer): Buffer => {
    hash.update(chunk)
    if (head.length < SNIFFED_BYTES) {
      head = Buffer.concat([head, chunk.subarray(0, SNIFFED_BYTES - head.length)])
    }
    return chunk
  }
  async function* verified(): AsyncIterable<Buffer> {
    for (const key of row.partKeys) {
      for await (const chunk of await blobs.read(key)) yield seen(chunk)
    }
    // Checked before the last bytes go out, so that the store never holds a wrong file.
    seen(last)
    if (hash.digest("hex") !== row.sha256) throw mismatch
    yield last
  }

  try {
    await blobs.put(storageKeyOf(row.id), Readable.from(verified()), row.sizeBytes)
  } catch (error) {
    // A part goes missing when the database was restored without it.
    if (error !== mismatch && !(error instanceof BlobMissing)) throw error
    await discardParts(stores, row, "failed")
    throw mismatch
  }

  const done = {
    uploadState: "done" as const,
    receivedBytes: row.sizeBytes,
    partKeys: [],
    contentType: await sniffContentType(head, row.kind),
    updatedAt: new Date(),
  }
  await db.update(media).set(done).where(eq(media.id, row.id))
  bus.publish("media.ready", { mediaId: row.id })
  await removeParts(stores, row)
  return { ...row, ...done }
}

/** Frees the parts of uploads that nobody resumed. A device that returns starts again from 0. */
export async function discardAbandonedUploads(stores: Stores): Promise<void> {
  const cutoff = sql`now() - make_interval(days => ${ABANDONED_AFTER_DAYS})`
  const abandoned = await stores.db
    .select()
    .from(media)
    .where(and(eq(media.uploadState, "uploading"), lt(media.updatedAt, cutoff)))
  for (const row of abandoned) await discardParts(stores, row, "local")
}
