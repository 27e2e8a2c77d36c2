import { createHash } from "node:crypto"
import type { Caller } from "@sitenote/api/testing/caller"
import axios, { AxiosError, type InternalAxiosRequestConfig } from "axios"
import { onTestFinished } from "vitest"
import { WebSocket } from "ws"

import { createSyncClient } from "../../create-client"
import type { KeyValueStore, Socket } from "../../platform"
import type { DeviceFile, FileStore } from "../file-store"
import { createMediaLibrary } from "../library"

export const fileOf = (bytes: Uint8Array, name = "plan.pdf"): DeviceFile => ({
  name,
  uri: name,
  sizeBytes: bytes.length,
  blob: new Blob([new Uint8Array(bytes)]),
})

function keyValues(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  }
}

function fileStore(disk: Map<string, Uint8Array>): FileStore {
  const put = async (path: string, body: Blob | Response) =>
    void disk.set(path, new Uint8Array(await body.arrayBuffer()))
  const pathsIn = (folder: string) => [...disk.keys()].filter(path => path.startsWith(`${folder}/`))
  return {
    adopt: (folder, name, file) => put(`${folder}/${name}`, file.blob!),
    download: async (folder, name, url) => put(`${folder}/${name}`, await fetch(url)),
    write(folder, images) {
      for (const { name, bytes } of images) disk.set(`${folder}/${name}`, bytes)
      return { uris: images.map(({ name }) => `${folder}/${name}`), stored: Promise.resolve() }
    },
    list: async folder => pathsIn(folder).map(path => path.slice(folder.length + 1)),
    find: async (folder, names) =>
      names.map(name => `${folder}/${name}`).map(path => (disk.has(path) ? path : undefined)),
    read: async (folder, name, start, length) =>
      disk.get(`${folder}/${name}`)!.slice(start, start + length).buffer,
    sha256: async (folder, name) =>
      createHash("sha256")
        .update(disk.get(`${folder}/${name}`)!)
        .digest("hex"),
    remove: async folder => pathsIn(folder).forEach(path => disk.delete(path)),
  }
}

export type Request = InternalAxiosRequestConfig

/** A phone's storage and radio. Each `start` is a run of the app against the real server. */
export class MediaDevice {
  readonly disk = new Map<string, Uint8Array>()
  readonly stores = { storage: keyValues(), files: fileStore(this.disk) }
  /** The requests that got through. */
  readonly sent: Request[] = []
  /** Decides which requests find no signal. */
  drops: (request: Request) => boolean = () => false
  private readonly notes = keyValues()

  constructor(
    private readonly serverUrl: string,
    private readonly caller: Caller
  ) {}

  async start(cacheBudgetBytes?: number) {
    const http = axios.getAdapter("http")
    const client = createSyncClient({
      ...{ serverUrl: this.serverUrl, token: this.caller.token, user: this.caller.user },
      ...{ offlineDays: 30, confirmedAt: Date.now(), storage: this.notes },
      openSocket: (url, protocols) => new WebSocket(url, protocols) as unknown as Socket,
      adapter: async request => {
        if (this.drops(request)) throw new AxiosError("Network Error", "ERR_NETWORK")
        this.sent.push(request)
        return http(request)
      },
    })
    const media = createMediaLibrary({
      client,
      screenPixels: 500,
      cacheBudgetBytes,
      ...this.stores,
    })
    const stop = () => {
      media.close()
      return client.close()
    }
    onTestFinished(stop)
    await media.ready
    return { ...media, client, stop }
  }

  holds(mediaId: string): boolean {
    return [...this.disk.keys()].some(path => path.startsWith(mediaId))
  }
}
