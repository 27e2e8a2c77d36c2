import { PDFDocument, PDFName, PDFString, rgb } from "@cantoo/pdf-lib"

type Keys = Parameters<PDFDocument["context"]["stream"]>[1] & object

export interface TestPage {
  /** Entries of the page's dictionary. */
  keys?: Keys
  content?: string
}

/** A 10 pt green square about a point of the PDF's own plane. */
export const greenSquare = (x: number, y: number) => `0 1 0 rg ${x - 5} ${y - 5} 10 10 re f`

/** A PDF built from raw page entries. Its pages inherit `inherited`, and lie in object streams. */
export async function buildPdf(
  pages: TestPage[] | ((document: PDFDocument) => TestPage[]),
  inherited: Keys = {}
): Promise<Uint8Array> {
  const document = await PDFDocument.create()
  const { context } = document
  for (const { keys, content = "" } of typeof pages === "function" ? pages(document) : pages) {
    const { node } = document.addPage()
    node.delete(PDFName.MediaBox)
    node.set(PDFName.Contents, context.register(context.flateStream(content)))
    for (const [key, value] of context.obj(keys ?? {}).entries()) node.set(key, value)
  }
  for (const [key, value] of context.obj({ MediaBox: [0, 0, 400, 300], ...inherited }).entries()) {
    document.catalog.Pages().set(key, value)
  }
  return document.save()
}

/** Each shows a green square at `at`, on a page of `size`, as the PDF standard places it. */
export const FRAMED_PAGES: {
  name: string
  keys?: Keys
  inherited?: Keys
  size: [number, number]
  at: [number, number]
}[] = [
  { name: "plain", size: [400, 300], at: [120, 220] },
  {
    name: "offset CropBox",
    keys: { CropBox: [50, 20, 330, 210] },
    size: [280, 190],
    at: [70, 130],
  },
  { name: "Rotate 90", keys: { Rotate: 90 }, size: [300, 400], at: [80, 120] },
  { name: "Rotate 180", keys: { Rotate: 180 }, size: [400, 300], at: [280, 80] },
  { name: "Rotate -90", keys: { Rotate: -90 }, size: [300, 400], at: [220, 280] },
  { name: "Rotate 450", keys: { Rotate: 450 }, size: [300, 400], at: [80, 120] },
  {
    name: "moved origin",
    keys: { MediaBox: [-80, 30, 320, 330] },
    size: [400, 300],
    at: [200, 250],
  },
  { name: "reversed box", keys: { MediaBox: [400, 300, 0, 0] }, size: [400, 300], at: [120, 220] },
  {
    name: "oversize CropBox",
    keys: { CropBox: [-9, 50, 900, 900] },
    size: [400, 250],
    at: [120, 220],
  },
  { name: "UserUnit 2.5", keys: { UserUnit: 2.5 }, size: [1000, 750], at: [300, 550] },
  {
    name: "inherited CropBox and Rotate 270, with UserUnit",
    keys: { UserUnit: 2 },
    inherited: { CropBox: [50, 20, 330, 210], Rotate: 270 },
    size: [380, 560],
    at: [260, 420],
  },
]

export const framedPdf = ({ keys, inherited }: Partial<(typeof FRAMED_PAGES)[number]> = {}) =>
  buildPdf([{ keys, content: greenSquare(120, 80) }], inherited)

export async function lockedPdf(passwords: { userPassword?: string }): Promise<Uint8Array> {
  const document = await PDFDocument.create()
  const page = document.addPage([400, 300])
  page.drawRectangle({ x: 115, y: 75, width: 10, height: 10, color: rgb(0, 1, 0) })
  document.encrypt({ ownerPassword: "owner", ...passwords })
  return document.save()
}

/** 配筋 in Shift JIS, in a font that is named but not embedded, as Windows programs write it. */
export function japaneseWithoutFont(): Promise<Uint8Array> {
  const BaseFont = "MS-Gothic"
  const font = {
    Type: "Font",
    Subtype: "Type0",
    BaseFont,
    Encoding: "90ms-RKSJ-H",
    DescendantFonts: [
      {
        Type: "Font",
        Subtype: "CIDFontType2",
        BaseFont,
        CIDSystemInfo: { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Japan1") },
        FontDescriptor: { Type: "FontDescriptor", FontName: BaseFont, Flags: 4 },
      },
    ],
  }
  const content = "0 1 0 rg BT /F 100 Tf 100 110 Td <947A8BD8> Tj ET"
  return buildPdf([{ keys: { Resources: { Font: { F: font } } }, content }])
}
