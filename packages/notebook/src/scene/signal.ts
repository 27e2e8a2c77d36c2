export interface Signal<Args extends unknown[]> {
  /** Gives the unsubscribe. */
  subscribe(listener: (...args: Args) => void): () => void
  emit(...args: Args): void
}

export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (...args) => listeners.forEach(listener => listener(...args)),
  }
}
