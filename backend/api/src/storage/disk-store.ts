import { randomUUID } from "node:crypto"
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises"
import path from "node:path"
import type { Readable } from "node:stream"

import { BlobMissing, checkKey, type BlobEntry, type BlobStore, type ByteRange } from "./blob-store"
import { unlessMissing } from "./missing-file"

const UNFINISHED = ".unfinished"

export class DiskStore implements BlobStore {
  constructor(private readonly root: string) {}

  localPath(key: string): string {
    return path.join(this.root, checkKey(key))
  }

  async put(key: string, body: Readable | Uint8Array, sizeBytes: number): Promise<void> {
    const target = this.localPath(key)
    const draft = path.join(this.root, UNFINISHED, randomUUID())
    for (const file of [draft, target]) {
      await mkdir(path.dirname(file), { recursive: true, mode: 0o700 })
    }
    try {
      await writeFile(draft, body, { mode: 0o600 })
      await flush(draft)
      const { size } = await stat(draft)
      if (size !== sizeBytes) throw new Error(`"${key}" has ${size} bytes, not ${sizeBytes}`)
      await rename(draft, target)
      // Windows cannot flush a folder, and journals the rename by itself.
      if (process.platform !== "win32") await flush(path.dirname(target))
    } finally {
      await rm(draft, { force: true })
    }
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const file = await unlessMissing(open(this.localPath(key)))
    if (!file) throw new BlobMissing(key)
    return file.createReadStream(range)
  }

  remove(key: string): Promise<void> {
    return rm(this.localPath(key), { force: true })
  }

  async *list(folder = ""): AsyncIterable<BlobEntry> {
    const entries = await unlessMissing(
      readdir(path.join(this.root, folder), { withFileTypes: true })
    )
    for (const entry of entries ?? []) {
      const key = folder + entry.name
      if (key === UNFINISHED) continue
      if (entry.isDirectory()) {
        yield* this.list(`${key}/`)
      } else {
        const info = await unlessMissing(stat(path.join(this.root, key)))
        if (info) yield { key, sizeBytes: info.size }
      }
    }
  }
}

async function flush(file: string): Promise<void> {
  const handle = await open(file, process.platform === "win32" ? "r+" : "r")
  await handle.sync().finally(() => handle.close())
}
