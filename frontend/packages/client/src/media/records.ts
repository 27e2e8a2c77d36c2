import { createStore, type StoreApi } from "zustand/vanilla"

import type { KeyValueStore } from "../platform"

const FORMAT = "media/1"

/** Small records by id, watched in memory and stored a key each, so that two tabs never clash. */
export class Records<Value> {
  readonly state: StoreApi<Readonly<Record<string, Value>>> = createStore(() => ({}))
  private readonly prefix: string

  constructor(
    private readonly storage: KeyValueStore,
    name: string
  ) {
    this.prefix = `${FORMAT}/${name}/`
  }

  /** What is on disk now, which another tab may have changed. */
  async stored(): Promise<Record<string, Value>> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix))
    const entries = Object.entries(await this.storage.getMany(keys))
    return Object.fromEntries(
      entries.flatMap(([key, json]) =>
        json ? [[key.slice(this.prefix.length), JSON.parse(json) as Value]] : []
      )
    )
  }

  async load(): Promise<void> {
    const stored = await this.stored()
    this.state.setState(current => ({ ...stored, ...current }), true)
  }

  get(id: string): Value | undefined {
    return this.state.getState()[id]
  }

  ids(): string[] {
    return Object.keys(this.state.getState())
  }

  all(): Value[] {
    return Object.values(this.state.getState())
  }

  /** Changes a record in memory only, as for progress. One that has gone stays gone. */
  show(id: string, change: Partial<Value>): void {
    const value = this.get(id)
    if (value) this.state.setState({ [id]: { ...value, ...change } })
  }

  async save(id: string, value: Value): Promise<void> {
    this.state.setState({ [id]: value })
    await this.storage.setMany({ [this.prefix + id]: JSON.stringify(value) })
  }

  async update(id: string, change: Partial<Value>): Promise<void> {
    const value = this.get(id)
    if (value) await this.save(id, { ...value, ...change })
  }

  async clear(): Promise<void> {
    for (const id of Object.keys(await this.stored())) await this.remove(id)
  }

  async remove(id: string): Promise<void> {
    this.state.setState(({ [id]: _removed, ...rest }) => rest, true)
    await this.storage.removeMany([this.prefix + id])
  }
}
