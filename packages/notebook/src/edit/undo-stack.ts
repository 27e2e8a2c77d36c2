import { isErased } from "../items/item"
import type { NoteEvent } from "../model/events"
import type { NoteState } from "../state/replica"
import { type Inverse, inverseOf } from "./inverse"

const MAX_STEPS = 500

/** Undo and redo of my own gestures. Both write new events, so they sync like any other edit. */
export class UndoStack {
  private readonly undoSteps: Inverse[] = []
  private readonly redoSteps: Inverse[] = []

  /** `write` applies a batch to `state`, or throws and applies nothing. */
  constructor(
    private readonly state: NoteState,
    private readonly write: (events: NoteEvent[]) => void
  ) {}

  get canUndo(): boolean {
    return this.undoSteps.length > 0
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0
  }

  /** Writes one gesture as one step. */
  commit(events: NoteEvent[]): void {
    if (events.length === 0) return
    this.writeOnto(this.undoSteps, events)
    this.redoSteps.length = 0
    if (this.undoSteps.length > MAX_STEPS) this.undoSteps.shift()
  }

  /** Gives the events written. A `Refusal`, as for a lock, leaves the step in place. */
  undo(): NoteEvent[] {
    return this.step(this.undoSteps, this.redoSteps)
  }

  redo(): NoteEvent[] {
    return this.step(this.redoSteps, this.undoSteps)
  }

  /** Goes on past steps that colleagues have made moot, so that each press shows something. */
  private step(from: Inverse[], to: Inverse[]): NoteEvent[] {
    while (from.length > 0) {
      const events = from[from.length - 1]!()
      const wasShown = this.shownItems(events)
      if (events.length > 0) this.writeOnto(to, events)
      from.pop()
      const changesOutline = events.some(event => !event.type.startsWith("item."))
      if (changesOutline || wasShown || this.shownItems(events)) return events
    }
    return []
  }

  private writeOnto(steps: Inverse[], events: NoteEvent[]): void {
    const inverse = inverseOf(this.state, events)
    this.write(events)
    steps.push(inverse)
  }

  /** Whether any item that the events touch is on the page. */
  private shownItems(events: NoteEvent[]): boolean {
    return events.some(event =>
      touchedItemIds(event).some(id => {
        const item = "pageId" in event && this.state.contents.get(event.pageId)?.items.get(id)
        return item && !isErased(item)
      })
    )
  }
}

function touchedItemIds(event: NoteEvent): string[] {
  if ("itemIds" in event) return event.itemIds
  if ("cuts" in event) return event.cuts.map(cut => cut.itemId)
  return "placements" in event ? event.placements.map(placement => placement.itemId) : []
}
