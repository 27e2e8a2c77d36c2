import { move, transferableSymbol, valueSymbol } from "piscina"

/** Wraps a task's result so that `bytes`, a part of it, changes thread without being copied. */
export function handOver<Result>(result: Result, bytes: Uint8Array): Result {
  const movable = { [transferableSymbol]: [bytes.buffer], [valueSymbol]: result }
  return move(movable as unknown as Parameters<typeof move>[0]) as Result
}
