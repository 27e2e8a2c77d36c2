import { randomBytes } from "node:crypto"
import { buildPdf } from "@sitenote/api/drawings/testing/pdfs"
import { serverForFile } from "@sitenote/api/testing/suite"
import { MAX_FILE_BYTES } from "@sitenote/notebook/drawing/media"
import type { Note } from "@sitenote/notebook/protocol/note"
import { describe, expect, it } from "vitest"

import { wipeMedia } from "./library"
import { fileOf, MediaDevice, type Request } from "./testing/device"
import { CHUNK_BYTES } from "./uploads"
import { whenStore } from "./waiting"

const server = await serverForFile()
const worker = await server.as("worker")
const newDevice = () => new MediaDevice(server.url, worker)
const isChunk = ({ method }: Request) => method === "put"
const offsetsOf = ({ sent }: MediaDevice) => sent.filter(isChunk).map(chunk => chunk.params.offset)
const onServer = async (id: string) =>
  Buffer.from(await (await worker.fetch("GET", `/media/${id}/content`)).arrayBuffer())

describe("uploads @drawings", () => {
  it("resume after a restart where the signal was lost", async () => {
    const device = newDevice()
    device.drops = request => isChunk(request) && request.params.offset > 0
    const bytes = randomBytes(2.5 * CHUNK_BYTES)
    const first = await device.start()
    const id = await first.uploads.add(fileOf(bytes, "pour.mp4"), "video")
    await whenStore(first.uploads.state, all => all[id]?.failure?.code === "offline")
    expect(first.uploads.state.getState()[id]).toMatchObject({ sentBytes: CHUNK_BYTES })
    await first.stop()

    device.drops = () => false
    await (await device.start()).uploads.whenSent([id])
    expect(offsetsOf(device)).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES])
    expect((await onServer(id)).equals(bytes)).toBe(true)
  })

  it("start over by themselves when the bytes arrive damaged", async () => {
    const device = newDevice()
    device.drops = request => {
      if (isChunk(request) && offsetsOf(device).length === 0) new Uint8Array(request.data).fill(0)
      return false
    }
    const bytes = randomBytes(1000)
    const { uploads } = await device.start()
    const id = await uploads.add(fileOf(bytes, "memo.m4a"), "audio")
    await whenStore(uploads.state, all => all[id]?.uploadState === "failed")
    await uploads.whenSent([id])
    expect((await onServer(id)).equals(bytes)).toBe(true)
  })

  it("refuse an oversize or empty file before storing any of it", async () => {
    const device = newDevice()
    const { uploads } = await device.start()
    const huge = { ...fileOf(randomBytes(1)), sizeBytes: MAX_FILE_BYTES + 1 }
    await expect(uploads.add(huge, "video")).rejects.toThrow("File too large")
    await expect(uploads.add(fileOf(randomBytes(0)), "pdf")).rejects.toThrow("empty")
    expect(device.disk.size).toBe(0)
  })

  it("outlive eviction and sign-out while unsent, and only then", async () => {
    const device = newDevice()
    device.drops = ({ data }) => String(data).includes("unsent")
    const { uploads, stop } = await device.start(1)
    const ids: string[] = []
    for (const name of ["unsent", "older", "newer"]) {
      ids.push(await uploads.add(fileOf(randomBytes(100), name), "audio"))
      await uploads.whenSent(ids.slice(1))
    }
    await expect.poll(() => ids.map(id => device.holds(id))).toEqual([true, false, true])
    await stop()
    await wipeMedia(device.stores)
    expect(ids.map(id => device.holds(id))).toEqual([true, false, false])
  })

  it("are offered again to a server that went back to a backup", async () => {
    const device = newDevice()
    const { uploads } = await device.start()
    const id = await uploads.add(fileOf(randomBytes(100)), "audio")
    await uploads.whenSent([id])
    await uploads.resendAll()
    await uploads.whenSent([id])
    expect(device.sent.filter(({ url }) => url === "/media")).toHaveLength(2)
    expect(offsetsOf(device)).toEqual([0])
  })
})

describe("imports @drawings", () => {
  it("keep their order in a note made offline, and a bad file stops no other", async () => {
    const device = newDevice()
    device.drops = ({ url }) => url === "/media"
    const first = await device.start()
    const note = first.client.createNote({ folder: worker.teamFolder, title: "Set" })
    const open = first.client.openNote(note.id)
    await whenStore(open.state, ({ status }) => status === "ready")
    const [afterPageId] = open.state.getState().replica.outline.pages.keys()
    open.close()
    const sheet = (width: number) => buildPdf([{ keys: { MediaBox: [0, 0, width, 100] } }])
    for (const bytes of [await sheet(101), Buffer.from("%PDF-1.7 torn"), await sheet(102)]) {
      await first.imports.add(fileOf(bytes), "pdf", { type: "pages", noteId: note.id, afterPageId })
    }
    await first.stop()

    device.drops = () => false
    const { imports } = await device.start()
    await whenStore(imports.state, all => Object.values(all).every(job => job.stage === "failed"))
    expect(Object.values(imports.state.getState())).toMatchObject([
      { failure: { code: "file_damaged" } },
    ])
    const { pageIds } = await worker.json<Note>("GET", `/notes/${note.id}`)
    const pages = await Promise.all(pageIds.slice(1).map(id => worker.json("GET", `/pages/${id}`)))
    expect(pages).toMatchObject([{ widthPt: 101 }, { widthPt: 102 }])
  })
})
