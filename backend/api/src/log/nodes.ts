import { EventEmitter } from "node:events"
import type { Bus } from "../bus"

declare module "../bus" {
  interface BusTopics {
    /** With `fresh`, the node has just begun listening, and may have missed anything. */
    "node.alive": { nodeId: string; fresh: boolean }
    "node.stopping": { nodeId: string }
  }
}

const BEAT_MS = 3000
const SILENCE_MS = 4 * BEAT_MS

/** The other nodes on this database. A node that is alone spares itself every message to them. */
export class Nodes extends EventEmitter<{ met: [nodeId: string]; lost: [nodeId: string] }> {
  private readonly heardAt = new Map<string, number>()
  private timer?: NodeJS.Timeout

  constructor(private readonly bus: Bus) {
    super()
    bus.subscribe("node.alive", ({ nodeId, fresh }) => this.hear(nodeId, fresh))
    bus.subscribe("node.stopping", ({ nodeId }) => this.forget(nodeId))
    bus.onReconnect(() => {
      for (const nodeId of this.heardAt.keys()) this.forget(nodeId)
      this.announce(true)
    })
  }

  get hasOthers(): boolean {
    return this.heardAt.size > 0
  }

  start(): void {
    this.announce(true)
    this.timer = setInterval(() => {
      this.announce(false)
      for (const [nodeId, at] of this.heardAt) if (Date.now() - at > SILENCE_MS) this.forget(nodeId)
    }, BEAT_MS)
  }

  stop(): void {
    clearInterval(this.timer)
    if (this.hasOthers) this.bus.publishToOthers("node.stopping", { nodeId: this.bus.nodeId })
  }

  private announce(fresh: boolean): void {
    this.bus.publishToOthers("node.alive", { nodeId: this.bus.nodeId, fresh })
  }

  private hear(nodeId: string, fresh: boolean): void {
    if (fresh) this.forget(nodeId)
    const isNew = !this.heardAt.has(nodeId)
    this.heardAt.set(nodeId, Date.now())
    if (!isNew) return
    this.announce(false)
    this.emit("met", nodeId)
  }

  private forget(nodeId: string): void {
    if (this.heardAt.delete(nodeId)) this.emit("lost", nodeId)
  }
}
