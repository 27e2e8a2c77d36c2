import { mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, describe, expect, it, vi } from "vitest"
import { DiskStore } from "./disk-store"
import { FileCache } from "./file-cache"
import { itBehavesAsAStore } from "./testing/contract"

const dir = await mkdtemp(join(tmpdir(), "sitenote-store-"))
afterAll(() => rm(dir, { recursive: true }))

describe("the disk store @drawings", () => itBehavesAsAStore(new DiskStore(join(dir, "files"))))

describe("the file cache @drawings", () => {
  it("makes a file once, and past its budget drops the least recently used", async () => {
    const cache = new FileCache(join(dir, "cache"), 25)
    const write = vi.fn((draft: string) => writeFile(draft, "ten bytes."))
    const made = await Promise.all(["a", "a", "b"].map(name => cache.obtain(name, write)))
    expect(write).toHaveBeenCalledTimes(2)

    for (const file of made) await utimes(file, 0, 0)
    await cache.obtain("a", write)
    await cache.obtain("c", write)
    await expect(cache.obtain("d", () => Promise.reject(new Error("no")))).rejects.toThrow("no")
    expect((await readdir(join(dir, "cache"))).sort()).toEqual(["a", "c"])
  })
})
