import { appendFile, cp, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import sharp from "sharp"
import { afterAll, expect, test } from "vitest"
import { withDatabase } from "../cli/with-database"
import { historyOf, newSpot, post, strokesOn } from "../log/testing/writing"
import { upload } from "../media/testing/upload"
import { readSettings } from "../settings"
import { createTestDatabase } from "../testing/postgres"
import { sitenote } from "../testing/process"
import { serverForFile } from "../testing/suite"
import { startTestServer } from "../testing/server"
import { restore } from "./restore"

const scratch = await mkdtemp(join(tmpdir(), "sitenote-backup-"))
afterAll(() => rm(scratch, { recursive: true }))
const backup = join(scratch, "backup")

const server = await serverForFile()
const worker = await server.as("worker")
const spot = await newSpot(worker)
await post(worker, spot, strokesOn(spot, 3000))
// Everything that COPY's text format must escape.
const folder = await worker.json("POST", "/folders", { name: "配筋\t\\N\n\\.\n🏗" })
const create = { width: 64, height: 64, channels: 3, background: "red" } as const
const bytes = await sharp({ create }).jpeg().toBuffer()
const photo = await upload(worker, bytes, { kind: "photo", name: "現場.jpg" })
const history = await historyOf(worker, spot.noteId)
const printed = await sitenote(server.env, "backup", backup)

const restoreInPlace = (dir: string, options: { replace?: boolean }) =>
  withDatabase(readSettings(server.env), (_db, sql) =>
    restore(sql, server.services.blobs, dir, options)
  )

test("a backup of a running server restores notes and files on another machine", async () => {
  expect(printed).toBe(`Backed up the database and 1 file to ${backup}`)
  const env = { DATABASE_URL: (await createTestDatabase()).url, DATA_DIR: join(scratch, "data") }
  await sitenote(env, "restore", backup)

  const restored = await startTestServer(env)
  const again = await restored.as("worker")
  expect(await historyOf(again, spot.noteId)).toEqual(history)
  expect(await again.json("GET", "/folders")).toContainEqual(folder)
  const content = await again.fetch("GET", `/media/${photo.id}/content`)
  expect(Buffer.from(await content.arrayBuffer())).toEqual(bytes)
  expect((await post(again, spot, strokesOn(spot, 1))).seq).toBe(history.length + 1)
  await restored.stop()
})

test("a restore is refused while a node runs, over data, or from a damaged backup", async () => {
  const damaged = join(scratch, "damaged")
  await cp(backup, damaged, { recursive: true })
  await appendFile(join(damaged, "files/media", photo.id), "!")

  await expect(restoreInPlace(backup, { replace: true })).rejects.toThrow("Stop every node")
  await server.restart(async () => {
    await expect.poll(() => restoreInPlace(backup, {}).catch(String)).toContain("Add --replace")
    await expect(restoreInPlace(damaged, { replace: true })).rejects.toThrow(
      "is missing or has changed"
    )
    await expect(restoreInPlace(scratch, { replace: true })).rejects.toThrow(
      "not a finished backup"
    )
  })
  expect(await historyOf(worker, spot.noteId)).toEqual(history)
})

test("a restore in place goes back in time under a new epoch, and devices stay signed in", async () => {
  const { epoch } = server.services.log
  await post(worker, spot, strokesOn(spot, 5))
  await server.restart(() => sitenote(server.env, "restore", backup, "--replace"))

  expect(server.services.log.epoch).not.toBe(epoch)
  expect(await historyOf(worker, spot.noteId)).toEqual(history)
})

test("a backup never writes over another", async () => {
  await expect(sitenote(server.env, "backup", backup)).rejects.toMatchObject({
    stderr: expect.stringContaining("is not empty"),
  })
})
