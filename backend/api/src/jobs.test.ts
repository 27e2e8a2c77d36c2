import { expect, test, vi } from "vitest"
import { connect, queryBuilder } from "./db/database"
import { Jobs } from "./jobs"
import { createLogger } from "./logger"
import { readSettings } from "./settings"
import { createTestDatabase } from "./testing/postgres"
import PgBoss from "pg-boss"

test("a job that has fallen due is done by one of two nodes", async () => {
  const { url } = await createTestDatabase()
  const sql = connect(url, 3)
  const work = vi.fn(async () => {})
  const startNode = async () => {
    const jobs = new Jobs(url, queryBuilder(sql), createLogger(readSettings({})))
    jobs.every("sweep", "0 0 1 1 *", work)
    await jobs.start()
    return jobs
  }

  const clock = await new PgBoss(url).start()
  await clock.createQueue("sweep")
  const id = await clock.send("sweep", {})
  const nodes = await Promise.all([startNode(), startNode()])

  const state = async () => (await clock.getJobById("sweep", id ?? ""))?.state
  await expect.poll(state, { timeout: 20_000 }).toBe("completed")
  expect(work).toHaveBeenCalledOnce()
  expect(await clock.getSchedules()).toMatchObject([{ name: "sweep", cron: "0 0 1 1 *" }])
  await Promise.all([clock, ...nodes].map(it => it.stop()))
  await sql.end()
})
