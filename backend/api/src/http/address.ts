import type { Server } from "node:http"
import type { AddressInfo } from "node:net"

/** The address at which this machine reaches the server. */
export function localUrl(http: Server): string {
  const { address, port } = http.address() as AddressInfo
  const host = listensEverywhere(address) ? "127.0.0.1" : address
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`
}

export function listensEverywhere(host: string): boolean {
  return host === "0.0.0.0" || host === "::"
}

export function isLoopback(url: URL): boolean {
  return ["localhost", "127.0.0.1", "[::1]"].includes(url.hostname)
}
