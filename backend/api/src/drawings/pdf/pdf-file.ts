import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import { fileFault } from "../faults"
import { bytesOfFile, isCutShort, type PdfBytes } from "./bytes"
import { PdfPage } from "./pdf-page"
import type { Pdfium } from "./pdfium"

const ERROR_PASSWORD = 4
const ERROR_SECURITY = 5

export interface PdfLocation {
  path: string
  password?: string
}

const cutShort = () =>
  fileFault("file_damaged", "The PDF is cut short, as after an interrupted download or copy")

/** A PDF opened in PDFium. */
export class PdfFile {
  private readonly handle: number
  private readonly reader: number
  private readonly access: number

  static open(pdfium: Pdfium, { path, password }: PdfLocation): PdfFile {
    return new PdfFile(pdfium, bytesOfFile(path), password)
  }

  constructor(
    private readonly pdfium: Pdfium,
    private readonly bytes: PdfBytes,
    password = ""
  ) {
    const { api } = pdfium
    this.reader = pdfium.callback(4, (_param, position = 0, target = 0, size = 0) =>
      Number(bytes.read(pdfium.heap.subarray(target, target + size), position) === size)
    )
    this.access = pdfium.struct([bytes.length, this.reader, 0])
    this.handle = api.FPDF_LoadCustomDocument(this.access, password)
    const fault = this.handle ? this.hiddenDamage() : this.refusal(password)
    if (fault) {
      this.close()
      throw fault
    }
  }

  /** PDFium patches up a truncated file, and would show its lost pages blank. */
  private hiddenDamage(): Error | undefined {
    const patched = !this.pdfium.api.FPDF_DocumentHasValidCrossReferenceTable(this.handle)
    return patched && isCutShort(this.bytes) ? cutShort() : undefined
  }

  private refusal(password: string): Error {
    const error = this.pdfium.api.FPDF_GetLastError()
    if (error === ERROR_PASSWORD) {
      return password
        ? fileFault("password_wrong", "The password is wrong")
        : fileFault("password_required", "The PDF needs a password")
    }
    if (error === ERROR_SECURITY) {
      const message = "The PDF is protected by a certificate or rights management, not a password"
      return fileFault("file_unsupported", message)
    }
    if (isCutShort(this.bytes)) return cutShort()
    return fileFault("file_damaged", "The PDF is damaged: its list of pages cannot be read")
  }

  get pageCount(): number {
    return this.pdfium.api.FPDF_GetPageCount(this.handle)
  }

  /** As shown, after CropBox and Rotate but before UserUnit. It parses no content. */
  pageSize(index: number): SourceSize {
    const [width = 0, height = 0] = this.pdfium.floats(2, size =>
      this.pdfium.api.FPDF_GetPageSizeByIndexF(this.handle, index, size)
    )
    if (width > 0 && height > 0) return { width, height }
    throw fileFault("file_damaged", `Page ${index + 1} of the PDF is missing or has no size`)
  }

  /** The page's number among the file's objects, which `save` keeps. */
  objectNumber(index: number): number {
    return this.pdfium.api.EPDFDoc_GetPageObjectNumberByIndex(this.handle, index)
  }

  loadPage(index: number): PdfPage {
    const page = this.pdfium.api.FPDF_LoadPage(this.handle, index)
    if (!page) throw fileFault("file_damaged", `Page ${index + 1} of the PDF cannot be read`)
    return new PdfPage(this.pdfium, page)
  }

  keepPages(kept: ReadonlySet<number>): void {
    for (let index = this.pageCount - 1; index >= 0; index--) {
      if (!kept.has(index)) this.pdfium.api.FPDFPage_Delete(this.handle, index)
    }
  }

  /** The file written afresh: repaired, decrypted, and in a form that a stricter parser takes. */
  save(): Buffer {
    const { pdfium } = this
    const chunks: Buffer[] = []
    const write = pdfium.callback(3, (_self, data = 0, size = 0) =>
      chunks.push(Buffer.from(pdfium.heap.subarray(data, data + size)))
    )
    const writer = pdfium.struct([1, write])
    pdfium.api.EPDF_RemoveEncryption(this.handle)
    const saved = pdfium.api.FPDF_SaveAsCopy(this.handle, writer, 0)
    pdfium.free(writer)
    pdfium.api.pdfium.removeFunction(write)
    if (!saved) throw fileFault("file_damaged", "The PDF is damaged: its pages cannot be copied")
    return Buffer.concat(chunks)
  }

  /** Its pages must have been closed. */
  close(): void {
    this.bytes.close()
    if (this.handle) this.pdfium.api.FPDF_CloseDocument(this.handle)
    this.pdfium.free(this.access)
    this.pdfium.api.pdfium.removeFunction(this.reader)
  }

  /** For an instance that is being thrown away whole, and may no longer answer calls. */
  abandon(): void {
    this.bytes.close()
  }
}
