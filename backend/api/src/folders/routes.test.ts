import type { Folder, NewFolder } from "@sitenote/notebook/account/folder"
import { expect, test } from "vitest"
import { newSpot } from "../log/testing/writing"
import type { Caller } from "../testing/caller"
import { serverForFile } from "../testing/suite"

const server = await serverForFile()
const worker = await server.as("worker")

test("a new member has a home folder and the team's folder", async () => {
  expect(await worker.json("GET", "/folders")).toMatchObject([
    { home: true, teamId: null, ownerId: worker.user.id },
    { name: "Site A", teamName: "Site team", menu: [] },
  ])
})

const [admin, office, outsider] = await Promise.all([
  server.as("admin"),
  server.as("office"),
  server.as("outsider"),
])
const { teamId } = worker.teamFolder
const add = (folder: NewFolder) => worker.json<Folder>("POST", "/folders", folder)
const status = async (caller: Caller, method: string, { id }: Folder, body?: unknown) =>
  (await caller.fetch(method, `/folders/${id}`, body)).status

test("a personal folder is its owner's alone, even from an admin", async () => {
  const folder = await add({ name: " 配筋検査 " })
  expect(folder.name).toBe("配筋検査")
  expect(await admin.json("GET", "/folders")).not.toContainEqual(folder)
  expect(await status(admin, "PATCH", folder, { name: "Mine" })).toBe(404)
  expect(await status(admin, "DELETE", folder)).toBe(404)
  expect(await status(worker, "DELETE", folder)).toBe(204)
  expect(await status(worker, "DELETE", worker.homeFolder)).toBe(403)
})

test("any member adds a team folder, its maker renames it, and only an admin deletes it", async () => {
  const folder = await add({ name: "Site B", teamId })
  expect(await office.json("GET", "/folders")).toContainEqual(folder)
  expect(await status(office, "PATCH", folder, { name: "Site C" })).toBe(403)
  expect(await status(worker, "PATCH", folder, { name: "x".repeat(61) })).toBe(400)
  expect(await status(worker, "PATCH", folder, { name: "Site C" })).toBe(200)
  expect(await office.json("GET", "/folders")).toContainEqual({ ...folder, name: "Site C" })
  expect(await status(worker, "DELETE", folder)).toBe(403)
  expect(await status(admin, "DELETE", folder)).toBe(204)
})

test("an admin of another organization sees and changes nothing", async () => {
  expect(await outsider.json("GET", "/folders")).toEqual([outsider.homeFolder])
  expect(await outsider.json("GET", "/people")).toMatchObject([{ id: outsider.user.id }])
  expect(await status(outsider, "DELETE", worker.teamFolder)).toBe(404)
  expect((await outsider.fetch("POST", "/folders", { name: "In", teamId })).status).toBe(404)
})

test("deleting a folder takes no note with it, not even from the trash", async () => {
  const folder = await add({ name: "Finished", teamId })
  const { noteId } = await newSpot(worker, folder.id)
  await expect(admin.json("DELETE", `/folders/${folder.id}`)).rejects.toMatchObject({
    code: "folder_not_empty",
  })

  await worker.json("DELETE", `/notes/${noteId}`)
  expect(await status(admin, "DELETE", folder)).toBe(204)
  expect(await worker.json("POST", `/notes/${noteId}/restore`)).toMatchObject({
    folderId: worker.homeFolder.id,
  })
})
