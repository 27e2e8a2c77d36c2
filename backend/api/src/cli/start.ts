import { networkInterfaces } from "node:os"
import { loadDemoSecrets } from "../demo/secrets"
import { isDemoOn } from "../demo/state"
import { listensEverywhere } from "../http/address"
import { APP_PATH } from "../http/web-app"
import { type RunningServer, startServer } from "../server"
import { readSettings } from "../settings"
import { print } from "./terminal"

export async function start({ lan }: { lan?: boolean }): Promise<void> {
  const settings = readSettings({ ...process.env, ...(lan && { HOST: "0.0.0.0" }) })
  // Listening for signals from the start, and for good: Ctrl-C under npm arrives twice.
  const interrupted = new Promise(resolve => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve)
  })

  const server = await startServer(settings)
  await announce(server)
  server.services.logger.info({ signal: await interrupted }, "Shutting down")
  await server.stop()
  process.exit(0)
}

async function announce({ url, services: { db, settings } }: RunningServer): Promise<void> {
  const key = (await isDemoOn(db)) ? (await loadDemoSecrets(db)).accessKey : undefined
  print(`Construction Site Note is running at ${url}${APP_PATH}/${key ? `?key=${key}` : ""}`)
  if (!listensEverywhere(settings.host)) return

  const addresses = Object.values(networkInterfaces()).flatMap(list => list ?? [])
  for (const { address } of addresses.filter(it => it.family === "IPv4" && !it.internal)) {
    print(`Server address for phones: http://${address}:${new URL(url).port}`)
  }
  if (key) print(`Demo key: ${key}`)
}
