import { generateNKeysBetween } from "fractional-indexing"
import { z } from "zod"

export interface Ordered {
  id: string
  order: string
}

function isOrderKey(key: string): boolean {
  try {
    generateNKeysBetween(key, null, 1)
    return /^[0-9A-Za-z]+$/.test(key)
  } catch {
    return false
  }
}

export const orderSchema = z.string().max(1000).refine(isOrderKey, "Expected a fractional index")

/** Two people can pick the same key at once; the id then decides, alike on every device. */
export function byOrder(a: Ordered, b: Ordered): number {
  if (a.order !== b.order) return a.order < b.order ? -1 : 1
  return a.id < b.id ? -1 : 1
}

/** Keys for `count` new entries at `index` of a sorted list. They go after any tie there. */
export function ordersAt(sorted: readonly Ordered[], index: number, count: number): string[] {
  const before = sorted[index - 1]?.order ?? null
  const after = sorted.slice(index).find(entry => entry.order !== before)?.order ?? null
  return generateNKeysBetween(before, after, count)
}

export const orderAt = (sorted: readonly Ordered[], index: number): string =>
  ordersAt(sorted, index, 1)[0]!

/** The new keys that put `id` at `index`. Entries tied at that spot get new keys too. */
export function reorder(sorted: readonly Ordered[], id: string, index: number): Ordered[] {
  const others = sorted.filter(entry => entry.id !== id)
  const tied = others.slice(index).filter(entry => entry.order === others[index - 1]?.order)
  const ids = [id, ...tied.map(entry => entry.id)]
  return ordersAt(others, index, ids.length).map((order, i) => ({ id: ids[i]!, order }))
}
