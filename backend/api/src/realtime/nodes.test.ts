import { CloseCode } from "@sitenote/notebook/protocol/frames"
import { sql } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import {
  historyOf,
  newSpot,
  on,
  post,
  setLayer,
  type Spot,
  strokeOn,
  strokesOn,
} from "../log/testing/writing"
import type { Caller } from "../testing/caller"
import { startTestServer } from "../testing/server"
import { serverForFile } from "../testing/suite"
import { RawSocket } from "./testing/raw-socket"

const east = await serverForFile()
const west = await startTestServer(east.env)
afterAll(() => west.stop())
const worker = await east.as("worker")
const office = await west.as("office")

async function join(url: string, caller: Caller, { noteId }: Spot): Promise<RawSocket> {
  const socket = await RawSocket.open(url, caller.token)
  await socket.subscribe(noteId)
  return socket
}

test("two nodes that write one note at once agree on one log, without repeats", async () => {
  const spot = await newSpot(worker)
  const sockets = [await join(east.url, worker, spot), await join(west.url, office, spot)]
  const sentToBoth = strokesOn(spot, 20)
  await Promise.all(
    sockets.map(async socket => {
      for (const stroke of sentToBoth) {
        await socket.write(spot.noteId, [strokeOn(spot)])
        expect(await socket.write(spot.noteId, [stroke])).toHaveProperty("seqs")
      }
    })
  )
  const history = await historyOf(worker, spot.noteId)
  expect(history).toHaveLength(2 + 60)
  for (const socket of sockets) {
    await socket.receive(history.at(-1)!.id)
    expect(socket.events).toEqual(history)
  }
})

test("@layers a node obeys a lock that it has not been told of", async () => {
  const spot = await newSpot(worker)
  const socket = await RawSocket.open(west.url, office.token)
  await socket.write(spot.noteId, [strokeOn(spot)])
  await post(worker, spot, [setLayer(spot, { locked: true })])
  expect(await socket.write(spot.noteId, [strokeOn(spot)])).toMatchObject({ code: "layer_locked" })
  await post(worker, spot, [setLayer(spot, { locked: false })])
  expect(await socket.write(spot.noteId, [strokeOn(spot)])).toHaveProperty("seqs")
})

test("presence, wet ink, long messages and a sign-out cross nodes", async () => {
  const spot = await newSpot(worker)
  const { noteId, pageId, layerId } = spot
  const leaver = await east.as("supervisor")
  const [near, far] = [await join(east.url, worker, spot), await join(west.url, leaver, spot)]
  const presence = { pageId, layerId, view: null, laser: null }
  for (const socket of [near, far]) socket.send({ type: "presence", noteId, presence })
  await near.next("presence", frame => frame.userId === leaver.user.id)

  const wet = {
    ...on(spot),
    pen: "fixed",
    color: "#000000",
    width: 1,
    from: 0,
    ink: strokeOn(spot).ink,
  }
  near.send({ type: "presence", noteId, wet })
  expect(await far.next("presence", frame => frame.wet)).toMatchObject({ wet })

  const message = "長い".repeat(5000)
  east.services.hub.sendToUser(leaver.user.id, { type: "error", code: "long", message })
  expect(await far.next("error")).toMatchObject({ message })

  await leaver.json("POST", "/auth/sign-out")
  expect(await far.closed).toBe(CloseCode.unauthenticated)
  await near.next("presence", frame => frame.presence === null)
})

test("ink written while the nodes could not hear each other still arrives", async () => {
  const spot = await newSpot(worker)
  const reader = await join(west.url, office, spot)
  await east.services.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`)
  const stroke = strokeOn(spot)
  await post(worker, spot, [stroke])
  expect(await reader.receive(stroke.id)).toMatchObject({ seq: 3 })
})
