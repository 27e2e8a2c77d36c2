import { expect, type Page } from "@playwright/test"
import { button } from "./shell"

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
