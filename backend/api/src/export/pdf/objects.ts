import { deflateSync } from "node:zlib"
import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRawStream,
  PDFStream,
} from "@cantoo/pdf-lib"
import { type Box, boxAround } from "@sitenote/notebook/geometry/box"

/** Lenient readers: real files put the wrong type, or null, almost anywhere. */

export function dictOf(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFStream) return object.dict
  return object instanceof PDFDict ? object : undefined
}

export function entry(holder: PDFObject | undefined, key: string): PDFObject | undefined {
  return dictOf(holder)?.lookup(PDFName.of(key))
}

export function nameAt(holder: PDFObject | undefined, key: string): string | undefined {
  const name = entry(holder, key)
  return name instanceof PDFName ? name.decodeText() : undefined
}

/** An array's elements, each looked up. */
export function listAt(holder: PDFObject | undefined, key: string): (PDFObject | undefined)[] {
  const list = entry(holder, key)
  return list instanceof PDFArray ? list.asArray().map((_, index) => list.lookup(index)) : []
}

export function numbersAt(holder: PDFObject | undefined, key: string): number[] {
  return listAt(holder, key).map(value => (value instanceof PDFNumber ? value.asNumber() : 0))
}

export function boxAt(holder: PDFObject | undefined, key: string): Box {
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = numbersAt(holder, key)
  return boxAround([
    { x: x0, y: y0 },
    { x: x1, y: y1 },
  ])
}

export const rectangle = (box: Box): number[] => [box.minX, box.minY, box.maxX, box.maxY]

/** With Node's zlib, which is several times faster than pdf-lib's own. */
export function deflated(target: PDFContext, content: string | Uint8Array): PDFRawStream {
  return target.stream(deflateSync(content), { Filter: "FlateDecode" })
}
