import type { Page } from "@playwright/test"
import type { Caller } from "@sitenote/api/testing/caller"
import { expect, test } from "./support/fixtures"
import { expectInkAt, handOn, hasInkAt, line, marksIn, type Spot, surfaceOf } from "./support/pen"
import { button, noteRow, OFFLINE_BANNER, sharedNote, shownText } from "./support/shell"

const middleOf = (row: number): Spot => [0, row * 40 - 100]

/** Short level strokes, one under another, so that each can be told apart on any screen. */
async function writeRows(page: Page, ...rows: number[]): Promise<void> {
  const hand = await handOn(page)
  for (const [, y] of rows.map(middleOf)) await hand.write(line([-60, y], [60, y]))
}

async function expectStrokesShown(page: Page, count: number): Promise<void> {
  await expect.poll(async () => (await marksIn(page, [-90, -120], [90, 120])).length).toBe(count)
}

async function strokesStored(caller: Caller, noteId: string): Promise<number> {
  const path = `/notes/${noteId}/events?after=0`
  const { events } = await caller.json<{ events: { type: string }[] }>("GET", path)
  return events.filter(event => event.type === "stroke.append").length
}

test("check 2: a stroke appears on the other device within 2 seconds @spine", async ({
  server,
  openApp,
}) => {
  const path = `/note/${(await sharedNote(await server.as("worker"), "Live")).id}`
  const [a, b] = await Promise.all([openApp("worker", { path }), openApp("office", { path })])
  await expect(button(a, "In this note: Office")).toBeVisible()
  await expect(button(b, "In this note: Worker")).toBeVisible()
  expect(await hasInkAt(b, middleOf(0))).toBe(false)

  await writeRows(a, 0)
  await expect.poll(() => hasInkAt(b, middleOf(0)), { timeout: 2000, intervals: [50] }).toBe(true)

  await writeRows(b, 3)
  await expectInkAt(a, middleOf(3))
})

test("check 3: strokes written offline reach the other device after reconnecting @spine", async ({
  server,
  openApp,
}) => {
  const path = `/note/${(await sharedNote(await server.as("worker"), "Tunnel")).id}`
  const [a, b] = await Promise.all([openApp("worker", { path }), openApp("office", { path })])
  await expect(button(b, "In this note: Worker")).toBeVisible()

  await a.context().setOffline(true)
  await expect(shownText(a, OFFLINE_BANNER)).toBeVisible()
  await writeRows(a, 1, 2, 3)
  await expect(button(a, "Saved on device")).toBeVisible()
  await expectStrokesShown(a, 3)
  await expectStrokesShown(b, 0)

  await a.context().setOffline(false)
  await expectStrokesShown(b, 3)
  await expect(shownText(a, OFFLINE_BANNER)).toBeHidden()
  await expect(button(a, "Synced")).toBeVisible()
})

test.describe("with the server down", () => {
  test.use({ ownServer: true })

  test("the app starts cold, makes a note and takes ink, and every stroke arrives once @spine @sync", async ({
    server,
    openApp,
  }) => {
    const worker = await server.as("worker")
    const note = await worker.json<{ id: string }>("POST", "/notes", {
      folderId: worker.homeFolder.id,
      title: "Basement",
    })
    const first = await openApp("worker", { serviceWorkers: "allow" })
    await noteRow(first, "Basement").click()
    await writeRows(first, 1)
    await expect.poll(() => strokesStored(worker, note.id)).toBe(1)
    await first.waitForFunction(() => navigator.serviceWorker.controller)

    await server.kill()
    await expect(shownText(first, OFFLINE_BANNER)).toBeVisible()
    await writeRows(first, 2, 3)
    await expect(button(first, "Saved on device")).toBeVisible()
    await first.close()

    const page = await first.context().newPage()
    await page.goto("/app/")
    await expect(shownText(page, OFFLINE_BANNER)).toBeVisible()
    await noteRow(page, "Basement").click()
    await expectStrokesShown(page, 3)
    await writeRows(page, 4)
    await button(page, "Back").click()
    await button(page, "New note").click()
    await noteRow(page, "Untitled").click()
    await writeRows(page, 1, 2)
    const madeOffline = page.url().split("/").at(-1)!

    await server.start()
    await expect(button(page, "Synced")).toBeVisible({ timeout: 60_000 })
    await expect.poll(() => strokesStored(worker, note.id)).toBe(4)
    expect(await strokesStored(worker, madeOffline)).toBe(2)
    await expectStrokesShown(await openApp("worker", { path: `/note/${note.id}` }), 4)
  })
})

test("two tabs that wrote offline merge like two devices @sync", async ({ server, openApp }) => {
  const worker = await server.as("worker")
  const { id } = await sharedNote(worker, "Two tabs")
  const first = await openApp("worker", { path: `/note/${id}` })
  const second = await first.context().newPage()
  await second.goto(first.url())
  for (const tab of [first, second]) await expect(surfaceOf(tab)).toBeVisible()

  await first.context().setOffline(true)
  for (const [index, tab] of [first, second].entries()) {
    await tab.bringToFront()
    await expect(shownText(tab, OFFLINE_BANNER)).toBeVisible()
    await writeRows(tab, 1 + 2 * index, 2 + 2 * index)
    await expect(button(tab, "Saved on device")).toBeVisible()
  }
  await first.context().setOffline(false)

  for (const tab of [first, second]) {
    await tab.bringToFront()
    await expectStrokesShown(tab, 4)
  }
  expect(await strokesStored(worker, id)).toBe(4)
})

test("ink on a note deleted meanwhile is kept, and can be copied to a personal note @sync", async ({
  server,
  openApp,
}) => {
  const owner = await server.as("office")
  const { id } = await sharedNote(owner, "Withdrawn")
  const page = await openApp("supervisor", { path: `/note/${id}` })
  await expect(surfaceOf(page)).toBeVisible()
  await page.context().setOffline(true)
  await expect(shownText(page, OFFLINE_BANNER)).toBeVisible()
  await writeRows(page, 1, 2)
  await owner.json("DELETE", `/notes/${id}`)
  await page.context().setOffline(false)

  await expect(page.getByText(/A change to “Withdrawn” was not accepted/)).toBeVisible()
  await expect(page.getByText("Note removed", { exact: true })).toBeVisible()
  await page.goto("/app/")
  await button(page, "Review").click()
  await button(page, "Copy to a personal note").click()
  await expect(shownText(page, "The server has everything")).toBeVisible()
  await button(page, "Back").click()
  await noteRow(page, "Withdrawn (copy)").click()
  await expectStrokesShown(page, 2)
})

test("a full device gives a lasting warning, and still sends @sync", async ({
  server,
  openApp,
}) => {
  const worker = await server.as("worker")
  const { id } = await sharedNote(worker, "No room")
  const page = await openApp("worker", { path: `/note/${id}` })
  await expect(surfaceOf(page)).toBeVisible()
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError")
    }
  })

  await writeRows(page, 1)
  await expect.poll(() => strokesStored(worker, id)).toBe(1)
  await expect(shownText(page, /This device is full/)).toBeVisible()

  await page.context().setOffline(true)
  await expect(shownText(page, /full and offline/)).toBeVisible()
  await expect(shownText(page, OFFLINE_BANNER)).toBeHidden()
})
