import { closeSync, fstatSync, openSync, readSync } from "node:fs"

const SEARCHED_BYTES = 64 * 1024

/** A PDF's bytes, read as they are needed, so that a 500 MB file is never in memory. */
export interface PdfBytes {
  length: number
  read(target: Uint8Array, position: number): number
  close(): void
}

/** Starts at the header: PDFium gives up on a file with more than 1 KB before it. */
export function bytesOfFile(path: string): PdfBytes {
  const file = openSync(path, "r")
  const head = Buffer.alloc(SEARCHED_BYTES)
  readSync(file, head, 0, head.length, 0)
  const start = Math.max(0, head.indexOf("%PDF-"))
  return {
    length: fstatSync(file).size - start,
    read: (target, position) => readSync(file, target, 0, target.length, start + position),
    close: () => closeSync(file),
  }
}

export function bytesInMemory(bytes: Uint8Array): PdfBytes {
  return {
    length: bytes.length,
    read(target, position) {
      const part = bytes.subarray(position, position + target.length)
      target.set(part)
      return part.length
    },
    close() {},
  }
}

/** Whether the file stops among its objects, as an interrupted download does. */
export function isCutShort(bytes: PdfBytes): boolean {
  const tail = Buffer.alloc(Math.min(SEARCHED_BYTES, bytes.length))
  bytes.read(tail, bytes.length - tail.length)
  const end = Math.max(...["%%EOF", "startxref", "trailer"].map(mark => tail.lastIndexOf(mark)))
  return end < 0 || tail.includes(" obj", end)
}
