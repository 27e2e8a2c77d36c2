import { threadId } from "node:worker_threads"

export function whichThread(): number {
  return threadId
}

/** Blocks until the test stores 1 in the gate. */
export function waitAt(gate: Int32Array): number {
  Atomics.wait(gate, 0, 0)
  return threadId
}

export function spin(): never {
  for (;;) Math.random()
}

export function crash(): never {
  process.exit(1)
}

export function refuse(message: string): never {
  throw new Error(message)
}
