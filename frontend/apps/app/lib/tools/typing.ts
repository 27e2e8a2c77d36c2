import { LINE_HEIGHT } from "@sitenote/notebook/draw/text-layout"
import { addItem, eraseItems, type Target, updateItems } from "@sitenote/notebook/edit/items"
import { addLayer } from "@sitenote/notebook/edit/layers"
import {
  invert,
  type Matrix,
  multiply,
  scaleOf,
  transformPoint,
  translation,
  type Vec,
} from "@sitenote/notebook/geometry/matrix"
import { isErased, type ItemOf } from "@sitenote/notebook/items/item"
import { isAddEvent, type NoteEvent } from "@sitenote/notebook/model/events"
import { sheetToShown, shownSize } from "@sitenote/notebook/model/page"
import { createStore } from "zustand/vanilla"

import type { Stage } from "./stage"
import { t } from "./strings"

/** In screen points. Smaller text is zoomed to before it is typed. */
const LEGIBLE_SIZE = 14
const SCREEN_MARGIN = 16
/** Text begun at the right edge starts further left, so that a line holds a few words. */
const LEAST_EMS = 8

/** A pause this long saves what has been typed, for colleagues to read and against a crash. */
export const SAVE_AFTER_MS = 3000

type TextItem = ItemOf<"text">
type Editable = Pick<TextItem, "text" | "color" | "fontSize">

export interface Draft extends Target, Editable, Pick<TextItem, "maxWidth" | "transform"> {
  /** Tells one session of typing from the next. */
  key: number
  /** The item as it was when editing began, or when the draft was last saved. */
  original: TextItem | null
}

/** The text being typed. Every way out of it saves it. */
export class Typing {
  readonly state = createStore<Draft | null>(() => null)
  private sessions = 0
  private saveTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly stage: Stage) {}

  /** Begins a text that reads upright on the page as it is turned now. */
  start(at: Vec): void {
    const { viewport } = this.stage.editor
    const target = this.stage.editor.writeTarget()
    if (!target) return
    const { textColor: color, fontSize } = this.stage.settings.getState()
    this.zoomToRead(at, fontSize)

    const { page, view, size } = viewport
    const shown = transformPoint(sheetToShown(page), at)
    const screenEdge = (size.width - SCREEN_MARGIN - view.x) / view.scale
    const right = Math.min(shownSize(page).widthPt - fontSize / 2, screenEdge)
    const x = Math.max(0, Math.min(shown.x, right - LEAST_EMS * fontSize))
    const y = Math.max(0, shown.y - (fontSize * LINE_HEIGHT) / 2)
    const transform: Matrix = multiply(invert(sheetToShown(page)), translation(x, y))
    const maxWidth = Math.max(right - x, fontSize)
    this.open({ ...target, text: "", color, fontSize, maxWidth, transform, original: null })
  }

  edit(item: TextItem): void {
    const { layerId, text, color, fontSize, maxWidth, transform } = item
    this.stage.selection.clear()
    this.zoomToRead(transformPoint(transform, { x: 0, y: 0 }), fontSize * scaleOf(transform))
    const { pageId } = this.stage
    this.open({ pageId, layerId, text, color, fontSize, maxWidth, transform, original: item })
  }

  change(change: Partial<Editable>): void {
    this.state.setState(draft => draft && { ...draft, ...change }, true)
    clearTimeout(this.saveTimer)
    this.saveTimer = setTimeout(() => this.save(), SAVE_AFTER_MS)
  }

  get isUnsaved(): boolean {
    const draft = this.state.getState()
    return draft !== null && this.eventsFor(draft).length > 0
  }

  /** Writes what has been typed so far, and goes on. False if the note refused it. */
  save(): boolean {
    clearTimeout(this.saveTimer)
    const draft = this.state.getState()
    const events = draft ? this.eventsFor(draft) : []
    if (!draft || events.length === 0) return true
    const { editor, preview } = this.stage
    // Closed meanwhile, so that nothing that the commit sets off can save it a second time.
    this.state.setState(null, true)
    const saved = editor.commit(events)
    const id = (saved && events.find(isAddEvent)?.id) || draft.original?.id
    const item = editor.replica.contents.get(draft.pageId)?.items.get(id ?? "")
    const original = saved && item?.kind === "text" ? item : draft.original
    this.state.setState({ ...draft, original }, true)
    preview.hide(original ? [original.id] : [])
    return saved
  }

  /** A refused text stays open, where it can still be read and copied. */
  finish(): void {
    if (!this.state.getState() || !this.save()) return
    this.state.setState(null, true)
    this.stage.preview.clear()
  }

  private open(draft: Omit<Draft, "key">): void {
    if (this.state.getState()) return
    this.stage.preview.hide(draft.original ? [draft.original.id] : [])
    this.state.setState({ ...draft, key: ++this.sessions }, true)
  }

  private zoomToRead(at: Vec, fontSize: number): void {
    const { viewport } = this.stage.editor
    const factor = LEGIBLE_SIZE / (fontSize * viewport.view.scale)
    if (factor > 1.25) viewport.zoomAbout(viewport.toScreen(at), factor)
  }

  private eventsFor(draft: Draft): NoteEvent[] {
    const { replica } = this.stage.editor
    const { pageId, original, color, fontSize, maxWidth } = draft
    const text = draft.text.replaceAll("\0", "").trimEnd()
    // Only what I changed is written, so a colleague's change to the rest stays.
    const changes = {
      ...(text !== original?.text && { text }),
      ...(color !== original?.color && { color }),
      ...(fontSize !== original?.fontSize && { fontSize }),
    }
    if (Object.keys(changes).length === 0) return []

    const item = replica.contents.get(pageId)?.items.get(original?.id ?? "")
    const layer = replica.outline.layers.get(item?.layerId ?? draft.layerId)!
    if (item && !isErased(item) && !layer.locked && !layer.removal) {
      if (text === "") return eraseItems(pageId, [item])
      return updateItems(pageId, [item], { kind: "text", ...changes })
    }
    if (text === "") return []

    // A new text, or one whose item or layer a colleague has closed while I typed.
    const props = { kind: "text", text, color, fontSize, maxWidth, source: "typed" } as const
    if (!layer.locked) return [addItem({ pageId, layerId: layer.id }, props, draft.transform)]
    const refuge = addLayer(replica, pageId, { name: t("rescuedText") }, layer.ownerId !== null)
    return [refuge, addItem(refuge, props, draft.transform)]
  }
}
