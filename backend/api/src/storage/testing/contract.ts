import { randomBytes } from "node:crypto"
import { Readable } from "node:stream"
import { buffer, text } from "node:stream/consumers"
import { expect, it } from "vitest"
import { BlobMissing, type BlobStore } from "../blob-store"

export async function keysIn(store: BlobStore, folder?: string): Promise<string[]> {
  const keys = []
  for await (const { key } of store.list(folder)) keys.push(key)
  return keys.sort()
}

/** What every store must do. */
export function itBehavesAsAStore(store: BlobStore): void {
  it("gives back a stream that it was given, whole and by range", async () => {
    const bytes = randomBytes(3_000_000)
    await store.put("a/big", Readable.from([bytes.subarray(0, 99), bytes.subarray(99)]), 3_000_000)
    expect((await buffer(await store.read("a/big"))).equals(bytes)).toBe(true)
    const part = await buffer(await store.read("a/big", { start: 2_000_000, end: 2_000_009 }))
    expect(part).toEqual(bytes.subarray(2_000_000, 2_000_010))
  })

  it("keeps the old blob when a new body fails half way", async () => {
    await store.put("b/plan", Buffer.from("old"), 3)
    async function* broken() {
      yield Buffer.from("new")
      throw new Error("unplugged")
    }
    await expect(store.put("b/plan", Readable.from(broken()), 6)).rejects.toThrow("unplugged")
    expect(await text(await store.read("b/plan"))).toBe("old")
  })

  it("lists a folder or everything, and removes", async () => {
    for (const key of ["c/1", "c/2", "cd/3"]) await store.put(key, Buffer.alloc(0), 0)
    expect(await keysIn(store, "c/")).toEqual(["c/1", "c/2"])
    await store.remove("c/1")
    await store.remove("c/1")
    expect((await keysIn(store)).filter(key => key.startsWith("c"))).toEqual(["c/2", "cd/3"])
    await expect(store.read("c/1")).rejects.toThrow(BlobMissing)
  })

  it("refuses a key that climbs out of the store", async () => {
    await expect(store.put("a/../../x", Buffer.alloc(1), 1)).rejects.toThrow("not a storage key")
  })
}
