import { newId } from "@sitenote/notebook/model/values"
import { contentOf, type NoteSnapshot } from "@sitenote/notebook/protocol/snapshot"
import { expect, test } from "vitest"
import { upload } from "../media/testing/upload"
import { RawSocket } from "../realtime/testing/raw-socket"
import type { Caller } from "../testing/caller"
import { serverForFile } from "../testing/suite"
import {
  addLayer,
  historyOf,
  newSpot,
  on,
  post,
  setLayer,
  type Spot,
  strokeOn,
  strokesOn,
} from "./testing/writing"

const server = await serverForFile()
const worker = await server.as("worker")
const admin = await server.as("admin")

async function join(caller: Caller, { noteId }: Spot): Promise<RawSocket> {
  const socket = await RawSocket.open(server.url, caller.token)
  await socket.subscribe(noteId)
  return socket
}

/** Every reply about a note that one person can get over HTTP. */
async function allBytesFor(caller: Caller, { noteId, pageId }: Spot): Promise<string> {
  const note = `/notes/${noteId}`
  const paths = ["/notes", note, `${note}/snapshot`, `${note}/pages/${pageId}`, `/pages/${pageId}`]
  paths.push(`${note}/events?afterPrivate=0`, `${note}/events?after=999&afterPrivate=0`)
  const replies = await Promise.all(paths.map(path => caller.json("GET", path)))
  const notes = [{ noteId, after: { shared: 0, private: 0 } }]
  return JSON.stringify([replies, await caller.json("POST", "/sync", { notes })])
}

const pictureOn = (spot: Spot, mediaId: string) => {
  const crop = { minX: 0, minY: 0, maxX: 1, maxY: 1 }
  return {
    type: "item.add",
    ...on(spot),
    item: { kind: "picture", mediaId, widthPt: 9, heightPt: 9, crop },
  }
}

test("@layers private writing changes not one byte that a colleague receives", async () => {
  const spot = await newSpot(worker)
  const { noteId } = spot
  await server.services.log.upkeep.flush()
  const [mine, myOther, theirs] = [
    await join(worker, spot),
    await join(worker, spot),
    await join(admin, spot),
  ]
  const [before, heardBefore] = [await allBytesFor(admin, spot), theirs.received]

  const secret = await addLayer(worker, spot, true, "Doubts about the rebar")
  const strokes = strokesOn(secret, 1200)
  expect(await mine.write(noteId, strokes)).toMatchObject({ seqs: { shared: 2, private: 1201 } })
  const wet = {
    ...on(secret),
    pen: "fixed",
    color: "#000000",
    width: 1,
    from: 0,
    ink: strokes[0]!.ink,
  }
  mine.send({ type: "presence", noteId, wet })
  await myOther.receive(strokes.at(-1)!.id)
  await mine.roundTrip()
  await server.services.log.upkeep.flush()

  await theirs.roundTrip()
  expect(theirs.received).toBe(`${heardBefore}{"type":"pong"}`)
  expect(await allBytesFor(admin, spot)).toBe(before)
  expect(await allBytesFor(worker, spot)).toContain("Doubts about the rebar")
  expect((await join(admin, spot)).received).not.toContain(secret.layerId)

  const presence = { pageId: spot.pageId, layerId: secret.layerId, view: null, laser: null }
  mine.send({ type: "presence", noteId, presence })
  expect(await theirs.next("presence")).toMatchObject({ presence: { layerId: null } })
})

test("@layers somebody else's private layer is as unknown as one that never was", async () => {
  const spot = await newSpot(worker)
  const secret = await addLayer(worker, spot, true)
  await post(worker, spot, [{ ...strokeOn(secret), id: "s1" }])
  for (const event of [strokeOn(secret), setLayer(secret, { name: "Mine" })]) {
    await expect(post(admin, spot, [event])).rejects.toMatchObject({ code: "layer_unknown" })
  }
  expect(await post(admin, spot, [{ ...strokeOn(spot), id: "s1" }])).toMatchObject({ seq: 3 })
})

test("@layers a step that spans both logs is stored whole or not at all", async () => {
  const spot = await newSpot(worker)
  const secret = await addLayer(worker, spot, true)
  const theirs = await join(admin, spot)
  const [shared, hidden] = [strokeOn(spot), strokeOn(secret)]
  const refused = [shared, hidden, strokeOn({ ...spot, layerId: newId() })]
  await expect(post(worker, spot, refused)).rejects.toMatchObject({ code: "layer_unknown" })
  expect(await historyOf(worker, spot.noteId)).toHaveLength(2)

  for (let attempt = 0; attempt < 2; attempt++) {
    expect(await post(worker, spot, [hidden, shared])).toMatchObject({ seq: 3, privateSeq: 2 })
  }
  await theirs.receive(shared.id)
  expect(theirs.received).not.toContain(hidden.id)
  const { page } = await worker.json<NoteSnapshot>("GET", `/notes/${spot.noteId}/snapshot`)
  expect(contentOf(page).items.size).toBe(2)
})

test("@layers a picture is as private as its layer, and naming it opens nothing", async () => {
  const spot = await newSpot(worker)
  const secret = await addLayer(worker, spot, true)
  const { id } = await upload(worker, Buffer.from("a private picture"), { kind: "text" })
  const status = async () => (await admin.fetch("GET", `/media/${id}`)).status
  await post(worker, spot, [pictureOn(secret, id)])
  await post(admin, spot, [pictureOn(spot, id)])
  expect(await status()).toBe(404)
  await post(worker, spot, [pictureOn(spot, id)])
  expect(await status()).toBe(200)
})
