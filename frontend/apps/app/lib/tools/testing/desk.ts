import type { OpenNote, WetStroke } from "@sitenote/client/notes/open-note"
import { writeStroke } from "@sitenote/notebook/edit/items"
import { transformPoint, type Vec } from "@sitenote/notebook/geometry/matrix"
import { decodeInk } from "@sitenote/notebook/ink/codec"
import type { Item, ItemProps, Stroke } from "@sitenote/notebook/items/item"
import type { NoteEvent } from "@sitenote/notebook/model/events"
import type { Presence } from "@sitenote/notebook/model/presence"
import { newId } from "@sitenote/notebook/model/values"
import { type Device, Site } from "@sitenote/notebook/testing/site"
import { createStore } from "zustand/vanilla"

import type { Viewport } from "@/lib/canvas/viewport"
import { createEditor, type Editor } from "@/lib/editor/editor"
import type { PointerArbiter } from "@/lib/input/arbiter"
import type { Contact } from "@/lib/input/pointer"
import { DEFAULT_VIEW } from "@/lib/layers/my-view"

import { DEFAULT_SETTINGS, type ToolSettings } from "../settings"
import { Stage } from "../stage"
import { pageSurface } from "../surfaces"

export type Spot = readonly [x: number, y: number]

export const line = ([x0, y0]: Spot, [x1, y1]: Spot, steps = 10): Spot[] =>
  Array.from({ length: steps + 1 }, (_, i) => [
    x0 + ((x1 - x0) * i) / steps,
    y0 + ((y1 - y0) * i) / steps,
  ])

export const around = ([x0, y0]: Spot, [x1, y1]: Spot): Spot[] => [
  ...line([x0, y0], [x1, y0]),
  ...line([x1, y0], [x1, y1]),
  ...line([x1, y1], [x0, y1]),
  ...line([x0, y1], [x0, y0]),
]

export const pointsOf = (stroke: Stroke): Vec[] =>
  decodeInk(stroke.ink).map(([x, y]) => transformPoint(stroke.transform, { x, y }))

export const picture = (widthPt: number, heightPt: number): ItemProps => ({
  kind: "picture",
  mediaId: newId(),
  widthPt,
  heightPt,
  crop: { minX: 0, minY: 0, maxX: 1, maxY: 1 },
})

/** What a note has been told to show to colleagues. */
export interface Shared {
  wet: WetStroke | null
  presence: Partial<Presence>
}

/** The real editor on a device whose events travel only when it is told to sync. */
export function editorOn(device: Device, shared: Shared = { wet: null, presence: {} }): Editor {
  const { history, replica } = device
  const state = createStore(() => ({ replica, readOnly: false, canUndo: false, canRedo: false }))
  const tracked = <Result>(result: Result): Result => {
    state.setState({ canUndo: history.canUndo, canRedo: history.canRedo })
    return result
  }
  const note = {
    id: newId(),
    state,
    peers: createStore(() => []),
    wetStrokes: createStore(() => new Map()),
    loadPage: async () => {},
    commit: (events: NoteEvent[]) => tracked(history.commit(events)),
    undo: () => tracked(history.undo()),
    redo: () => tracked(history.redo()),
    setWetStroke: (wet: WetStroke | null) => (shared.wet = wet),
    setPresence: (change: Partial<Presence>) => Object.assign(shared.presence, change),
  }
  const myView = createStore(() => DEFAULT_VIEW)
  const editor = createEditor(note as unknown as OpenNote, myView, {})
  editor.watch()
  return editor
}

/** Pointers on one surface, with a clock of their own. */
export class Hand {
  time = 10_000

  constructor(readonly arbiter: PointerArbiter) {}

  down(id: number, kind: Contact["kind"], [x, y]: Spot, more: Partial<Contact> = {}): void {
    this.arbiter.down({ id, kind, x, y, time: (this.time += 8), ...more })
  }

  move(id: number, path: readonly Spot[], pressure?: number): void {
    for (const [x, y] of path) this.arbiter.move(id, [{ x, y, pressure, time: (this.time += 8) }])
  }

  up(id: number): void {
    this.arbiter.up(id, (this.time += 8))
  }

  write([first, ...rest]: readonly Spot[], more?: Partial<Contact>): void {
    this.down(1, "pen", first!, more)
    this.move(1, rest)
    this.up(1)
  }

  /** One finger, well after any pen, at rest before it lifts. */
  swipe([first, ...rest]: readonly Spot[]): void {
    this.time += 1000
    this.down(2, "touch", first!)
    this.move(2, rest)
    this.time += 200
    this.up(2)
  }
}

/** One person at a note. At first a screen point is a sheet point, with the same origin. */
export class Desk {
  readonly shared: Shared = { wet: null, presence: {} }
  readonly editor: Editor
  readonly stage: Stage
  readonly hand: Hand
  readonly leave: () => void

  constructor(
    settings: Partial<ToolSettings> = {},
    readonly device: Device = new Site().device()
  ) {
    this.editor = editorOn(device, this.shared)
    this.stage = new Stage(
      this.editor,
      createStore(() => ({ ...DEFAULT_SETTINGS, ...settings }))
    )
    this.leave = this.stage.watch()
    this.hand = new Hand(pageSurface(this.stage).arbiter)
    this.showPage()
  }

  get viewport(): Viewport {
    return this.editor.viewport
  }

  get items(): Item[] {
    return this.device.items()
  }

  get strokes(): Stroke[] {
    return this.items.filter(item => item.kind === "stroke")
  }

  get selectedIds(): string[] {
    return this.stage.selection.current?.items.map(item => item.id) ?? []
  }

  /** What the canvas does when the page changes. */
  showPage(): void {
    const { viewport } = this
    viewport.setSize(600, 800)
    viewport.setPage(this.editor.replica.outline.pages.get(this.stage.pageId)!)
    viewport.zoomAbout({ x: 0, y: 0 }, 1 / viewport.view.scale)
    viewport.panBy(-viewport.view.x, -viewport.view.y)
  }

  /** Puts a stroke on the active layer, whatever the tool. Gives its id. */
  ink(path: readonly Spot[]): string {
    const points = path.map(([x, y], i): [number, number, number, number] => [x, y, 0.5, i])
    const events = writeStroke(this.editor.writeTarget()!, points, { color: "#000000", width: 2 })
    this.editor.commit(events)
    return events[0]!.id
  }

  colleague(settings?: Partial<ToolSettings>): Desk {
    this.device.sync()
    return new Desk(settings, this.device.site.device())
  }
}
