import { randomUUID } from "node:crypto"
import { mkdir, readdir, rename, rm, stat, utimes } from "node:fs/promises"
import path from "node:path"

import { unlessMissing } from "./missing-file"

/** A file used this recently may be about to be opened by a queued task. */
const IN_USE_MS = 10 * 60_000

/**
 * Files that can be made again, such as copies from S3 and picture pyramids. The least recently
 * used go once the folder outgrows its budget. It keeps no index, so processes can share a folder.
 */
export class FileCache {
  private readonly making = new Map<string, Promise<string>>()

  constructor(
    private readonly folder: string,
    private readonly budgetBytes: number
  ) {}

  /** The path of the file called `name`, which `write` makes if it is not there. */
  obtain(name: string, write: (draft: string) => Promise<unknown>): Promise<string> {
    let pending = this.making.get(name)
    if (!pending) {
      pending = this.findOrMake(name, write).finally(() => this.making.delete(name))
      this.making.set(name, pending)
    }
    return pending
  }

  private async findOrMake(
    name: string,
    write: (draft: string) => Promise<unknown>
  ): Promise<string> {
    const file = path.join(this.folder, name)
    const now = new Date()
    if (await unlessMissing(utimes(file, now, now).then(() => true))) return file

    await mkdir(this.folder, { recursive: true, mode: 0o700 })
    const draft = path.join(this.folder, `draft-${randomUUID()}`)
    try {
      await write(draft)
      await rename(draft, file)
    } finally {
      await rm(draft, { force: true })
    }
    await this.trim()
    return file
  }

  private async trim(): Promise<void> {
    const files = []
    for (const name of await readdir(this.folder)) {
      const file = path.join(this.folder, name)
      const info = await unlessMissing(stat(file))
      if (info) files.push({ file, size: info.size, usedAt: info.mtimeMs })
    }
    let total = files.reduce((sum, { size }) => sum + size, 0)
    for (const { file, size, usedAt } of files.sort((a, b) => a.usedAt - b.usedAt)) {
      if (total <= this.budgetBytes || Date.now() - usedAt < IN_USE_MS) return
      await rm(file, { force: true })
      total -= size
    }
  }
}
