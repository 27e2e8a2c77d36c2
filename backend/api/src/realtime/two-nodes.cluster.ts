import { randomBytes } from "node:crypto"
import { CloseCode } from "@sitenote/notebook/protocol/frames"
import { expect, onTestFinished, test } from "vitest"
import { newId } from "@sitenote/notebook/model/values"
import { historyOf, newSpot, on, post, strokesOn } from "../log/testing/writing"
import { upload } from "../media/testing/upload"
import { startSeaweed } from "../storage/testing/seaweed"
import { createTestDatabase } from "../testing/postgres"
import { startServerProcess } from "../testing/process"
import { killMidWrite } from "./testing/crash"
import { RawSocket } from "./testing/raw-socket"

test("two nodes share ink and pictures, and one carries on when the other is killed", async () => {
  const [store, database] = await Promise.all([startSeaweed(), createTestDatabase()])
  onTestFinished(() => store.stop().then(database.drop))
  const env = { ...store.env, DATABASE_URL: database.url }
  const [doomed, survivor] = await Promise.all([startServerProcess(env), startServerProcess(env)])
  onTestFinished(() => doomed.stop().then(survivor.stop))
  const [worker, office] = [await doomed.as("worker"), await survivor.as("office")]
  const spot = await newSpot(worker)
  const { noteId, pageId, layerId } = spot
  const [present, reader] = [
    await RawSocket.open(doomed.url, worker.token),
    await RawSocket.open(survivor.url, office.token),
  ]
  await Promise.all([present.subscribe(noteId), reader.subscribe(noteId)])
  present.send({ type: "presence", noteId, presence: { pageId, layerId, view: null, laser: null } })
  await reader.next("presence", frame => frame.userId === worker.user.id)

  const [mediaId, bytes] = [newId(), randomBytes(100_000)]
  const crop = { minX: 0, minY: 0, maxX: 1, maxY: 1 }
  const item = { kind: "picture", mediaId, widthPt: 9, heightPt: 9, crop }
  await post(worker, spot, [{ type: "item.add", ...on(spot), item }])
  await upload(worker, bytes, { id: mediaId, kind: "text" })
  await reader.next("media.ready", frame => frame.mediaId === mediaId)

  const meanwhile = strokesOn(spot, 100)
  const [{ acknowledgedIds, resend }] = await Promise.all([
    killMidWrite(doomed, worker.token, spot),
    (async () => {
      for (const stroke of meanwhile) await reader.write(noteId, [stroke])
    })(),
  ])
  await reader.receive(acknowledgedIds.at(-1)!)
  expect(reader.events.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds))

  const moved = await RawSocket.open(survivor.url, worker.token)
  const allIds = await resend(moved)
  const history = await historyOf(office, noteId)
  expect(
    history
      .slice(3)
      .map(({ id }) => id)
      .sort()
  ).toEqual([...allIds, ...meanwhile.map(({ id }) => id)].sort())
  await reader.receive(history.at(-1)!.id)
  expect(reader.events).toEqual(history)

  const download = await office.fetch("GET", `/media/${mediaId}/content`)
  expect(Buffer.from(await download.arrayBuffer()).equals(bytes)).toBe(true)
  await reader.next("presence", frame => frame.presence === null)
  expect(await survivor.kill("SIGTERM")).toBe(0)
  expect(await moved.closed).toBe(CloseCode.goingAway)
})
