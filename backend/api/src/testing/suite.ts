import { afterAll } from "vitest"
import type { Environment } from "../settings"
import { startTestServer, type TestServer } from "./server"

/** At the top of a vitest file: `const server = await serverForFile()`. */
export async function serverForFile(env?: Environment): Promise<TestServer> {
  const server = await startTestServer(env)
  afterAll(() => server.stop())
  return server
}
