import { updatePage } from "@sitenote/notebook/edit/pages"
import { decodeInk } from "@sitenote/notebook/ink/codec"
import { newId } from "@sitenote/notebook/model/values"
import { expect, test } from "vitest"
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
const office = await server.as("office")
const basic = await server.as("basic")
const supervisor = await server.as("supervisor")

const points = [
  [100, 200, 0.5, 0],
  [150.25, 220, 0.75, 16],
]
const scripted = ({ layerId }: Spot, rest: object = {}) => {
  return { type: "stroke.append", id: newId(), layerId, points, color: "#000", width: 2, ...rest }
}
const read = async (spot: Spot, query: string) =>
  (await office.json<{ events: { ink: string }[] }>("GET", `/notes/${spot.noteId}/events?${query}`))
    .events

test("a script's stroke is numbered, signed by its token, and read back as points", async () => {
  const spot = await newSpot(worker)
  const { seq } = await post(worker, spot, [
    scripted(spot, { id: "s-1", authorId: office.user.id, seq: 99 }),
  ])
  expect(await read(spot, `after=${seq - 1}`)).toMatchObject([
    { seq, id: "s-1", type: "stroke.append", points, color: "#000000", authorId: worker.user.id },
  ])
  expect(await read(spot, `after=${seq}`)).toEqual([])
  expect(await read(spot, "after=99999999999")).toEqual([])
})

test("points are on the page as it is shown, and ink on the unturned sheet", async () => {
  const spot = await newSpot(worker)
  await post(worker, spot, [updatePage(spot.pageId, { rotation: 90 })])
  await post(worker, spot, [scripted(spot)])
  const [stroke] = await read(spot, "after=3")
  expect(stroke).toMatchObject({ points })
  expect(decodeInk(stroke!.ink)[0]).toEqual([200, 741.89, 0.5, 0])
})

test("a repeat is dropped by id: later, in the same batch, and at the same moment", async () => {
  const spot = await newSpot(worker)
  const [a, b, c] = [scripted(spot), scripted(spot), scripted(spot)]
  expect(await post(worker, spot, [a, a])).toMatchObject({ seq: 3 })
  expect(await post(worker, spot, [a, b])).toMatchObject({ seq: 4 })
  await Promise.all([worker, office, worker, office].map(caller => post(caller, spot, [c])))
  expect((await historyOf(worker, spot.noteId)).slice(2).map(event => event.id)).toEqual([
    a.id,
    b.id,
    c.id,
  ])
})

test("a repeat is acknowledged even if it would be refused now", async () => {
  const spot = await newSpot(worker)
  const stroke = strokeOn(spot)
  await post(office, spot, [stroke])
  await post(worker, spot, [setLayer(spot, { locked: true })])
  expect(await post(office, spot, [stroke])).toMatchObject({ seq: 4 })
})

test.each([
  [{ points: [] }, 400, "points"],
  [{ points: undefined }, 400, "points"],
  [{ points: Array.from({ length: 10_001 }, () => [1, 1, 0.5, 0]) }, 400, "10000"],
  [{ points: [[1e9, 0, 0.5, 0]] }, 400, "points"],
  [{ points: [[0, 0, 7, 0]] }, 400, "points"],
  [{ color: '"><script>' }, 400, "color"],
  [{ width: -1 }, 400, "width"],
  [{ type: "stroke.nonsense" }, 400, "type"],
  [{ id: "a\nb" }, 400, "id"],
  [{ layerId: newId() }, 422, "layer"],
])("a bad event is named, and nothing of its batch is stored (%#)", async (fault, status, word) => {
  const spot = await newSpot(worker)
  const message = expect.stringContaining(word)
  await expect(post(worker, spot, [scripted(spot), scripted(spot, fault)])).rejects.toMatchObject({
    status,
    message,
  })
  expect(await historyOf(worker, spot.noteId)).toHaveLength(2)
})

test("awkward text and ids come back as they were sent", async () => {
  const spot = await newSpot(worker)
  const item = {
    kind: "text",
    text: "配筋\n'\"\\,{}\ud800-",
    color: "#000000",
    fontSize: 9,
    maxWidth: 90,
    source: "typed",
  }
  await post(worker, spot, [{ type: "item.add", ...on(spot), id: "-", item }])
  await post(worker, spot, [scripted(spot, { id: "NULL" }), scripted(spot, { id: "-" })])
  expect(await read(spot, "after=2")).toMatchObject([{ id: "-", item }, { id: "NULL" }])
})

test("history comes in pages, without gaps", async () => {
  const spot = await newSpot(worker)
  await post(worker, spot, strokesOn(spot, 2500))
  expect((await read(spot, "after=0")).length).toBeLessThanOrEqual(1000)
  const seqs = (await historyOf(office, spot.noteId)).map(event => event.seq)
  expect(seqs).toEqual(Array.from({ length: 2502 }, (_, i) => i + 1))
  expect(await read(spot, `pageId=${spot.pageId}&after=2500`)).toHaveLength(2)
  expect(await read(spot, `pageId=${newId()}`)).toEqual([])
})

test("@layers a lock holds until its maker, the owner, a supervisor or an admin lifts it", async () => {
  const spot = await newSpot(worker)
  for (const unlocker of [office, worker, supervisor]) {
    await post(office, spot, [setLayer(spot, { locked: true })])
    await expect(post(office, spot, [scripted(spot)])).rejects.toMatchObject({
      status: 422,
      code: "layer_locked",
    })
    await expect(post(basic, spot, [setLayer(spot, { locked: false })])).rejects.toMatchObject({
      status: 403,
    })
    await post(unlocker, spot, [setLayer(spot, { locked: false })])
    await post(basic, spot, [scripted(spot)])
  }
})

test("@layers ink that races a lock, a merge or a removal lands once, on a live layer", async () => {
  const base = await newSpot(worker)
  const closers = [
    (spot: Spot) => setLayer(spot, { locked: true }),
    (spot: Spot) => ({ type: "layer.merge", ...on(spot), toLayerId: base.layerId }),
    (spot: Spot) => ({ type: "layer.remove", ...on(spot) }),
  ]
  for (const close of closers) {
    const spot = await addLayer(worker, base, false)
    const { seq } = await post(worker, spot, [close(spot)])
    const late = strokeOn(spot)
    await Promise.all([post(office, spot, [late], seq - 1), post(office, spot, [late], seq - 1)])

    const [landed, twin] = (await historyOf(office, spot.noteId)).filter(
      event => event.id === late.id
    )
    const { layerIds } = await office.json<{ layerIds: string[] }>("GET", `/pages/${spot.pageId}`)
    expect(twin).toBeUndefined()
    expect(landed).toMatchObject({
      detour: expect.any(String),
      layerId: expect.toBeOneOf(layerIds),
    })
    expect(landed).not.toMatchObject({ layerId: spot.layerId })
  }
})
