import { MAX_DOCUMENT_PAGES, type SourceDocument } from "@sitenote/notebook/drawing/media"
import { MAX_COORDINATE_PT } from "@sitenote/notebook/model/values"
import { faultCodeOf, fileFault, tooManyPages } from "../faults"
import { PdfFile, type PdfLocation } from "./pdf-file"
import { Pdfium } from "./pdfium"

export interface InspectedPdf {
  document: SourceDocument
  /** The password that opened it, if it needed one. */
  password: string | undefined
}

/** Reads each page's true size without parsing any page's content. */
export async function inspectPdf(location: PdfLocation): Promise<InspectedPdf> {
  const pdfium = await Pdfium.start()
  const { file, password } = unlock(pdfium, location)
  try {
    const { pageCount } = file
    if (pageCount > MAX_DOCUMENT_PAGES) throw tooManyPages(pageCount)
    if (pageCount < 1) throw fileFault("file_damaged", "The PDF has no pages")
    const sizes = Array.from({ length: pageCount }, (_, index) => file.pageSize(index))

    // PDFium ignores UserUnit, and parsing the whole file again to find it would make a long
    // import slow. But this fresh heap now holds every page's dictionary, with its keys.
    const units = pdfium.heap.includes("UserUnit") ? await readUserUnits(file) : []

    const pages = sizes.map(({ width, height }, index) => {
      const unit = units[index] ?? 1
      if (Math.max(width, height) * unit > MAX_COORDINATE_PT) {
        throw fileFault("file_damaged", `Page ${index + 1} of the PDF claims an impossible size`)
      }
      return { widthPt: rounded(width * unit), heightPt: rounded(height * unit) }
    })
    return { document: { type: "pdf", locked: password !== undefined, pages }, password }
  } finally {
    file.abandon()
  }
}

/** PDFium holds lengths as 32-bit floats, which have seven digits. */
const rounded = (length: number) => Number(length.toPrecision(7))

function unlock(
  pdfium: Pdfium,
  { path, password: typed }: PdfLocation
): { file: PdfFile; password: string | undefined } {
  // A Japanese keyboard left in full-width mode, or a space pasted along with the password.
  const spellings = typed ? [typed, typed.normalize("NFKC").trim() || typed] : []
  let refusal: unknown
  for (const password of new Set([undefined, ...spellings])) {
    try {
      return { file: PdfFile.open(pdfium, { path, password }), password }
    } catch (error) {
      if (!faultCodeOf(error)?.startsWith("password")) throw error
      refusal = error
    }
  }
  throw refusal
}

async function readUserUnits(file: PdfFile): Promise<number[]> {
  const { PDFDict, PDFName, PDFNumber, PDFParser, PDFRef } = await import("@cantoo/pdf-lib")
  const objects = await PDFParser.forBytesWithOptions(file.save(), Infinity).parseDocument()
  return Array.from({ length: file.pageCount }, (_, index) => {
    const page = objects.lookup(PDFRef.of(file.objectNumber(index)))
    const unit = page instanceof PDFDict && page.lookup(PDFName.of("UserUnit"))
    return unit instanceof PDFNumber && unit.asNumber() > 0 ? unit.asNumber() : 1
  })
}
