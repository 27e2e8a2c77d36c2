import { afterAll, describe, expect, it } from "vitest"

import { workerEntry } from "./entry"
import { WorkerTimeout } from "./lane"
import { WorkerPool } from "./pool"
import type * as tasks from "./testing/sample.worker"

const entry = workerEntry(import.meta.url, "testing/sample")
const single = new WorkerPool<typeof tasks>(entry, { threads: 1, timeoutMs: 60_000 })
const three = new WorkerPool<typeof tasks>(entry, { threads: 3, timeoutMs: 60_000 })
afterAll(() => Promise.all([single.close(), three.close()]))

function closedGate() {
  const gate = new Int32Array(new SharedArrayBuffer(4))
  const open = () => {
    Atomics.store(gate, 0, 1)
    Atomics.notify(gate, 0)
  }
  return { gate, open }
}

describe("the worker pool @drawings", { timeout: 60_000 }, () => {
  it("keeps a key on its thread", async () => {
    const threads = await Promise.all(
      Array.from({ length: 6 }, () => three.run("whichThread", undefined, { key: "plan" }))
    )
    expect(new Set(threads).size).toBe(1)
  })

  it("spreads a key over all threads but one, which still serves others", async () => {
    await three.spread("whichThread", undefined, "slow")
    const { gate, open } = closedGate()
    const slow = Array.from({ length: 4 }, () => three.run("waitAt", gate, { key: "slow" }))
    const other = await three.run("whichThread", undefined, { key: "other" })
    open()
    const used = new Set(await Promise.all(slow))
    expect(used.size).toBe(2)
    expect(used).not.toContain(other)
  })

  it("runs background tasks last and drops cancelled ones", async () => {
    const { gate, open } = closedGate()
    const order: string[] = []
    const cancel = new AbortController()
    const all = Promise.all([
      single.run("waitAt", gate),
      single.run("whichThread", undefined, { background: true }).then(() => order.push("later")),
      single.run("crash", undefined, { signal: cancel.signal }).catch(e => order.push(e.name)),
      single.run("whichThread", undefined).then(() => order.push("now")),
    ])
    cancel.abort()
    open()
    await all
    expect(order).toEqual(["AbortError", "now", "later"])
  })

  it("keeps a thread whose task threw, and replaces one that overran or died", async () => {
    const first = await single.run("whichThread", undefined)
    await expect(single.run("refuse", "no")).rejects.toThrow("no")
    expect(await single.run("whichThread", undefined)).toBe(first)

    await expect(single.run("spin", undefined, { timeoutMs: 50 })).rejects.toThrow(WorkerTimeout)
    const second = await single.run("whichThread", undefined)
    expect(second).not.toBe(first)

    await expect(single.run("crash", undefined)).rejects.toThrow()
    expect(await single.run("whichThread", undefined)).not.toBe(second)
  })
})
