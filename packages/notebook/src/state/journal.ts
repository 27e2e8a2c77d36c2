/**
 * What some writes replaced, oldest first. A note's maps are changed in place, since copying 20,000
 * items for each stroke is too slow; the journal lets unconfirmed writes be taken back.
 */
export type Journal = { map: Map<string, unknown>; key: string; before: unknown }[]

export function put<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value | undefined,
  journal?: Journal
): void {
  journal?.push({ map, key, before: map.get(key) })
  if (value === undefined) map.delete(key)
  else map.set(key, value)
}

export function rollBack(journal: Journal): void {
  for (let i = journal.length - 1; i >= 0; i--) {
    const { map, key, before } = journal[i]!
    put(map, key, before)
  }
}
