import { createHash } from "node:crypto"
import type { Media, NewMedia } from "@sitenote/notebook/drawing/media"
import type { Caller } from "../../testing/caller"

export const sha256Of = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex")

export function announce(caller: Caller, bytes: Uint8Array, file: Partial<NewMedia> = {}) {
  return caller.json<Media>("POST", "/media", {
    kind: "pdf",
    name: "配筋図.pdf",
    sizeBytes: bytes.length,
    sha256: sha256Of(bytes),
    ...file,
  })
}

export async function upload(caller: Caller, bytes: Uint8Array, file: Partial<NewMedia> = {}) {
  const { id } = await announce(caller, bytes, file)
  return caller.json<Media>("PUT", `/media/${id}`, bytes)
}
