import type { KeyValueStore, Lock } from "../platform"
import { localLock } from "../timing"
import type { Random } from "./random"
import type { Life, Scheduler } from "./scheduler"

const MAX_VALUE_BYTES = 1_000_000

/** A device's store: atomic, in order, a little slow, and able to fill up. */
export class Disk {
  readonly values = new Map<string, string>()
  isFull = false
  /** The chance that any one write or removal fails. */
  flakiness = 0
  failedWrites = 0
  writtenBytes = 0
  readBytes = 0
  private freeAt = 0
  private readonly locks = localLock()

  constructor(
    private readonly scheduler: Scheduler,
    private readonly random: Random
  ) {}

  keys(prefix: string): string[] {
    return [...this.values.keys()].filter(key => key.startsWith(prefix))
  }

  storeFor(life: Life): KeyValueStore {
    const later = <Result>(work: () => Result): Promise<Result> =>
      new Promise((resolve, reject) => {
        const { now } = this.scheduler
        this.freeAt = Math.max(this.freeAt, now) + 1 + this.random.below(6)
        life.after(this.freeAt - now, () => (async () => work())().then(resolve, reject))
      })
    return {
      getAllKeys: () => later(() => this.keys("")),
      getMany: keys => later(() => Object.fromEntries(keys.map(key => [key, this.read(key)]))),
      setMany: entries => later(() => this.write(entries)),
      removeMany: keys =>
        later(() => {
          this.failIf(this.random.chance(this.flakiness))
          for (const key of keys) this.values.delete(key)
        }),
    }
  }

  /** As in a browser, a tab's locks go when it does. */
  lockFor(life: Life): Lock {
    return (name, work) =>
      new Promise((resolve, reject) => {
        void this.locks(name, async () => {
          if (life.isOver) return
          await new Promise<void>(release => {
            const forget = life.onEnd(release)
            void work().then(resolve, reject).then(forget).then(release)
          })
        })
      })
  }

  private read(key: string): string | null {
    const value = this.values.get(key) ?? null
    this.readBytes += value?.length ?? 0
    return value
  }

  private write(entries: Record<string, string>): void {
    this.failIf(this.isFull || this.random.chance(this.flakiness))
    const encoded = Object.entries(entries).map(([key, text]) => [key, Buffer.from(text)] as const)
    this.failIf(encoded.some(([, bytes]) => bytes.length > MAX_VALUE_BYTES))
    for (const [key, bytes] of encoded) {
      this.values.set(key, bytes.toString())
      this.writtenBytes += bytes.length
    }
  }

  private failIf(fails: boolean): void {
    if (!fails) return
    this.failedWrites++
    throw new Error("QuotaExceededError")
  }
}
