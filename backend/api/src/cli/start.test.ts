import { once } from "node:events"
import { existsSync, readFileSync } from "node:fs"
import { request } from "node:http"
import { join } from "node:path"
import { afterAll, expect, test } from "vitest"
import { sitenote, startServerProcess } from "../testing/process"

const server = await startServerProcess({ LOG_LEVEL: "silent" })
afterAll(() => server.stop())
const worker = await server.as("worker")

const pidFile = join(server.env.DATA_DIR ?? "", "postgres/postmaster.pid")
const postgresPid = () => parseInt(readFileSync(pidFile, "utf8"))
const health = async () => (await fetch(`${server.url}/health`)).status
const addFolder = (name: string) => worker.json("POST", "/folders", { name })

test("`token` prints a token while the server runs", async () => {
  const authorization = `Bearer ${await sitenote(server.env, "token", "Office@demo.example")}`
  expect(
    await worker.fetch("GET", "/me", undefined, { authorization }).then(it => it.json())
  ).toMatchObject({
    user: { role: "office" },
  })
})

test.each([
  [{ PORT: new URL(server.url).port }, /^Port \d+ is already in use.*\n$/],
  [{ PORT: "eighty" }, /^Bad setting PORT: must be a whole number from 0 to 65535\n$/],
  [{ DATA_DIR: join(pidFile, "inside") }, /^Bad setting DATA_DIR: .*\n$/],
  [
    { DATABASE_URL: `${process.env.TEST_POSTGRES_URL}_absent` },
    /^Cannot use the database at DATABASE_URL: .*does not exist\n$/,
  ],
])("a start that cannot work says why in one line (%#)", async (env, line) => {
  await expect(sitenote({ ...server.env, ...env }, "start")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(line),
  })
  expect(await health()).toBe(200)
})

test("after kill -9 the server starts again, on the PostgreSQL that it left running", async () => {
  const [folder, orphan] = [await addFolder("Before the kill"), postgresPid()]
  await server.kill("SIGKILL")
  await server.start()
  expect(await worker.json("GET", "/folders")).toContainEqual(folder)
  expect(postgresPid()).toBe(orphan)
})

test("PostgreSQL is started again when it dies under a running server", async () => {
  const [folder, dead] = [await addFolder("Before the crash"), postgresPid()]
  process.kill(dead, "SIGKILL")
  await expect.poll(postgresPid, { timeout: 40_000 }).not.toBe(dead)
  await expect
    .poll(() => worker.json("GET", "/folders"), { timeout: 20_000 })
    .toContainEqual(folder)
})

test("SIGTERM lets a request finish, then stops PostgreSQL", async () => {
  const slow = request(`${server.url}/folders`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${worker.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  })
  await once(slow, "continue")
  const exitCode = server.kill("SIGTERM")
  await expect.poll(() => health().catch(() => "closed"), { timeout: 8000 }).toBe("closed")

  const [response] = await once(slow.end('{"name": "Last"}'), "response")
  expect(response.resume().statusCode).toBe(200)
  expect(await exitCode).toBe(0)
  expect(existsSync(pidFile)).toBe(false)
})
