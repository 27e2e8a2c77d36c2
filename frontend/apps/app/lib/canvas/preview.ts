import { IDENTITY, type Matrix } from "@sitenote/notebook/geometry/matrix"
import type { Cut, Item, Range } from "@sitenote/notebook/items/item"
import { createSignal } from "@sitenote/notebook/scene/signal"

const NOTHING: readonly Item[] = []

const sameCuts = (a: readonly Cut[] = [], b: readonly Cut[] = []): boolean =>
  a.length === b.length &&
  a.every(({ range }, i) => range?.[0] === b[i]!.range?.[0] && range?.[1] === b[i]!.range?.[1])

/** What a gesture would do, shown before it is committed. Commit first, then `clear`. */
export class Preview {
  /** Drawn above the page, under `transform`. */
  lifted = NOTHING
  transform = IDENTITY

  private hidden = new Set<string>()
  private cuts = new Map<string, Cut[]>()
  private readonly changed = createSignal<[itemIds: readonly string[]]>()
  private readonly moved = createSignal()
  readonly subscribe = this.changed.subscribe
  readonly onMove = this.moved.subscribe

  /** The item as the page should show it for now, or null to leave it out. */
  apply(item: Item): Item | null {
    if (this.hidden.size > 0 && this.hidden.has(item.id)) return null
    const cuts = this.cuts.size > 0 ? this.cuts.get(item.id) : undefined
    if (!cuts) return item
    return cuts.every(cut => cut.range) ? { ...item, cuts: [...item.cuts, ...cuts] } : null
  }

  /** Leaves out these items, and no longer those hidden before. */
  hide(itemIds: Iterable<string>): void {
    const before = this.hidden
    const after = (this.hidden = new Set(itemIds))
    this.changed.emit([...before, ...after].filter(id => before.has(id) !== after.has(id)))
  }

  /** Takes all of the gesture's cuts so far. */
  setCuts(cuts: readonly { item: Item; range?: Range }[]): void {
    const before = this.cuts
    const after = (this.cuts = new Map<string, Cut[]>())
    for (const { item, range } of cuts) {
      const cut: Cut = { eventId: "", range: range && [...range] }
      after.set(item.id, [...(after.get(item.id) ?? []), cut])
    }
    const ids = new Set([...before.keys(), ...after.keys()])
    this.changed.emit([...ids].filter(id => !sameCuts(before.get(id), after.get(id))))
  }

  /** Takes items off the page, to be moved as one. */
  lift(items: readonly Item[]): void {
    this.lifted = items
    this.transform = IDENTITY
    this.hide(items.map(item => item.id))
  }

  /** Where the lifted items are now, as a change in sheet coordinates. */
  move(transform: Matrix): void {
    this.transform = transform
    this.moved.emit()
  }

  clear(): void {
    this.lift(NOTHING)
    this.setCuts([])
  }
}

export const createPreview = (): Preview => new Preview()
