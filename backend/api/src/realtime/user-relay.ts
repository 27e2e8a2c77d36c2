import { randomUUID } from "node:crypto"
import { LRUCache } from "lru-cache"
import type { Bus } from "../bus"

declare module "../bus" {
  interface BusTopics {
    "user.frame": { id: string; userId: string; index: number; count: number; base64: string }
  }
}

/** As base64, this many bytes fit in one message. A call's session description can be longer. */
const PART_BYTES = 5400

/** Carries a frame of any length to one person's devices on every node. */
export class UserRelay {
  private readonly arriving = new LRUCache<string, Buffer[]>({ max: 100 })

  constructor(
    private readonly bus: Bus,
    private readonly deliver: (userId: string, text: string) => void
  ) {
    bus.subscribe("user.frame", ({ id, userId, index, count, base64 }) => {
      const parts = this.arriving.get(id) ?? []
      this.arriving.delete(id)
      if (parts.length !== index) return
      parts.push(Buffer.from(base64, "base64"))
      if (parts.length === count) deliver(userId, Buffer.concat(parts).toString())
      else this.arriving.set(id, parts)
    })
  }

  send(userId: string, text: string): void {
    this.deliver(userId, text)
    const bytes = Buffer.from(text)
    const id = randomUUID()
    const count = Math.ceil(bytes.length / PART_BYTES)
    for (let index = 0; index < count; index++) {
      const base64 = bytes.toString("base64", index * PART_BYTES, (index + 1) * PART_BYTES)
      this.bus.publishToOthers("user.frame", { id, userId, index, count, base64 })
    }
  }
}
