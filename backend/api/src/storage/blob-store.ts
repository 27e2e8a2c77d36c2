import type { Readable } from "node:stream"

/** Both ends included, as in HTTP. */
export interface ByteRange {
  start: number
  end: number
}

export interface BlobEntry {
  key: string
  sizeBytes: number
}

/** Keeps files under keys such as `media/ID`. */
export interface BlobStore {
  /** All or nothing, and durable once it resolves. A body that fails leaves the key as it was. */
  put(key: string, body: Readable | Uint8Array, sizeBytes: number): Promise<void>
  /** Rejects with `BlobMissing`. */
  read(key: string, range?: ByteRange): Promise<Readable>
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>
  /** Every blob in a folder such as `media/`, or in the whole store. */
  list(folder?: string): AsyncIterable<BlobEntry>
  /** The blob's own file, when the store is this machine's disk. */
  localPath(key: string): string | undefined
}

export class BlobMissing extends Error {
  constructor(key: string) {
    super(`The store has no file "${key}"`)
    this.name = "BlobMissing"
  }
}

export function checkKey(key: string): string {
  if (!/^[\w-]+(\/[\w-][\w.-]*)*$/.test(key)) throw new Error(`"${key}" is not a storage key`)
  return key
}
