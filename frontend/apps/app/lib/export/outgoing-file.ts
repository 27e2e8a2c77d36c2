import type { Size } from "@sitenote/notebook/model/page"

/** A file on its way out of the app: its bytes, or the address of a large one. */
export type OutgoingFile = { name: string; mimeType: string } & (
  { bytes: Uint8Array<ArrayBuffer> } | { url: string }
)

/** Pages laid out on the device. A phone puts them all on paper of one size. */
export interface PrintLayout extends Size {
  name: string
  html: string
}

/** What both twins of `device-outlet` offer. Only `outlet.ts` may call them. */
export interface DeviceOutlet {
  share(file: OutgoingFile): Promise<void>
  printPdf(bytes: Uint8Array<ArrayBuffer>): Promise<void>
  printLayout(layout: PrintLayout): Promise<void>
  shareLayoutAsPdf(layout: PrintLayout): Promise<void>
}

const MAX_NAME_CHARACTERS = 60

/** A name that every file system takes, even when each character needs four bytes. */
export function safeFileName(name: string): string {
  const [, stem = "", extension = ""] = /^([^]*?)(\.\w{1,10})?$/.exec(name) ?? []
  const plain = stem.replace(/[\\/:*?"<>|#%\p{Cc}]/gu, "_").replace(/^[\s.]+|[\s.]+$/g, "")
  return ([...plain].slice(0, MAX_NAME_CHARACTERS).join("") || "_") + extension
}
