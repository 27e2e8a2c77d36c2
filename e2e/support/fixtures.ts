import { test as base, expect, type Page } from "@playwright/test"
import type { DemoAccountName } from "@sitenote/api/demo/accounts"
import type { Environment } from "@sitenote/api/settings"
import { createTestDatabase } from "@sitenote/api/testing/postgres"
import { type ServerProcess, startServerProcess } from "@sitenote/api/testing/process"
import { type DeviceOptions, newDevice } from "./browser"

interface Fixtures {
  /** `test.use({ ownServer: true })` gives each test a server that nobody has used. */
  ownServer: boolean | Environment
  /** Shared with the worker's other tests, unless `ownServer` is set. */
  server: ServerProcess
  /** Opens the app on a new device, signed in as the account, or signed out for null. */
  openApp(account: DemoAccountName | null, options?: DeviceOptions): Promise<Page>
}

interface WorkerFixtures {
  /** Started by the first test that needs it. */
  sharedServer(): Promise<ServerProcess>
}

async function startServer(env: Environment = {}): Promise<ServerProcess> {
  return startServerProcess({ DATABASE_URL: (await createTestDatabase()).url, ...env })
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  ownServer: [false, { option: true }],

  sharedServer: [
    async ({ browserName: _ }, use) => {
      let server: ServerProcess | undefined
      await use(async () => (server ??= await startServer()))
      await server?.stop()
    },
    { scope: "worker" },
  ],

  server: async ({ ownServer, sharedServer }, use) => {
    if (!ownServer) return use(await sharedServer())
    const server = await startServer(ownServer === true ? {} : ownServer)
    await use(server)
    await server.stop()
  },

  openApp: async ({ browser, server }, use) => {
    const pages: Page[] = []
    const uncaught: string[] = []
    await use(async (account, options = {}) => {
      const page = await newDevice(
        browser,
        server.url,
        account && (await server.as(account)),
        options
      )
      pages.push(page)
      page.context().on("weberror", event => uncaught.push(event.error().stack ?? ""))
      await page.goto(account ? `/app${options.path ?? "/"}` : server.link)
      return page
    })
    for (const page of pages) await page.context().close()
    expect(uncaught, "uncaught errors in the app").toEqual([])
  },
})

export { expect }
