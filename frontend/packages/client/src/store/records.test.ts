import { expect, test } from "vitest"
import { Disk } from "../testing/disk"
import { Random } from "../testing/random"
import { Life, Scheduler } from "../testing/scheduler"
import { Records } from "./records"

test.each(["", "a"])(
  "a long record survives UTF-8 and leaves no parts behind (%j)",
  async shift => {
    const time = new Scheduler()
    const disk = new Disk(time, new Random(1))
    const records = new Records(disk.storeFor(new Life(time)))
    const text = shift + "𠮷".repeat(200_000) + "鉄".repeat(400_000)
    await time.finish(records.add([["key", text]]))
    expect((await time.finish(records.read("key"))) === text).toBe(true)
    await time.finish(records.write(new Map([["key", "short"]])))
    expect([...disk.values]).toEqual([["key", '1:"short"']])
  }
)
