import { afterAll, expect, test, vi } from "vitest"
import { startTestServer } from "./testing/server"
import { serverForFile } from "./testing/suite"

const here = await serverForFile()
const there = await startTestServer(here.env)
afterAll(() => there.stop())

test("a message reaches each node once, in order", async () => {
  const heard = [here, there].map(({ services }) => {
    const ids: string[] = []
    services.bus.subscribe("access.changed", ({ userId }) => ids.push(userId))
    return ids
  })
  const sent = Array.from({ length: 20 }, () => crypto.randomUUID())
  for (const userId of sent) here.services.bus.publish("access.changed", { userId })
  await expect.poll(() => heard, { timeout: 20_000 }).toEqual([sent, sent])
})

test("a node is told when it may have missed messages, and hears the next ones", async () => {
  const [reconnected, heard] = [vi.fn(), vi.fn()]
  there.services.bus.onReconnect(reconnected)
  there.services.bus.subscribe("lists.changed", heard)

  await here.services.sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen%'`
  await expect.poll(() => reconnected, { timeout: 20_000 }).toHaveBeenCalled()

  here.services.bus.publish("lists.changed", { userIds: [] })
  await expect.poll(() => heard, { timeout: 20_000 }).toHaveBeenCalled()
})
