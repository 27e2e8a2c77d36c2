import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium"
import { japaneseFont } from "./font-file"

/** Shift JIS, Hangul, GB 2312 and Big5. The font covers the kanji that the last three share. */
const CJK_CHARSETS = [128, 129, 134, 136]
const FONT_HANDLE = 1

let wasmBinary: ArrayBuffer | undefined

/** One instance of PDFium with a heap of its own, which never shrinks and goes with the instance. */
export class Pdfium {
  private constructor(readonly api: WrappedPdfiumModule) {}

  static async start(): Promise<Pdfium> {
    const file = createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm")
    wasmBinary ??= new Uint8Array(readFileSync(file)).buffer
    const pdfium = new Pdfium(await init({ wasmBinary }))
    pdfium.api.PDFiumExt_Init()
    pdfium.offerJapaneseFont()
    return pdfium
  }

  /** Any call into PDFium may grow the heap and so detach this view: never keep it. */
  get heap(): Buffer {
    const { HEAPU8 } = this.api.pdfium as unknown as { HEAPU8: Uint8Array }
    return Buffer.from(HEAPU8.buffer)
  }

  /** A C struct of 32-bit fields, to be given to `free`. */
  struct(fields: number[]): number {
    const pointer = this.api.pdfium.wasmExports.malloc(fields.length * 4)
    fields.forEach((field, index) => this.heap.writeUInt32LE(field, pointer + index * 4))
    return pointer
  }

  free(pointer: number): void {
    this.api.pdfium.wasmExports.free(pointer)
  }

  /** A copy of what `fill` writes to a buffer of `length` bytes. */
  output(length: number, fill: (pointer: number) => unknown): Buffer {
    const pointer = this.api.pdfium.wasmExports.malloc(length)
    this.heap.fill(0, pointer, pointer + length)
    fill(pointer)
    const bytes = Buffer.from(this.heap.subarray(pointer, pointer + length))
    this.free(pointer)
    return bytes
  }

  floats(count: number, fill: (pointer: number) => unknown): number[] {
    const bytes = this.output(count * 4, fill)
    return Array.from({ length: count }, (_, index) => bytes.readFloatLE(index * 4))
  }

  /** A C function pointer that takes `arity` integers and returns one. */
  callback(arity: number, body: (...args: number[]) => number): number {
    return this.api.pdfium.addFunction(body, "i".repeat(arity + 1))
  }

  /** Without this, PDFium silently drops Japanese text whose font is not embedded. */
  private offerJapaneseFont(): void {
    const mapFont = this.callback(7, (_self, _weight, _italic, charset = 0) =>
      CJK_CHARSETS.includes(charset) ? FONT_HANDLE : 0
    )
    const getFontData = this.callback(5, (_self, _font, table, buffer = 0, size = 0) => {
      if (table !== 0) return 0
      const font = japaneseFont()
      if (buffer && size >= font.length) this.heap.set(font, buffer)
      return font.length
    })
    // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, and three more.
    this.api.FPDF_SetSystemFontInfo(this.struct([1, 0, 0, mapFont, 0, getFontData, 0, 0, 0]))
  }
}
