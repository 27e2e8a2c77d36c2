import { addPages, firstPage, removePage, updatePage } from "@sitenote/notebook/edit/pages"
import { SHEET_SIZES } from "@sitenote/notebook/model/page"
import { newId } from "@sitenote/notebook/model/values"
import type { Note, NoteList } from "@sitenote/notebook/protocol/note"
import { eq, sql } from "drizzle-orm"
import { expect, test } from "vitest"
import { noteEvents } from "../log/tables"
import { addLayer, historyOf, newSpot, post, setLayer, strokeOn } from "../log/testing/writing"
import { serverForFile } from "../testing/suite"
import { notes } from "./tables"
import { purgeTrash } from "./trash"

const server = await serverForFile()
const worker = await server.as("worker")
const office = await server.as("office")
const admin = await server.as("admin")
const outsider = await server.as("outsider")
const folderId = worker.teamFolder.id

const create = (body: object = {}) => worker.json<Note>("POST", "/notes", { folderId, ...body })
const list = (query: string) => worker.json<NoteList>("GET", `/notes?${query}`)

test("a new note is Untitled and has one A4 page to write on", async () => {
  const note = await create()
  expect(note).toMatchObject({
    title: "Untitled",
    shared: true,
    version: 1,
    ownerId: worker.user.id,
  })
  expect(await office.json("GET", `/notes/${note.id}`)).toEqual(note)
  expect(await office.json("GET", `/pages/${note.pageIds[0]}`)).toMatchObject({
    ...SHEET_SIZES.A4,
    noteId: note.id,
    background: { type: "blank" },
    scaleMmPerPt: null,
    layerIds: [expect.any(String)],
  })
})

test("creating with one id many times at once makes one note", async () => {
  const body = { id: newId(), events: firstPage() }
  const made = await Promise.all([create(body), create(body), create(body)])
  expect(made).toEqual([made[0], made[0], made[0]])
  expect(await historyOf(worker, body.id)).toHaveLength(2)
  await expect(office.json("POST", "/notes", { ...body, folderId })).rejects.toMatchObject({
    code: "id_taken",
  })
})

test("first events that are refused, or leave nothing to write on, make no note", async () => {
  const id = newId()
  const [page, layer] = firstPage()
  await expect(create({ id, events: [page] })).rejects.toMatchObject({ status: 400 })
  await expect(create({ id, events: [layer] })).rejects.toMatchObject({ code: "page_unknown" })
  await expect(worker.json("GET", `/notes/${id}`)).rejects.toMatchObject({ status: 404 })
})

test("a title has 1 to 100 characters", async () => {
  expect((await create({ title: ` ${"𠮷".repeat(100)} ` })).title).toBe("𠮷".repeat(100))
  for (const title of ["", "　", "a".repeat(101), "a\0"]) {
    await expect(create({ title })).rejects.toMatchObject({ status: 400 })
  }
})

test("of two renames side by side the later stays, and a stale one loses", async () => {
  const { id } = await create()
  const rename = (title: string, version?: number) =>
    office.json<Note>("PATCH", `/notes/${id}`, { title, version })
  expect(await rename("First", 1)).toMatchObject({ title: "First", version: 2 })
  expect(await rename("Second", 1)).toMatchObject({ title: "Second", version: 3 })
  expect(await rename("Third", 3)).toMatchObject({ title: "Third", version: 4 })
  expect(await rename("Stale", 2)).toMatchObject({ title: "Third", version: 4 })
  expect(await rename("Boastful", 1e9)).toMatchObject({ title: "Boastful", version: 5 })
  expect(await rename("Plain")).toMatchObject({ title: "Plain", version: 6 })
})

test("pageIds follow the log, and a page is described as it is shown", async () => {
  const spot = await newSpot(worker)
  const [added, layer] = addPages(null, [{ ...SHEET_SIZES.A3, rotation: 90 }])
  const pageId = (added as { pageId: string }).pageId
  await post(worker, spot, [added, layer, updatePage(pageId, { order: "Zz" })])
  expect(await worker.json("GET", `/notes/${spot.noteId}`)).toMatchObject({
    pageIds: [pageId, spot.pageId],
  })
  expect(await worker.json("GET", `/pages/${pageId}`)).toMatchObject({
    widthPt: SHEET_SIZES.A3.heightPt,
  })
  await post(worker, spot, [removePage(pageId)])
  await expect(worker.json("GET", `/pages/${pageId}`)).rejects.toMatchObject({ status: 404 })

  const open = await addLayer(worker, spot, false)
  await post(worker, spot, [setLayer(spot, { locked: true })])
  expect(await worker.json("GET", `/pages/${spot.pageId}`)).toMatchObject({
    layerIds: [open.layerId, spot.layerId],
  })
})

test("a list is paged without gaps or repeats, newest first", async () => {
  const folder = await worker.json<{ id: string }>("POST", "/folders", { name: "Paged" })
  const made = await Promise.all(Array.from({ length: 7 }, () => newSpot(worker, folder.id)))
  await server.services.db
    .update(notes)
    .set({ updatedAt: new Date("2026-04-01T01:02:03.457Z") })
    .where(eq(notes.folderId, folder.id))
  await post(worker, made[3]!, [strokeOn(made[3]!)])

  const seen: string[] = []
  for (let cursor: string | null = ""; cursor !== null;) {
    const page: NoteList = await list(
      `folderId=${folder.id}&limit=2${cursor && `&cursor=${cursor}`}`
    )
    seen.push(...page.notes.map(note => note.id))
    cursor = page.next
  }
  expect(seen[0]).toBe(made[3]!.noteId)
  expect(seen.toSorted()).toEqual(made.map(spot => spot.noteId).sort())
  expect((await list("limit=1")).notes).toMatchObject([{ id: seen[0], pageCount: 1 }])
})

test("only its owner or an admin deletes a note, and the trash gives it back whole", async () => {
  const spot = await newSpot(worker)
  const path = `/notes/${spot.noteId}`
  await post(office, spot, [strokeOn(spot)])
  await expect(office.json("DELETE", path)).rejects.toMatchObject({ status: 403 })
  await admin.json("DELETE", path)

  const removed = { status: 410, code: "note_removed", message: "Note removed" }
  await expect(office.json("GET", path)).rejects.toMatchObject(removed)
  await expect(post(office, spot, [strokeOn(spot)])).rejects.toMatchObject(removed)
  await expect(create({ id: spot.noteId })).rejects.toMatchObject(removed)
  expect((await list("")).notes.map(note => note.id)).not.toContain(spot.noteId)
  expect((await list("trash=true")).notes).toMatchObject([{ id: spot.noteId }])

  await expect(office.json("POST", `${path}/restore`)).rejects.toMatchObject({ status: 403 })
  await worker.json("POST", `${path}/restore`)
  expect(await post(office, spot, [strokeOn(spot)])).toMatchObject({ seq: 4 })
})

test("the trash is emptied of what has lain there for 30 days", async () => {
  const { db } = server.services
  const trashed = async (days: number) => {
    const { id } = await create()
    await db
      .update(notes)
      .set({ deletedAt: sql`now() - make_interval(days => ${days})` })
      .where(eq(notes.id, id))
    return id
  }
  const [old, recent] = [await trashed(31), await trashed(29)]
  expect(await purgeTrash(db)).toBe(1)
  expect(await db.$count(noteEvents, eq(noteEvents.noteId, old))).toBe(0)
  await worker.json("POST", `/notes/${recent}/restore`)
  expect(await historyOf(worker, recent)).toHaveLength(2)
})

test("moving a note to a personal folder is for its owner, and closes it to the team", async () => {
  const path = `/notes/${(await create()).id}`
  await expect(admin.json("PATCH", path, { folderId: admin.homeFolder.id })).rejects.toMatchObject({
    status: 403,
  })
  expect(await worker.json("PATCH", path, { folderId: worker.homeFolder.id })).toMatchObject({
    shared: false,
  })
  await expect(admin.json("GET", path)).rejects.toMatchObject({ status: 404 })
})

test.each([
  ["an outsider and a team's note", outsider, folderId],
  ["an admin and a personal note", admin, worker.homeFolder.id],
])("every route answers 404 for %s", async (_, stranger, folderId) => {
  const spot = await newSpot(worker, folderId)
  const note = `/notes/${spot.noteId}`
  const attempts: [string, string, object?][] = [
    ["GET", `/notes?folderId=${folderId}`],
    ["POST", "/notes", { folderId }],
    ["GET", note],
    ["PATCH", note, { title: "Mine" }],
    ["DELETE", note],
    ["POST", `${note}/restore`],
    ["GET", `${note}/events`],
    ["POST", `${note}/events`, { events: [strokeOn(spot)] }],
    ["GET", `${note}/snapshot`],
    ["GET", `${note}/pages/${spot.pageId}`],
    ["GET", `/pages/${spot.pageId}`],
  ]
  for (const [method, path, body] of attempts) {
    expect([method, path, (await stranger.fetch(method, path, body)).status]).toEqual([
      method,
      path,
      404,
    ])
  }
  expect(JSON.stringify(await stranger.json("GET", "/notes"))).not.toContain(spot.noteId)
  expect(await historyOf(worker, spot.noteId)).toHaveLength(2)
})
