import { newId } from "@sitenote/notebook/model/values"
import type { Records } from "./records"

const MAX_RECENT_LENGTH = 32_000

/** A list that is only added to. Adding rewrites `recent` alone, so it stays cheap at any length. */
export interface Tail<Entry> {
  sealed: { key: string; at: number }[]
  recent: Entry[]
}

export const emptyTail = <Entry>(): Tail<Entry> => ({ sealed: [], recent: [] })

/** Puts any newly sealed chunk in `writes`, under `prefix`. The caller writes the tail with it. */
export function appendToTail<Entry>(
  tail: Tail<Entry>,
  entries: readonly Entry[],
  { prefix, at, writes }: { prefix: string; at: number; writes: Map<string, unknown> }
): Tail<Entry> {
  const recent = tail.recent.concat(entries)
  if (JSON.stringify(recent).length <= MAX_RECENT_LENGTH) return { sealed: tail.sealed, recent }
  const key = `${prefix}/${newId()}`
  writes.set(key, recent)
  return { sealed: [...tail.sealed, { key, at }], recent: [] }
}

export async function readTail<Entry>(
  records: Records,
  { sealed, recent }: Tail<Entry>
): Promise<{ entries: Entry[]; whole: boolean }> {
  const chunks = await records.readMany<Entry[]>(sealed.map(({ key }) => key))
  const readable = chunks.filter(chunk => Array.isArray(chunk))
  return {
    entries: [...readable, recent].flat() as Entry[],
    whole: readable.length === chunks.length,
  }
}
