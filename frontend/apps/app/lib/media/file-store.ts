import { bytesToHex } from "@noble/hashes/utils.js"
import type { FileStore } from "@sitenote/client/media/file-store"
import { CryptoDigestAlgorithm, digest } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"

import { streamedSha256 } from "./hashing"

/** The system hashes far faster than Hermes, but only what fits in memory at once. */
const HASHED_WHOLE_UP_TO = 48 * 1024 * 1024
const UNFINISHED = ".part"

async function readRange(file: File, start: number, length: number): Promise<ArrayBuffer> {
  const handle = file.open()
  try {
    handle.offset = start
    return handle.readBytes(length).buffer
  } finally {
    handle.close()
  }
}

/** Files in the documents folder, which the system never clears and the app keeps out of backups. */
export function openFileStore(userId: string): FileStore {
  const directory = (folder: string) => new Directory(Paths.document, "media", userId, folder)
  const fileAt = (folder: string, name: string) => new File(directory(folder), name)

  function startFile(folder: string, name: string): File {
    directory(folder).create({ intermediates: true, idempotent: true })
    const unfinished = fileAt(folder, name + UNFINISHED)
    if (unfinished.exists) unfinished.delete()
    return unfinished
  }

  function finishFile(unfinished: File, folder: string, name: string): string {
    const file = fileAt(folder, name)
    if (file.exists) unfinished.delete()
    else unfinished.move(file)
    return file.uri
  }

  return {
    async adopt(folder, name, { uri }) {
      const unfinished = startFile(folder, name)
      new File(uri).copy(unfinished)
      finishFile(unfinished, folder, name)
    },
    async download(folder, name, url) {
      const unfinished = startFile(folder, name)
      await File.downloadFileAsync(url, unfinished)
      finishFile(unfinished, folder, name)
    },
    write(folder, images) {
      const uris = images.map(({ name, bytes }) => {
        const unfinished = startFile(folder, name)
        unfinished.write(bytes)
        return finishFile(unfinished, folder, name)
      })
      return { uris, stored: Promise.resolve() }
    },
    async list(folder) {
      const entries = directory(folder).exists ? directory(folder).list() : []
      return entries.map(entry => entry.name).filter(name => !name.endsWith(UNFINISHED))
    },
    find: async (folder, names) =>
      names.map(name => fileAt(folder, name)).map(file => (file.exists ? file.uri : undefined)),
    read: (folder, name, start, length) => readRange(fileAt(folder, name), start, length),
    async sha256(folder, name) {
      const file = fileAt(folder, name)
      if (file.size > HASHED_WHOLE_UP_TO) {
        return streamedSha256(file.size, (start, length) => readRange(file, start, length))
      }
      const hash = await digest(CryptoDigestAlgorithm.SHA256, await file.bytes())
      return bytesToHex(new Uint8Array(hash))
    },
    async remove(folder) {
      if (directory(folder).exists) directory(folder).delete()
    },
  }
}
