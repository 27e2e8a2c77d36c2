import { expect, type Page } from "@playwright/test"
import { type Colour, decode, find } from "@sitenote/api/drawings/testing/pixels"
import { type Spot, surfaceOf } from "./pen"
import { button } from "./shell"

const MARGIN = 80

export interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

export const BACKGROUND = '[data-testid="page-canvas"] [data-testid="page-background"]'

export const pdfFile = (bytes: Uint8Array, name = "配筋図.pdf"): TestFile => ({
  name,
  mimeType: "application/pdf",
  buffer: Buffer.from(bytes),
})

export const jpegFile = (buffer: Buffer, name = "photo.jpg"): TestFile => ({
  name,
  mimeType: "image/jpeg",
  buffer,
})

/** Presses the row that opens a picker, and picks the files. */
export async function pickFiles(page: Page, row: RegExp, ...files: TestFile[]): Promise<void> {
  const chooser = page.waitForEvent("filechooser")
  await page.getByRole("button", { name: row }).click()
  await (await chooser).setFiles(files)
}

/** From Folders, into the folder on screen. */
export async function importFiles(page: Page, ...files: TestFile[]): Promise<void> {
  await button(page, "Import a drawing or photo").click()
  await pickFiles(page, /^Files/, ...files)
}

/** Waits until the editor's page has all the detail that its view needs. */
export async function whenSharp(page: Page): Promise<void> {
  const sharp = page.locator(`${BACKGROUND}:not([aria-busy="true"])`)
  await expect(sharp.last()).toBeAttached({ timeout: 30_000 })
}

/** The middle of what the page shows in a colour, once it shows any. */
export async function spotOf(page: Page, colour: Colour, surface?: string): Promise<Spot> {
  let spot: Spot = [0, 0]
  const look = async () => {
    const { x, y, width, height } = (await surfaceOf(page, surface).boundingBox())!
    // Clear of the buttons and colour dots that float along the top and the bottom.
    const clip = { x, y: y + MARGIN, width, height: height - 2 * MARGIN }
    const found = find(await decode(await page.screenshot({ clip, scale: "css" })), colour)
    spot = [Math.round(found.x - clip.width / 2), Math.round(found.y - clip.height / 2)]
    return found.count
  }
  await expect.poll(look, "something of that colour").toBeGreaterThan(20)
  return spot
}
