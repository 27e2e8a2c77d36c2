import type { FileStore } from "@sitenote/client/media/file-store"
import { type DBSchema, openDB } from "idb"

import { streamedSha256 } from "./hashing"

/** An address holds its blob in memory, so only the tiles last shown keep one. */
const MOST_TILE_ADDRESSES = 400

interface Files extends DBSchema {
  /** Tiles are plain bytes, which the browser reads back much faster than blobs. */
  files: { key: [folder: string, name: string]; value: Blob | Uint8Array<ArrayBuffer> }
}

const everythingIn = (folder: string): IDBKeyRange => IDBKeyRange.bound([folder], [folder, []])

export function openFileStore(userId: string): FileStore {
  const database = openDB<Files>(`sitenote-media-${userId}`, 1, {
    upgrade: opened => opened.createObjectStore("files"),
  })
  const tileAddresses = new Map<string, string>()
  // These stay valid for as long as the tab lives, since a player may be reading from one.
  const originalAddresses = new Map<string, string>()

  function knownAddress(path: string): string | undefined {
    const address = tileAddresses.get(path)
    if (address && tileAddresses.delete(path)) tileAddresses.set(path, address)
    return address ?? originalAddresses.get(path)
  }

  function addressOf(path: string, value: Files["files"]["value"]): string {
    const known = knownAddress(path)
    if (known) return known
    const isOriginal = value instanceof Blob
    const address = URL.createObjectURL(isOriginal ? value : new Blob([value]))
    ;(isOriginal ? originalAddresses : tileAddresses).set(path, address)
    for (const [oldest, stale] of tileAddresses) {
      if (tileAddresses.size <= MOST_TILE_ADDRESSES) break
      tileAddresses.delete(oldest)
      URL.revokeObjectURL(stale)
    }
    return address
  }

  async function put(folder: string, name: string, blob: Blob): Promise<void> {
    const writing = (await database).transaction("files", "readwrite", { durability: "strict" })
    await Promise.all([writing.store.put(blob, [folder, name]), writing.done])
  }

  async function blobAt(folder: string, name: string): Promise<Blob> {
    const blob = await (await database).get("files", [folder, name])
    if (!(blob instanceof Blob)) throw new Error("The file is no longer on this device")
    return blob
  }

  async function fetchBlob(url: string): Promise<Blob> {
    const response = await fetch(url)
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`)
    return response.blob()
  }

  const rangeOf = (blob: Blob) => (start: number, length: number) =>
    blob.slice(start, start + length).arrayBuffer()

  return {
    async adopt(folder, name, file) {
      const blob = file.blob ?? (await fetchBlob(file.uri))
      // A picked File would be stored as a link to the user's disk; a Blob is a copy.
      await put(folder, name, new Blob([blob], { type: blob.type }))
    },
    download: async (folder, name, url) => put(folder, name, await fetchBlob(url)),
    write(folder, images) {
      // A copy, so that one tile does not drag its whole bundle into the database.
      const tiles = images.map(({ name, bytes }) => ({ name, bytes: bytes.slice() }))
      const store = async () => {
        const writing = (await database).transaction("files", "readwrite")
        const puts = tiles.map(({ name, bytes }) => writing.store.put(bytes, [folder, name]))
        await Promise.all([...puts, writing.done])
      }
      const uris = tiles.map(({ name, bytes }) => addressOf(`${folder}/${name}`, bytes))
      return { uris, stored: store() }
    },
    async list(folder) {
      const keys = await (await database).getAllKeys("files", everythingIn(folder))
      return keys.map(([, name]) => name)
    },
    async find(folder, names) {
      const { store } = (await database).transaction("files")
      return Promise.all(
        names.map(async name => {
          const path = `${folder}/${name}`
          const known = knownAddress(path)
          if (known) return known
          const value = await store.get([folder, name])
          return value && addressOf(path, value)
        })
      )
    },
    read: async (folder, name, start, length) => rangeOf(await blobAt(folder, name))(start, length),
    async sha256(folder, name) {
      const blob = await blobAt(folder, name)
      return streamedSha256(blob.size, rangeOf(blob))
    },
    async remove(folder) {
      await (await database).delete("files", everythingIn(folder))
      for (const addresses of [tileAddresses, originalAddresses]) {
        for (const [path, address] of addresses) {
          if (!path.startsWith(`${folder}/`)) continue
          addresses.delete(path)
          URL.revokeObjectURL(address)
        }
      }
    },
  }
}
