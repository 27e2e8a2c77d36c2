import { setImmediate } from "node:timers/promises"

interface Task {
  at: number
  run: (() => unknown) | undefined
}

/** Virtual time. Tasks run one at a time, and each is awaited with all that it sets off. */
export class Scheduler {
  now = Date.UTC(2027, 0, 4)
  /** Latest first, so the next task is popped. */
  private readonly tasks: Task[] = []

  after(ms: number, run: () => unknown): () => void {
    const task: Task = { at: this.now + ms, run }
    this.tasks.splice(this.tasks.findLastIndex(({ at }) => at > task.at) + 1, 0, task)
    return () => void (task.run = undefined)
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms
    await setImmediate()
    while (await this.step(end));
    this.now = end
  }

  /** Throws if it does not come true within that much virtual time. */
  async until(what: string, holds: () => boolean, withinMs: number = 300_000): Promise<void> {
    const end = this.now + withinMs
    await setImmediate()
    while (!holds()) if (!(await this.step(end))) throw new Error(`Waited in vain until ${what}`)
  }

  /** Lets time pass until the promise settles. */
  async finish<Value>(promise: Promise<Value>): Promise<Value> {
    let settled = false
    void Promise.allSettled([promise]).then(() => (settled = true))
    await this.until("a promise settles", () => settled)
    return promise
  }

  private async step(end: number): Promise<boolean> {
    if ((this.tasks.at(-1)?.at ?? Infinity) > end) return false
    const { at, run } = this.tasks.pop()!
    if (!run) return true
    this.now = at
    await run()
    await setImmediate()
    return true
  }
}

/** One run of the app. Once it is killed, nothing that it was waiting for ever comes. */
export class Life {
  isOver = false
  private readonly lastWishes = new Set<() => void>()

  constructor(private readonly scheduler: Scheduler) {}

  after(ms: number, run: () => unknown): () => void {
    return this.scheduler.after(ms, () => void (this.isOver || run()))
  }

  onEnd(run: () => void): () => void {
    this.lastWishes.add(run)
    return () => void this.lastWishes.delete(run)
  }

  end(): void {
    this.isOver = true
    for (const run of this.lastWishes) run()
  }
}
