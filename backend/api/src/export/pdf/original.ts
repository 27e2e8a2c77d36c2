import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  type PDFObject,
  PDFParser,
  PDFRef,
} from "@cantoo/pdf-lib"
import type { PdfPageFrame } from "@sitenote/notebook/drawing/page-transform"
import { fileFault } from "../../drawings/faults"
import { PdfFile, type PdfLocation } from "../../drawings/pdf/pdf-file"
import { Pdfium } from "../../drawings/pdf/pdfium"
import { type Annotation, annotationsOf } from "./annotations"
import { Copier } from "./copier"
import { deflated, dictOf, entry, listAt, nameAt, rectangle } from "./objects"
import { concatenate, isolated } from "./operators"

const NEWLINE = Buffer.from("\n")
const DEEPEST_PAGE_TREE = 100
const OFF_THE_PAGE = { whole: { width: 1, height: 1 }, rect: { x: 99, y: 99, width: 1, height: 1 } }

/** A page of the original as a form of the new document, in its own coordinates. */
export interface CopiedPage {
  form: PDFRef
  frame: PdfPageFrame
  annotations: Annotation[]
}

export interface CopiedOriginal {
  pages: Map<number, CopiedPage>
  /** The original's own layers that those pages use. */
  groups: { ref: PDFRef; on: boolean }[]
}

/**
 * PDFium reads the file, as it does for tiles, and rewrites it for pdf-lib. So the export has the
 * same pages, boxes and repairs as the screen, whatever the file's encryption or damage.
 */
export async function copyOriginal(
  location: PdfLocation,
  indices: ReadonlySet<number>,
  target: PDFContext
): Promise<CopiedOriginal> {
  const file = PdfFile.open(await Pdfium.start(), location)
  try {
    const found = [...indices].map(index => {
      const page = file.loadPage(index)
      // Drawing is what makes PDFium give a look to annotations that lack one.
      if (page.annotationCount > 0) page.draw(OFF_THE_PAGE)
      const { frame } = page
      page.close()
      return { index, frame, ref: PDFRef.of(file.objectNumber(index)) }
    })
    file.keepPages(indices)
    const source = await PDFParser.forBytesWithOptions(file.save(), Infinity).parseDocument()
    const copier = new Copier(source, target)
    const pages = found.map(({ index, frame, ref }): [number, CopiedPage] => {
      const page = source.lookup(ref)
      if (page instanceof PDFDict) return [index, copyPage(page, frame, copier, target)]
      throw fileFault("file_damaged", `Page ${index + 1} of the PDF cannot be copied`)
    })
    return { pages: new Map(pages), groups: copiedGroups(source, copier) }
  } finally {
    file.abandon()
  }
}

function copyPage(
  page: PDFDict,
  frame: PdfPageFrame,
  copier: Copier,
  target: PDFContext
): CopiedPage {
  const addForm = (content: string | Uint8Array, resources: PDFDict, group?: PDFObject) => {
    const form = deflated(target, content)
    const keys = { Type: "XObject", Subtype: "Form", BBox: rectangle(frame.box), Group: group }
    for (const [key, value] of target.obj(keys).entries()) form.dict.set(key, value)
    form.dict.set(PDFName.Resources, resources)
    return target.register(form)
  }

  const stated = entry(page, "Contents")
  const streams = stated instanceof PDFArray ? stated.asArray() : [stated]
  const content = Buffer.concat(streams.flatMap(stream => [copier.contentOf(stream), NEWLINE]))
  const resources = copier.copyUsedResources(inheritedResources(page), [content])
  const group = dictOf(entry(page, "Group"))
  const drawing = addForm(content, resources, group && copier.copy(group))

  const annotations = annotationsOf(page, frame)
  const forms: Record<string, PDFRef> = { Drawing: drawing }
  const groups: Record<string, PDFObject> = {}
  const marks = annotations.flatMap(({ appearance, group }, index) => {
    if (!appearance) return []
    const name = `Markup${index}`
    const form = copier.copy(appearance.form)
    dictOf(form)?.set(PDFName.of("Subtype"), PDFName.of("Form"))
    forms[name] = target.register(form)
    const mark = isolated(concatenate(appearance.placement), `/${name} Do`)
    if (!group) return mark
    groups[name] = copier.copy(group)
    return `/OC /${name} BDC\n${mark}\nEMC`
  })
  if (marks.length === 0) return { form: drawing, frame, annotations }
  const both = ["/Drawing Do", ...marks].join("\n")
  const form = addForm(both, target.obj({ XObject: forms, Properties: groups }))
  return { form, frame, annotations }
}

function inheritedResources(page: PDFDict): PDFObject | undefined {
  let node: PDFObject | undefined = page
  for (let depth = 0; node && depth < DEEPEST_PAGE_TREE; depth++) {
    const resources = dictOf(entry(node, "Resources"))
    if (resources) return resources
    node = entry(node, "Parent")
  }
  return undefined
}

function copiedGroups(source: PDFContext, copier: Copier): CopiedOriginal["groups"] {
  const properties = entry(source.lookup(source.trailerInfo.Root), "OCProperties")
  const view = entry(properties, "D")
  const all = entry(properties, "OCGs")
  const on = new Set(listAt(view, "ON"))
  const off = new Set(listAt(view, "OFF"))
  const startsOn = nameAt(view, "BaseState") !== "OFF"
  return (all instanceof PDFArray ? all.asArray() : []).flatMap(original => {
    const ref = original instanceof PDFRef && copier.copyOf(original)
    const group = source.lookup(original)
    return ref ? { ref, on: !off.has(group) && (startsOn || on.has(group)) } : []
  })
}
