import { type Browser, chromium, type Page } from "@playwright/test"
import type { DemoAccountName } from "@sitenote/api/demo/accounts"
import { type ServerProcess, startServerProcess } from "@sitenote/api/testing/process"
import { type DeviceOptions, launchOptions, newDevice } from "./browser"

export interface Product {
  server: ServerProcess
  browser: Browser
  openApp(account: DemoAccountName | null, options?: DeviceOptions): Promise<Page>
}

/**
 * A fresh server and a browser for a script outside the test runner, such as a benchmark or a
 * round of screenshots. Run the script with `npm run drive -- FILE`.
 */
export async function withProduct<Result>(
  work: (product: Product) => Promise<Result>
): Promise<Result> {
  const browser = await chromium.launch(launchOptions())
  const server = await startServerProcess()
  const openApp: Product["openApp"] = async (account, options = {}) => {
    const caller = account && (await server.as(account))
    const page = await newDevice(browser, server.url, caller, {
      serviceWorkers: "block",
      ...options,
    })
    page.on("pageerror", error => console.error(error))
    await page.goto(account ? `/app${options.path ?? "/"}` : server.link)
    return page
  }
  try {
    return await work({ server, browser, openApp })
  } finally {
    await browser.close()
    await server.stop()
  }
}
