import type { Inspected } from "@sitenote/client/media/imports"
import { updatePage } from "@sitenote/notebook/edit/pages"
import {
  IDENTITY,
  invert,
  type Matrix,
  multiply,
  type Vec,
} from "@sitenote/notebook/geometry/matrix"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import {
  type DrawingBackground,
  type Page,
  sheetToShown,
  shownSize,
} from "@sitenote/notebook/model/page"

/** Sheets that differ by less than this are the same paper, written by different programs. */
const SAME_PAPER_PT = 1.5
/** Of the sheet's longer side. Over a shorter base, a slip of the finger turns the whole sheet. */
const SHORTEST_BASE = 0.03

export const isSameSource = (a: DrawingBackground, b: Page["background"]): boolean =>
  b.type !== "blank" && a.mediaId === b.mediaId && a.pageIndex === b.pageIndex

/**
 * A file's page as the background of `page`. On other paper, as when an A1 sheet comes back as A3,
 * it is fitted to the page. If the page was turned upright and the revision already is, it stays so.
 */
export function revisionFor(page: Page, document: Inspected, pageIndex: number): DrawingBackground {
  const { widthPt, heightPt } = document.pages[pageIndex]!
  const background = {
    type: document.type,
    mediaId: document.mediaId,
    pageIndex,
    widthPt,
    heightPt,
  }
  const differences = [widthPt - page.widthPt, heightPt - page.heightPt]
  if (differences.every(difference => Math.abs(difference) < SAME_PAPER_PT)) return background

  const isUpright = page.rotation !== 0 && widthPt > heightPt !== page.widthPt > page.heightPt
  const frame = isUpright ? shownSize(page) : page
  const scale = Math.min(frame.widthPt / widthPt, frame.heightPt / heightPt)
  const x = (frame.widthPt - widthPt * scale) / 2
  const y = (frame.heightPt - heightPt * scale) / 2
  const toSheet = isUpright ? invert(sheetToShown(page)) : IDENTITY
  return { ...background, alignment: multiply(toSheet, [scale, 0, 0, scale, x, y]) }
}

export const replaceBackground = (page: Page, document: Inspected, pageIndex: number): NoteEvent =>
  updatePage(page.id, { background: revisionFor(page, document, pageIndex) })

/** The pages made from the same file as `page` that the new file also has, with their places in it. */
export function sheetsOfSet(
  pages: readonly Page[],
  { background: current }: Page,
  document: Inspected
): { page: Page; pageIndex: number }[] {
  return pages.flatMap(page => {
    const { background } = page
    if (current.type === "blank" || background.type === "blank") return []
    const { mediaId, pageIndex } = background
    return mediaId === current.mediaId && pageIndex < document.pages.length
      ? [{ page, pageIndex }]
      : []
  })
}

/** Where a landmark is on the sheet now, and where it should be. */
export interface Landmark {
  from: Vec
  to: Vec
}

export const areTooClose = (page: Page, a: Vec, b: Vec): boolean =>
  Math.hypot(a.x - b.x, a.y - b.y) < SHORTEST_BASE * Math.max(page.widthPt, page.heightPt)

/** Shifts, turns and scales the drawing so that both landmarks land where they should be. */
export function aligned(
  background: DrawingBackground,
  first: Landmark,
  second: Landmark
): DrawingBackground {
  const from = { x: second.from.x - first.from.x, y: second.from.y - first.from.y }
  const to = { x: second.to.x - first.to.x, y: second.to.y - first.to.y }
  // As complex numbers, to / from is the turn and the scale in one.
  const norm = from.x ** 2 + from.y ** 2
  const a = (to.x * from.x + to.y * from.y) / norm
  const b = (to.y * from.x - to.x * from.y) / norm
  const { x, y } = first.from
  const move: Matrix = [a, b, -b, a, first.to.x - a * x + b * y, first.to.y - b * x - a * y]
  return { ...background, alignment: multiply(move, background.alignment ?? IDENTITY) }
}

/** The revision that the ink was most likely written on: the one before the current one. */
export function previousRevision({ revisions, background }: Page): DrawingBackground | undefined {
  return revisions[revisions.findIndex(revision => isSameSource(revision, background)) - 1]
}
