import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { DemoAccountName } from "../demo/accounts"
import { type RunningServer, startServer } from "../server"
import { type Environment, readSettings } from "../settings"
import { type Caller, createCaller } from "./caller"
import { createTestDatabase } from "./postgres"

export interface TestServer extends RunningServer {
  /** Pass it to `startTestServer` for a second node on the same database and files. */
  env: Environment
  as(account: DemoAccountName): Promise<Caller>
  /** Stops cleanly, runs `whileDown`, and starts again on the same port. `services` is then new. */
  restart(whileDown?: () => unknown): Promise<void>
}

/** The real server in this process, on a free port and a fresh database with the demo accounts. */
export async function startTestServer(overrides: Environment = {}): Promise<TestServer> {
  const database = overrides.DATABASE_URL ? undefined : await createTestDatabase()
  const dir = await mkdtemp(join(tmpdir(), "sitenote-test-"))
  const env = {
    PORT: "0",
    LOG_LEVEL: "error",
    DATA_DIR: dir,
    DATABASE_URL: database?.url,
    ...overrides,
  }
  let running = await startServer(readSettings(env))
  const { url } = running

  return {
    url,
    env,
    get services() {
      return running.services
    },
    as: account => createCaller(url, running.services.db, account),
    async restart(whileDown) {
      await running.stop()
      await whileDown?.()
      running = await startServer(readSettings({ ...env, PORT: new URL(url).port }))
    },
    async stop() {
      await running.stop()
      await database?.drop()
      await rm(dir, { recursive: true, force: true })
    },
  }
}
