import type { Page } from "@playwright/test"
import { closeSheet, openSharedNote } from "./support/editor"
import { button } from "./support/shell"
import { expect, test } from "./support/fixtures"
import { expectBlankAt, expectInkAt, handOn, line } from "./support/pen"

const write = async (page: Page, y: number) => (await handOn(page)).write(line([-40, y], [40, y]))
const panelButton = (page: Page) => page.getByRole("button", { name: /^Layers\. Writing on/ })

async function addLayer(page: Page, kind = "Layer on this page") {
  await button(page, "Add layer").click()
  await page.getByRole("button", { name: kind }).click()
}

async function flip(page: Page, layer: string, ...switches: string[]) {
  await button(page, `Options for ${layer}`).click()
  for (const name of switches) await page.getByRole("switch", { name, exact: true }).click()
  await closeSheet(page)
}

async function choose(page: Page, layer: string, action: string) {
  await button(page, `Options for ${layer}`).click()
  await page.getByRole("dialog").getByRole("button", { name: action }).last().click()
}

async function twoWithPanels(fixtures) {
  const pages = await openSharedNote(fixtures, "worker", "office")
  for (const page of pages) await panelButton(page).click()
  return pages
}

test("@layers hiding is mine and remembered; hiding for everyone and locks are shared", async ({
  server,
  openApp,
}) => {
  const [worker, office] = await twoWithPanels({ server, openApp })
  await write(worker, -60)
  await addLayer(worker)
  await write(worker, 0)
  await expectInkAt(office, [0, 0])
  await expect(office.getByRole("radio", { name: "Layer 2" })).toContainText("here")

  await button(office, "Hide Layer 2").click()
  await expectBlankAt(office, [0, 0])
  await office.reload()
  await expectInkAt(office, [0, -60])
  await expectBlankAt(office, [0, 0])
  await expectInkAt(worker, [0, 0])

  await office.getByRole("radio", { name: "Layer 2" }).click()
  await write(office, 60)
  await expect(office.getByText("Layer 2 is hidden, so you can't write on it.")).toBeVisible()
  await button(office, "Show it").click()
  await expectInkAt(office, [0, 0])

  await flip(worker, "Layer 2", "Hide for everyone")
  await expectBlankAt(office, [0, 0])
  await flip(worker, "Layer 2", "Hide for everyone", "Lock")
  await expect(office.getByRole("radio", { name: "Layer 2" })).toContainText("Locked by")
  await write(office, 60)
  await expect(office.getByText("Layer 2 is locked, so you can't write on it.")).toBeVisible()
  await button(office, "Write on Base").click()
  await write(office, 60)
  await expectInkAt(worker, [0, 60])
})

test("@layers ink written offline on a layer deleted meanwhile lands on a recovery layer", async ({
  server,
  openApp,
}) => {
  const [worker, office] = await twoWithPanels({ server, openApp })
  await addLayer(worker)
  await expect(office.getByRole("radio", { name: "Layer 2" })).toBeVisible()
  await worker.context().setOffline(true)
  await expect(worker.getByText("Offline — changes saved on device")).toBeVisible()
  await write(worker, 0)
  await choose(office, "Layer 2", "Delete")
  await expect(button(office, "Synced")).toBeVisible()
  await worker.context().setOffline(false)
  await expect(worker.getByText(/Your writing is safe on 復旧 Recovered: Layer 2/)).toBeVisible()
  await expect(office.getByRole("radio", { name: "復旧 Recovered: Layer 2" })).toBeVisible()
  await expectInkAt(office, [0, 0])
})

test("@layers no byte that a colleague receives holds a private layer, until it is published", async ({
  server,
  openApp,
}) => {
  const [worker, office] = await twoWithPanels({ server, openApp })
  const sent: string[] = []
  const received: Promise<string>[] = []
  worker.on("websocket", socket => socket.on("framesent", frame => sent.push(`${frame.payload}`)))
  office.on("websocket", socket =>
    socket.on("framereceived", frame => received.push(Promise.resolve(`${frame.payload}`)))
  )
  office.on("response", response => {
    if (!response.url().includes("/app/")) received.push(response.text().catch(() => ""))
  })
  await Promise.all([worker.reload(), office.reload()])

  await addLayer(worker, "Private layer")
  await choose(worker, "My notes", "Rename")
  await worker.getByRole("textbox", { name: "Name" }).fill("原価メモ")
  await button(worker, "Save").click()
  await write(worker, 0)
  await expect.poll(() => sent.join()).toMatch(/"createdAt"/)
  const stroke = sent.findLast(frame => frame.includes('"createdAt"'))!
  const secrets = [
    "原価メモ",
    ...["ink", "layerId"].map(key => stroke.match(`"${key}":"(.+?)"`)![1]!),
  ]

  // Shared ink written afterwards shows that the colleague has received all that there is.
  await worker.getByRole("radio", { name: "Base" }).click()
  await write(worker, 60)
  await expectInkAt(office, [0, 60])
  await office.reload()
  await expectInkAt(office, [0, 60])
  await button(office, "History").click()
  await expect(office.getByRole("button", { name: / wrote/ })).toBeVisible()
  await office.getByRole("dialog").getByRole("button", { name: "Back" }).click()
  const bytes = async () => (await Promise.all(received)).join()
  for (const secret of secrets) expect(await bytes()).not.toContain(secret)
  await expectBlankAt(office, [0, 0])

  await choose(worker, "原価メモ", "Publish to everyone")
  await button(worker, "Publish").click()
  await expectInkAt(office, [0, 0])
  for (const secret of secrets.slice(0, 2)) expect(await bytes()).toContain(secret)
})

test("@layers a layer on every page is dragged, merged, and switched by a saved view", async ({
  server,
  openApp,
}) => {
  const [worker, office] = await twoWithPanels({ server, openApp })
  await worker.getByRole("button", { name: /^Pages\./ }).click()
  await button(worker, "Add page").click()
  await button(worker, "Add after this page").click()
  await addLayer(worker, "Layer on every page")
  await button(worker, "Page 1").click()
  await expect(panelButton(worker)).toHaveText(/Layer 2/)
  await write(worker, 0)
  await expectInkAt(office, [0, 0])

  await button(worker, "Hide Layer 2").click()
  await button(worker, "Save view").click()
  await worker.getByRole("textbox", { name: "Name of the view" }).fill("For the client")
  await button(worker, "Save").click()
  await button(office, "For the client").click()
  await expectBlankAt(office, [0, 0])
  await button(office, "All layers").click()
  await expectInkAt(office, [0, 0])

  const order = () =>
    office
      .getByRole("complementary")
      .getByRole("radio")
      .evaluateAll(rows => rows.map(row => row.ariaLabel))
  await worker.getByLabel("Reorder Layer 2").hover()
  await worker.mouse.down()
  const below = (await worker.getByLabel("Reorder Base").boundingBox())!
  await worker.mouse.move(below.x + 24, below.y + 34, { steps: 6 })
  await worker.mouse.up()
  await expect.poll(order).toEqual(["Base", "Layer 2"])
  await choose(worker, "Base", "Merge down")
  await expect.poll(order).toEqual(["Layer 2"])
  await button(worker, "Undo").click()
  await expect.poll(order).toEqual(["Base", "Layer 2"])
})
