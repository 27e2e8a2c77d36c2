import type { Vec } from "@sitenote/notebook/geometry/matrix"
import { itemAt, stackingOf } from "@sitenote/notebook/hit/pick"
import type { Item } from "@sitenote/notebook/items/item"
import type { StrokeProps } from "@sitenote/notebook/items/stroke"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import { sceneOf } from "@sitenote/notebook/scene/scenes"
import { createStore, type StoreApi } from "zustand/vanilla"

import { createPreview } from "@/lib/canvas/preview"
import { createWetInk } from "@/lib/canvas/wet-ink"
import type { Editor } from "@/lib/editor/editor"
import { lookOf } from "@/lib/layers/my-view"

import { lasso } from "./lasso"
import { penTools } from "./pen"
import { Selection } from "./selection"
import type { ToolSettings } from "./settings"
import { WritingStrip } from "./strip"
import type { Gesture, Tool, ToolPoint } from "./tool"
import { Typing } from "./typing"

/** How near to an item a tap must be, in screen points. */
const TAP_REACH = 12

export interface StageState {
  tool: Tool
  /** The pen that the eraser returns to. */
  lastPen: Tool
  optionsOpen: boolean
}

/** What tools draw above the page while they work, in sheet coordinates. */
export interface Guides {
  loop: { points: readonly Vec[] } | null
  eraser: ToolPoint | null
  laser: Vec | null
}

/** Called as a stroke begins. What it gives is stored with the stroke. */
export type StrokeDecorator = () => Pick<StrokeProps, "audio"> | undefined

/** The tools' side of an editor: which one is in hand, and what they have under way. */
export class Stage {
  readonly state = createStore<StageState>(() => ({
    tool: penTools.pen,
    lastPen: penTools.pen,
    optionsOpen: false,
  }))
  readonly guides = createStore<Guides>(() => ({ loop: null, eraser: null, laser: null }))
  readonly preview = createPreview()
  readonly wetInk = createWetInk()
  readonly strokeDecorators = new Set<StrokeDecorator>()
  readonly selection: Selection
  readonly typing: Typing
  readonly strip: WritingStrip
  private running: Gesture | null = null

  constructor(
    readonly editor: Editor,
    readonly settings: StoreApi<ToolSettings>
  ) {
    this.selection = new Selection(this)
    this.typing = new Typing(this)
    this.strip = new WritingStrip(editor)
  }

  get pageId(): string {
    return this.editor.store.getState().pageId
  }

  /** Undefined while the page loads. */
  get scene(): PageScene | undefined {
    return sceneOf(this.editor.replica, this.pageId)
  }

  get isWorking(): boolean {
    return this.running !== null
  }

  /** Tells which items my screen shows. */
  shown(): (item: Item) => boolean {
    const { layers } = lookOf(this.editor.myView.getState(), this.editor.layers())
    return this.shownOn(new Set(layers.map(layer => layer.id)))
  }

  /** Tells which items I may change just now: those I can see, on open layers within reach. */
  editable(): (item: Item) => boolean {
    return this.shownOn(this.editor.editableLayerIds())
  }

  private shownOn(layerIds: ReadonlySet<string>): (item: Item) => boolean {
    const { authorId } = this.editor.myView.getState()
    return item => layerIds.has(item.layerId) && (!authorId || item.authorId === authorId)
  }

  /** The item that a tap means, among those that `accepts`; by default, the editable ones. */
  itemAt(at: ToolPoint, accepts: (item: Item) => boolean = this.editable()): Item | undefined {
    const stacking = stackingOf(this.editor.layers())
    return this.scene && itemAt(this.scene, at, TAP_REACH * at.unit, accepts, stacking)
  }

  choose(tool: Tool): void {
    this.typing.finish()
    if (tool !== lasso) this.selection.clear()
    const isPen = Object.values(penTools).includes(tool)
    this.guides.setState({ eraser: null })
    this.state.setState({ tool, optionsOpen: false, ...(isPen && { lastPen: tool }) })
  }

  /** Picks up the lasso with these items in it, as after pasting or inserting them. */
  select(itemIds: readonly string[]): void {
    this.choose(lasso)
    this.selection.set(itemIds)
  }

  /** Gives the function that takes the decorator off again. */
  decorateStrokes(decorator: StrokeDecorator): () => void {
    this.strokeDecorators.add(decorator)
    return () => void this.strokeDecorators.delete(decorator)
  }

  /** One gesture runs at a time, whichever surface it is on. */
  run(begin: () => Gesture | null): Gesture | null {
    return this.running ? null : (this.running = begin())
  }

  isRunning(gesture: Gesture): boolean {
    return this.running === gesture
  }

  /** Every gesture ends here. */
  stop(outcome: "commit" | "cancel"): void {
    const gesture = this.running
    this.running = null
    try {
      if (outcome === "commit") gesture?.commit()
    } finally {
      gesture?.exit()
    }
  }

  /** Keeps whatever is half done. */
  settle(): void {
    this.stop("commit")
    this.typing.finish()
  }

  undo(): void {
    this.settle()
    this.editor.undo()
  }

  redo(): void {
    this.settle()
    this.editor.redo()
  }

  /** Follows the note and my place in it. Gives the function that stops it. */
  watch(): () => void {
    const { store, myView } = this.editor
    const stops = [
      myView.subscribe(() => this.selection.refresh()),
      store.subscribe((now, before) => {
        if (now.pageId === before.pageId) return this.selection.refresh()
        this.settle()
        this.selection.clear()
      }),
    ]
    return () => {
      this.settle()
      this.selection.clear()
      this.strip.close()
      for (const stop of stops) stop()
    }
  }
}
