import { once } from "node:events"
import type { Server } from "node:http"
import { openDatabase } from "./db/open"
import { seedDemo } from "./demo/seed"
import { localUrl } from "./http/address"
import { createListener } from "./http/listener"
import { OperatorError } from "./operator-error"
import { createServices, type Services } from "./services"
import type { Settings } from "./settings"

export interface RunningServer {
  url: string
  services: Services
  /** Finishes the requests in flight, then runs the shutdown hooks. */
  stop(): Promise<void>
}

const DRAIN_MS = 10_000
const IDLE_MS = 600_000

export async function startServer(settings: Settings): Promise<RunningServer> {
  const database = await openDatabase(settings)
  const services = createServices(settings, database.url)
  const { http, lifecycle } = services
  const stop = async () => {
    await lifecycle.shutdown()
    await database.close()
  }

  try {
    // Before the routes register their hooks, so that sockets are closed by the time it runs.
    lifecycle.onShutdown(() => drain(http))
    http.setTimeout(IDLE_MS).on("request", createListener(services))
    await seedDemo(services.db)
    await lifecycle.start()
    await listen(http, settings)
  } catch (error) {
    await stop()
    throw error
  }
  return { url: localUrl(http), services, stop }
}

async function listen(http: Server, { port, host }: Settings): Promise<void> {
  try {
    await once(http.listen(port, host), "listening")
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    throw new OperatorError(
      code === "EADDRINUSE"
        ? `Port ${port} is already in use. Set PORT to another one.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${message}`
    )
  }
}

async function drain(http: Server): Promise<void> {
  if (!http.listening) return
  const closed = new Promise(resolve => http.close(resolve))
  const sweep = setInterval(() => http.closeIdleConnections(), 50)
  await Promise.race([closed, once(AbortSignal.timeout(DRAIN_MS), "abort")])
  clearInterval(sweep)
  http.closeAllConnections()
}
