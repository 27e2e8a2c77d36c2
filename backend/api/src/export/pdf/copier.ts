import {
  decodePDFRawStream,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFRawStream,
  PDFRef,
} from "@cantoo/pdf-lib"
import { dictOf, entry, nameAt } from "./objects"

/** Following one of these would bring the rest of the document, or an attachment, along. */
const FOREIGN_TYPES = ["Catalog", "Pages", "Page", "Filespec", "EmbeddedFile"]
/** Illustrator keeps its whole editable file in PieceInfo. */
const PRIVATE_KEYS = ["Metadata", "PieceInfo", "AF", "OPI", "Alternates", "Ref", "Length"]
const NAMED_KINDS = ["XObject", "Font", "Pattern", "Shading", "ExtGState", "Properties"]

/** Copies what a page draws from one PDF to another, and nothing else. */
export class Copier {
  private readonly copies = new Map<PDFRef, PDFRef>()

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext
  ) {}

  /** The copy of an object, if anything copied so far refers to it. */
  copyOf(ref: PDFRef): PDFRef | undefined {
    return this.copies.get(ref)
  }

  copy(object: PDFObject | undefined): PDFObject {
    if (object instanceof PDFRef) return this.copyReferenced(object)
    if (FOREIGN_TYPES.includes(nameAt(object, "Type") ?? "")) return PDFNull
    if (object instanceof PDFRawStream) {
      const dict = this.copyDict(object.dict, [object], PRIVATE_KEYS)
      return PDFRawStream.of(dict, object.contents)
    }
    if (object instanceof PDFDict) {
      const glyphs = dictOf(entry(object, "CharProcs"))?.values() ?? []
      return this.copyDict(object, glyphs)
    }
    if (object instanceof PDFArray) {
      return this.target.obj(object.asArray().map(element => this.copy(element)))
    }
    return object ?? PDFNull
  }

  /** Many writers give all pages one list of resources, which holds the other pages' pictures. */
  copyUsedResources(resources: PDFObject | undefined, contents: Buffer[]): PDFDict {
    const used = this.namesIn(contents, resources)
    const copy = this.target.obj({})
    for (const [kind, value] of dictOf(resources)?.entries() ?? []) {
      if (kind.decodeText() === "ColorSpace") copy.set(kind, this.copy(value))
      if (!NAMED_KINDS.includes(kind.decodeText())) continue
      const kept = this.target.obj({})
      for (const [name, resource] of dictOf(this.source.lookup(value))?.entries() ?? []) {
        if (used.has(name.decodeText())) kept.set(name, this.copy(resource))
      }
      copy.set(kind, kept)
    }
    return copy
  }

  /** A content stream's operators. */
  contentOf(object: PDFObject | undefined): Buffer {
    const stream = this.source.lookup(object)
    if (!(stream instanceof PDFRawStream) || stream.contents.length === 0) return Buffer.alloc(0)
    const { buffer, byteOffset, length } = decodePDFRawStream(stream).decode()
    return Buffer.from(buffer, byteOffset, length)
  }

  private copyReferenced(ref: PDFRef): PDFRef {
    let copy = this.copies.get(ref)
    if (!copy) {
      copy = this.target.nextRef()
      this.copies.set(ref, copy)
      this.target.assign(copy, this.copy(this.source.lookup(ref)))
    }
    return copy
  }

  private copyDict(dict: PDFDict, painters: PDFObject[], leftOut: string[] = []): PDFDict {
    const copy = this.target.obj({})
    for (const [key, value] of dict.entries()) {
      if (key === PDFName.Resources && painters.length > 0) {
        const contents = painters.map(painter => this.contentOf(painter))
        copy.set(key, this.copyUsedResources(this.source.lookup(value), contents))
      } else if (!leftOut.includes(key.decodeText())) {
        copy.set(key, this.copy(value))
      }
    }
    return copy
  }

  private namesIn(contents: Buffer[], resources: PDFObject | undefined): Set<string> {
    const names = new Set<string>()
    const scan = (content: Buffer) => {
      for (const [, name = ""] of content.toString("latin1").matchAll(NAME)) {
        names.add(
          name.replace(/#([\da-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
        )
      }
    }
    contents.forEach(scan)
    // A form with no resources of its own draws with these. The loop also visits what it adds.
    const forms = new Map(
      dictOf(entry(resources, "XObject"))
        ?.entries()
        .map(([name, form]) => [name.decodeText(), form])
    )
    for (const name of names) {
      const form = this.source.lookup(forms.get(name))
      if (nameAt(form, "Subtype") === "Form" && !entry(form, "Resources"))
        scan(this.contentOf(form))
    }
    return names
  }
}

/** Not `\s`, which also matches a byte of Shift JIS. */
const NAME = /\/([^\0\t\n\f\r /[\]()<>{}%]+)/g
