import { randomUUID } from "node:crypto"
import type { FolderDocument } from "@sitenote/notebook/drawing/media"
import { removePage } from "@sitenote/notebook/edit/pages"
import sharp from "sharp"
import { describe, expect, it, vi } from "vitest"
import { importBytes, placedPicture, spotOn } from "../export/testing/notes"
import { newSpot, post } from "../log/testing/writing"
import { mediaDocuments } from "../media/tables"
import { announce, upload } from "../media/testing/upload"
import { notes } from "../notes/tables"
import { serverForFile } from "../testing/suite"
import type { Imported } from "./import"
import { buildPdf, framedPdf, lockedPdf } from "./testing/pdfs"
import { decode, expectNear, find, GREEN, testPhoto } from "./testing/pixels"

const server = await serverForFile()
const worker = await server.as("worker")
const office = await server.as("office")
const folderId = worker.teamFolder.id

const importMedia = (request: object) => worker.json<Imported>("POST", "/notes/import", request)
const noteCount = () => server.services.db.$count(notes)
const blankPages = (count: number) => buildPdf(Array.from({ length: count }, () => ({})))
const cut = (bytes: Uint8Array) => bytes.subarray(0, bytes.length * 0.6)

async function expectGreenSquare(mediaId: string) {
  const preview = await decode(await office.fetch("GET", `/media/${mediaId}/pages/0/preview`))
  expectNear(find(preview, GREEN, 2.56), [120, 220])
}

describe("importing @drawings", () => {
  it("makes a shared note with a page of its own size for each page", async () => {
    const sizes = [
      [595, 842],
      [2384, 1684],
      [200, 90],
    ]
    const pdf = await buildPdf(sizes.map(size => ({ keys: { MediaBox: [0, 0, ...size] } })))
    const { note, mediaId } = await importBytes(worker, pdf)
    expect(note).toMatchObject({ title: "配筋図", shared: true })
    for (const [pageIndex, [widthPt, heightPt]] of sizes.entries()) {
      const { page } = await spotOn(office, note.id, note.pageIds[pageIndex]!)
      expect(page).toMatchObject({
        widthPt,
        heightPt,
        background: { type: "pdf", mediaId, pageIndex },
      })
    }
  })

  it("adds PDFs and photos to a note after a page, once however often it is asked", async () => {
    const { note } = await importBytes(worker, await blankPages(2))
    const [first, last] = note.pageIds
    const { id: mediaId } = await upload(worker, await blankPages(3))
    const request = { mediaId, intoNoteId: note.id, afterPageId: first, importId: randomUUID() }
    const added = await importMedia(request)
    expect(added.pageIds).toEqual([first, ...added.importedPageIds, last])
    expect(added.importedPageIds).toHaveLength(3)
    expect(await importMedia(request)).toMatchObject({
      pageIds: added.pageIds,
      importedPageIds: added.importedPageIds,
    })

    const photo = await importBytes(worker, await testPhoto().jpeg().toBuffer(), {
      intoNoteId: note.id,
    })
    expect(photo.note.pageIds).toEqual([...added.pageIds, photo.pageId])
    expect(photo.page.background.type).toBe("image")
  })

  it("makes one note when a request is repeated", async () => {
    const request = {
      mediaId: (await upload(worker, await framedPdf())).id,
      folderId,
      noteId: randomUUID(),
    }
    const [a, b] = await Promise.all([importMedia(request), importMedia(request)])
    expect(b).toEqual(a)
  })

  it("takes 2,000 pages", async () => {
    expect((await importBytes(worker, await blankPages(2000))).note.pageIds).toHaveLength(2000)
  })

  it("asks for a password, allows a retry, and keeps it unreadable for later tiles", async () => {
    const { id: mediaId } = await upload(worker, await lockedPdf({ userPassword: "genba-2026" }))
    const attempt = (password?: string) => importMedia({ mediaId, folderId, password })
    await expect(attempt()).rejects.toMatchObject({ status: 422, code: "password_required" })
    await expect(attempt("genba")).rejects.toMatchObject({ code: "password_wrong" })
    await attempt("ｇｅｎｂａ－２０２６")

    const stored = await server.services.db.select().from(mediaDocuments)
    const sealed = stored.find(row => row.mediaId === mediaId)?.sealedPassword
    expect(Buffer.from(sealed!).includes("genba")).toBe(false)
    await server.restart()
    await vi.waitFor(() => expectGreenSquare(mediaId), { timeout: 30_000 })
  })

  it("opens a file that has only an owner's password unprompted", async () => {
    await expectGreenSquare((await importBytes(worker, await lockedPdf({}))).mediaId)
  })

  it.each([
    [
      "text before the header",
      (pdf: Buffer) => Buffer.concat([Buffer.alloc(3000, "Header: x\r\n"), pdf]),
    ],
    ["padding after the end", (pdf: Buffer) => Buffer.concat([pdf, Buffer.alloc(9000)])],
    ["no end marker", (pdf: Buffer) => pdf.subarray(0, pdf.lastIndexOf("%%EOF"))],
  ])("opens a PDF with %s", async (_, spoil) => {
    await expectGreenSquare(
      (await importBytes(worker, spoil(Buffer.from(await framedPdf())))).mediaId
    )
  })

  it.each([
    ["an empty file", "file_empty", /empty/, async () => Buffer.alloc(0)],
    ["a web page named .pdf", "file_unsupported", /not a PDF/, async () => Buffer.from("<html>")],
    ["a truncated PDF", "file_damaged", /cut short/, async () => cut(await blankPages(200))],
    [
      "a truncated JPEG",
      "file_damaged",
      /cut short/,
      async () => cut(await testPhoto().jpeg().toBuffer()),
    ],
    [
      "a truncated PNG",
      "file_damaged",
      /cut short/,
      async () => cut(await testPhoto().png().toBuffer()),
    ],
    ["2,001 pages", "too_many_pages", /2001 pages.*2000/, () => blankPages(2001)],
    ["225 megapixels", "picture_too_large", /200 megapixels/, hugeJpegHeader],
  ])("refuses %s, names the cause and leaves no note", async (_, code, message, make) => {
    const before = await noteCount()
    const refusal = { status: 422, code, message: expect.stringMatching(message) }
    await expect(importBytes(worker, await make())).rejects.toMatchObject(refusal)
    expect(await noteCount()).toBe(before)
  })

  it("leaves no note when the request is dropped", async () => {
    const { id: mediaId } = await upload(worker, await framedPdf())
    const { drawings, http } = server.services
    const inspect = drawings.inspect.bind(drawings)
    const cancel = new AbortController()
    const dropped = new Promise(resolve =>
      http.once("request", (_, reply) => reply.on("close", resolve))
    )
    vi.spyOn(drawings, "inspect").mockImplementationOnce(async file => {
      cancel.abort()
      await dropped
      return inspect(file)
    })
    const noteId = randomUUID()
    const request = fetch(`${server.url}/notes/import`, {
      method: "POST",
      headers: { authorization: `Bearer ${worker.token}`, "content-type": "application/json" },
      body: JSON.stringify({ mediaId, folderId, noteId, title: "Cancelled" }),
      signal: cancel.signal,
    })
    await expect(request).rejects.toThrow()
    await vi.waitFor(() => expect(drawings.inspect).toHaveResolved(), { timeout: 30_000 })
    expect(await importMedia({ mediaId, folderId, noteId, title: "Kept" })).toMatchObject({
      title: "Kept",
    })
  })

  it("refuses a file that is unfinished or somebody else's", async () => {
    const pdf = await framedPdf()
    const unfinished = importMedia({ mediaId: (await announce(worker, pdf)).id, folderId })
    await expect(unfinished).rejects.toMatchObject({ code: "media_not_ready" })
    const foreign = importMedia({ mediaId: (await upload(office, pdf)).id, folderId })
    await expect(foreign).rejects.toMatchObject({ status: 404 })
  })
})

describe("a file in a note @drawings", () => {
  it("can be placed before it is uploaded, and reaches colleagues when it lands", async () => {
    const spot = await newSpot(worker)
    const id = randomUUID()
    await post(worker, spot, [placedPicture(spot, id)])
    const preview = async () => (await office.fetch("GET", `/media/${id}/pages/0/preview`)).status
    expect(await preview()).toBe(409)
    const photo = await testPhoto().jpeg().toBuffer()
    await expect(announce(office, photo, { id })).rejects.toMatchObject({ code: "media_id_taken" })
    await upload(worker, photo, { id, kind: "photo" })
    expect(await preview()).toBe(200)

    const outsider = await server.as("outsider")
    expect((await outsider.fetch("GET", `/media/${id}/content`)).status).toBe(404)
    await worker.json("DELETE", `/notes/${spot.noteId}`)
    expect(await preview()).toBe(404)
  })

  it("is listed among the folder's documents, with where it is used", async () => {
    const home = worker.homeFolder.id
    const a = await importBytes(worker, await blankPages(2), { folderId: home, title: "A" })
    const b = await importMedia({ mediaId: a.mediaId, folderId: home, title: "B" })
    await post(worker, a, [removePage(a.pageId)])
    expect(await worker.json<FolderDocument[]>("GET", `/folders/${home}/documents`)).toMatchObject([
      {
        media: { id: a.mediaId, name: "配筋図.pdf" },
        pageCount: 2,
        uploaderName: worker.user.displayName,
        usedIn: [
          { noteId: a.noteId, title: "A", pageIds: a.note.pageIds.slice(1) },
          { noteId: b.id, title: "B", pageIds: b.pageIds },
        ],
      },
    ])
    expect((await office.fetch("GET", `/folders/${home}/documents`)).status).toBe(404)
  })
})

/** A small JPEG whose frame header claims 15,000 × 15,000 pixels. */
async function hugeJpegHeader(): Promise<Buffer> {
  const create = { width: 8, height: 8, channels: 3, background: "#fff" } as const
  const jpeg = await sharp({ create }).jpeg().toBuffer()
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0))
  jpeg.writeUInt16BE(15_000, frame + 5)
  jpeg.writeUInt16BE(15_000, frame + 7)
  return jpeg
}
