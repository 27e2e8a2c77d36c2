/** The part of async-storage 3 that the client uses. `setMany` and `removeMany` are atomic. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setMany(entries: Record<string, string>): Promise<void>
  removeMany(keys: string[]): Promise<void>
  getAllKeys(): Promise<string[]>
}

/** Runs `work` while no other tab runs work under that name, as `navigator.locks.request` does. */
export type Lock = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>

/** The part of the standard WebSocket that the client uses. */
export interface Socket {
  send(data: string): void
  close(): void
  addEventListener(type: "open" | "error", listener: () => void): void
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void
  addEventListener(type: "close", listener: (event: { code: number }) => void): void
}

export type OpenSocket = (url: string, protocols: string[]) => Socket

export type Cancel = () => void

export interface Clock {
  now(): number
  after(ms: number, run: () => void): Cancel
  /** From 0 to 1, for jitter. */
  random(): number
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms)
    return () => clearTimeout(timer)
  },
  random: () => Math.random(),
}
