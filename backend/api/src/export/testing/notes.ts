import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from "@cantoo/pdf-lib"
import type { ImportRequest } from "@sitenote/notebook/drawing/media"
import { addItem, writeStroke } from "@sitenote/notebook/edit/items"
import { type Box } from "@sitenote/notebook/geometry/box"
import { translation } from "@sitenote/notebook/geometry/matrix"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import type { Imported } from "../../drawings/import"
import type { Spot } from "../../log/testing/writing"
import { upload } from "../../media/testing/upload"
import type { PageReply } from "../../notes/page"
import type { Caller } from "../../testing/caller"
import { UNCROPPED } from "../job"

/** Uploads and imports a file into the team's folder. The spot is its first page's base layer. */
export async function importBytes(
  caller: Caller,
  bytes: Uint8Array,
  more: Partial<ImportRequest> = {}
) {
  const { id: mediaId } = await upload(caller, bytes)
  const request = { mediaId, folderId: caller.teamFolder.id, ...more }
  const note = await caller.json<Imported>("POST", "/notes/import", request)
  return { note, mediaId, ...(await spotOn(caller, note.id, note.importedPageIds[0]!)) }
}

export async function spotOn(caller: Caller, noteId: string, pageId: string) {
  const page = await caller.json<PageReply>("GET", `/pages/${pageId}`)
  return { page, noteId, pageId, layerId: page.layerIds[0]! }
}

/** A short dash centred on a point of the sheet. */
export function mark(spot: Spot, [x = 0, y = 0]: number[], color = "#ff0000"): NoteEvent[] {
  const points = [-2, 0, 2].map(
    (along, index) => [x + along, y, 0.5, index * 8] as [number, number, number, number]
  )
  return writeStroke(spot, points, { color, width: 3, pen: "fixed" })
}

export function caption(spot: Spot, text: string, maxWidth = 300): NoteEvent {
  const style = { color: "#0000ff", fontSize: 20, maxWidth, source: "typed" } as const
  return addItem(spot, { kind: "text", text, ...style }, translation(20, 20))
}

/** 300 × 200 pt before cropping, with its corner at (50, 50). */
export function placedPicture(spot: Spot, mediaId: string, crop: Box = UNCROPPED): NoteEvent {
  const picture = { kind: "picture", mediaId, widthPt: 300, heightPt: 200, crop } as const
  return addItem(spot, picture, translation(50, 50))
}

export async function download(caller: Caller, path: string): Promise<Uint8Array> {
  const reply = await caller.fetch("GET", path)
  if (!reply.ok) throw new Error(await reply.text())
  return new Uint8Array(await reply.arrayBuffer())
}

/** Every object of a PDF with its stream unpacked, whether or not anything refers to it. */
export async function everythingIn(pdf: Uint8Array): Promise<string> {
  const { context } = await PDFDocument.load(pdf)
  const parts = context.enumerateIndirectObjects().map(([, object]) => {
    if (!(object instanceof PDFRawStream)) return object.toString()
    const isJpeg = object.dict.get(PDFName.of("Filter")) === PDFName.of("DCTDecode")
    const bytes = isJpeg ? object.contents : decodePDFRawStream(object).decode()
    return object.dict.toString() + Buffer.from(bytes).toString("latin1")
  })
  return parts.join("\n")
}
