import { LRUCache } from "lru-cache"
import { faultCodeOf, fileFault } from "../faults"
import { PdfFile, type PdfLocation } from "./pdf-file"
import type { PdfPage } from "./pdf-page"
import { Pdfium } from "./pdfium"

const MOST_OPEN_PAGES = 4
/** Past this the instance is replaced before another page loads, since a heap never shrinks. */
const HEAP_BUDGET_BYTES = 320 * 1024 * 1024

export interface PageLocation extends PdfLocation {
  index: number
}

interface OpenPage {
  path: string
  file: PdfFile
  page: PdfPage
}

/** The pages that one thread keeps parsed between tiles. */
export class OpenPages {
  private pdfium: Pdfium | undefined
  private readonly pages = new LRUCache<string, OpenPage>({ max: MOST_OPEN_PAGES })

  async use<Result>(location: PageLocation, action: (page: PdfPage) => Result): Promise<Result> {
    try {
      const key = `${location.path}#${location.index}`
      const open = this.pages.get(key) ?? (await this.load(location))
      this.pages.set(key, open)
      return action(open.page)
    } catch (error) {
      if (faultCodeOf(error)) throw error
      // After a trap, such as running out of memory, the instance's state cannot be trusted.
      this.reset()
      if ((error as Error).name !== "RuntimeError") throw error
      throw fileFault("file_too_complex", "The page needs too much memory to draw")
    }
  }

  private async load(location: PageLocation): Promise<OpenPage> {
    if (this.pdfium && this.pdfium.heap.length > HEAP_BUDGET_BYTES) this.reset()
    this.pdfium ??= await Pdfium.start()
    if (this.pages.size === MOST_OPEN_PAGES) {
      const oldest = this.pages.pop()
      oldest?.page.close()
      if (oldest) this.release(oldest.file)
    }
    const { path, index } = location
    const file =
      this.pages.find(open => open.path === path)?.file ?? PdfFile.open(this.pdfium, location)
    try {
      return { path, file, page: file.loadPage(index) }
    } catch (error) {
      this.release(file)
      throw error
    }
  }

  private release(file: PdfFile): void {
    if (!this.pages.find(open => open.file === file)) file.close()
  }

  private reset(): void {
    for (const file of new Set([...this.pages.values()].map(open => open.file))) file.abandon()
    this.pages.clear()
    this.pdfium = undefined
  }
}
