import { expect, onTestFinished, test } from "vitest"
import { historyOf, newSpot } from "../log/testing/writing"
import { createTestDatabase } from "../testing/postgres"
import { startServerProcess } from "../testing/process"
import { killMidWrite } from "./testing/crash"
import { RawSocket } from "./testing/raw-socket"

test("a server killed mid-write loses no acknowledged stroke, and a resend doubles none", async () => {
  const database = await createTestDatabase()
  const node = await startServerProcess({ DATABASE_URL: database.url })
  onTestFinished(() => node.stop().then(database.drop))
  const worker = await node.as("worker")
  const spot = await newSpot(worker)
  const storedIds = async () => (await historyOf(worker, spot.noteId)).slice(2).map(({ id }) => id)

  const { acknowledgedIds, resend } = await killMidWrite(node, worker.token, spot)
  await node.start()
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(450)
  expect((await storedIds()).slice(0, acknowledgedIds.length)).toEqual(acknowledgedIds)

  const allIds = await resend(await RawSocket.open(node.url, worker.token))
  expect(await storedIds()).toEqual(allIds)
})
