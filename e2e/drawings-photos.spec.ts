import { type Colour, GREEN, orientedPhoto, testPhoto } from "@sitenote/api/drawings/testing/pixels"
import { buildPdf } from "@sitenote/api/drawings/testing/pdfs"
import type { Page } from "@playwright/test"
import { jpegFile, pdfFile, pickFiles, spotOf, whenSharp } from "./support/drawings"
import { expect, test } from "./support/fixtures"
import { expectInkAt, handOn, line, marksIn, surfaceOf } from "./support/pen"
import { button, sharedNote, shownText } from "./support/shell"

/** Purer than the blue of a selection's frame. */
const BLUE: Colour = (red, green, blue) => blue > 230 && Math.max(red, green) < 25

/** The test photo has its green square at the upper left and its blue one at the lower right. */
async function expectUpright(page: Page): Promise<void> {
  const [green, blue] = [await spotOf(page, GREEN), await spotOf(page, BLUE)]
  expect((blue[0] - green[0]) / (blue[1] - green[1])).toBeCloseTo(1.5, 1)
  expect(green[0]).toBeLessThan(blue[0])
}

test("a photo taken offline is upright and writable at once, and reaches a colleague @drawings", async ({
  openApp,
  server,
}) => {
  const path = `/note/${(await sharedNote(await server.as("worker"), "Photos")).id}`
  const [site, office] = await Promise.all([
    openApp("worker", { path }),
    openApp("office", { path }),
  ])
  await Promise.all([surfaceOf(site).waitFor(), surfaceOf(office).waitFor()])
  await site.context().setOffline(true)
  await button(site, "Insert file or photo").click()
  await pickFiles(site, /^Camera/, jpegFile(await orientedPhoto(7)))
  await expectUpright(site)
  await expect(site.getByText("Saved on device, waiting to upload")).toBeVisible()
  await (await handOn(site)).write(line([-60, 0], [60, 0]))

  // The ink gets through while the photo's bytes still cannot.
  await site.route("**/media/*?offset=*", route => route.fulfill({ status: 503 }))
  await site.context().setOffline(false)
  await expect(site.getByText("Upload failed. Trying again soon.")).toBeVisible()
  await expect(shownText(office, "1 / 2")).toBeVisible()
  await office.keyboard.press("PageDown")
  await expect(shownText(office, "Waiting for the file to be uploaded").last()).toBeVisible()
  await expectInkAt(office, [0, 0])

  await site.unrouteAll()
  await expect(site.getByTestId("transfers")).toBeHidden({ timeout: 30_000 })
  await expectUpright(office)
})

test("a note takes several files, in order, and a pasted picture is cropped @drawings", async ({
  openApp,
  server,
}) => {
  const { id } = await sharedNote(await server.as("worker"), "Many files")
  const page = await openApp("worker", { path: `/note/${id}` })
  await button(page, "Insert file or photo").click()
  const photo = await testPhoto().jpeg().toBuffer()
  await pickFiles(page, /^Files/, jpegFile(photo), pdfFile(await buildPdf([{}, {}])))
  await expect(shownText(page, "3 / 4")).toBeVisible()
  await whenSharp(page)

  await page.evaluate(
    bytes => {
      const clipboardData = new DataTransfer()
      clipboardData.items.add(new File([new Uint8Array(bytes)], "pasted.jpg"))
      document.body.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }))
    },
    [...photo]
  )
  await expectUpright(page)
  const [x, y] = await spotOf(page, BLUE)

  await button(page, "Crop").click()
  const corner = page.getByRole("slider", { name: "Bottom right corner" })
  await corner.hover()
  const from = (await corner.boundingBox())!
  await page.mouse.down()
  await page.mouse.move(from.x - 170, from.y + 24, { steps: 8 })
  await page.mouse.up()
  await button(page, "Done").click()
  await expect(corner).toBeHidden()
  await expect.poll(() => marksIn(page, [x - 30, y - 30], [x + 30, y + 30], BLUE)).toEqual([])
  await spotOf(page, GREEN)
})
