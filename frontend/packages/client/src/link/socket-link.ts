import {
  type ClientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
  socketProtocols,
} from "@sitenote/notebook/protocol/frames"
import type { Clock, OpenSocket, Socket } from "../platform"
import { Alarm, backoffMs } from "../timing"

const CONNECT_MS = 8000
const PROBE_MS = 5000
const MAX_RETRY_MS = 60_000

interface Handlers {
  opened(epoch: string): void
  frame(frame: ServerFrame): void
  /** An attempt failed, or an open socket was lost. */
  failed(wasOpen: boolean): void
}

/** One socket at a time, watched by heartbeats and reopened with backoff. */
export class SocketLink {
  isOpen = false
  private socket: Socket | undefined
  private failures = 0
  private stopped = false
  private readonly reconnect: Alarm
  private readonly heartbeat: Alarm
  private readonly deadline: Alarm

  constructor(
    private readonly target: { serverUrl: string; token: string; openSocket: OpenSocket },
    private readonly clock: Clock,
    private readonly handlers: Handlers
  ) {
    this.reconnect = new Alarm(clock, () => this.connect())
    this.deadline = new Alarm(clock, () => this.drop())
    this.heartbeat = new Alarm(clock, () => this.ping(HEARTBEAT_MS))
  }

  /** Connects now, or checks that an open socket is alive. */
  wake(): void {
    if (this.isOpen) this.ping(PROBE_MS)
    else this.connect()
  }

  send(frame: ClientFrame | { type: string }): boolean {
    if (this.isOpen) this.socket!.send(JSON.stringify(frame))
    return this.isOpen
  }

  drop(): void {
    const { socket, isOpen } = this
    if (!socket) return
    this.socket = undefined
    this.isOpen = false
    this.heartbeat.clear()
    this.deadline.clear()
    socket.close()
    if (this.stopped) return
    this.reconnect.set(backoffMs(this.clock, this.failures++, MAX_RETRY_MS))
    this.handlers.failed(isOpen)
  }

  stop(): void {
    this.stopped = true
    this.reconnect.stop()
    this.drop()
  }

  private connect(): void {
    if (this.socket || this.stopped) return
    this.reconnect.clear()
    const { serverUrl, token, openSocket } = this.target
    const socket = openSocket(
      serverUrl.replace(/^http/, "ws") + SOCKET_PATH,
      socketProtocols(token)
    )
    this.socket = socket
    this.deadline.set(CONNECT_MS)
    const onEnd = (): unknown => socket === this.socket && this.drop()
    socket.addEventListener("close", onEnd)
    socket.addEventListener("error", onEnd)
    socket.addEventListener("message", ({ data }) => socket === this.socket && this.receive(data))
  }

  private ping(answerWithinMs: number): void {
    this.send({ type: "ping" })
    this.heartbeat.set(HEARTBEAT_MS)
    this.deadline.setIfIdle(answerWithinMs)
  }

  private receive(data: unknown): void {
    let frame: ServerFrame
    try {
      frame = JSON.parse(String(data))
    } catch {
      return this.drop()
    }
    this.deadline.clear()
    // Only a socket that has lasted counts as a success, so one that opens and closes backs off.
    if (frame.type === "pong") this.failures = 0
    else if (frame.type !== "welcome") this.handlers.frame(frame)
    else {
      this.isOpen = true
      this.heartbeat.set(HEARTBEAT_MS)
      this.handlers.opened(frame.epoch)
    }
  }
}
