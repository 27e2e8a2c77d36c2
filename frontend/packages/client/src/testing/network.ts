import type { Connection } from "@sitenote/api/realtime/connection"
import { MAX_FRAME_BYTES, TOKEN_PROTOCOL_PREFIX } from "@sitenote/notebook/protocol/frames"
import axios, { type AxiosAdapter, AxiosError } from "axios"
import type { OpenSocket } from "../platform"
import type { Random } from "./random"
import type { Life, Scheduler } from "./scheduler"
import type { SteppedServer } from "./stepped-server"

/**
 * `offline` fails at once. `silent` swallows everything. `deaf` carries requests but loses the
 * answers. `noSockets` is a proxy that lets only plain HTTP through.
 */
export type Signal = "good" | "offline" | "silent" | "deaf" | "noSockets"

/** What reached the server and what it answered, whether or not the device heard it. */
export interface Observer {
  request?(method: string, path: string, body: string | undefined, status: number): void
  message?(text: string): void
  answer?(text: string): void
}

/** One device's way to the server. */
export class Network {
  delayMs = 20
  /** The chance that a write is delivered twice. */
  echo = 0
  repeats = 0
  lostAnswers = 0
  readonly requests: string[] = []
  readonly frames: string[] = []
  readonly socketAttempts: number[] = []
  private current: Signal = "good"
  private readonly cutters = new Set<() => void>()

  constructor(
    private readonly server: SteppedServer,
    private readonly scheduler: Scheduler,
    private readonly random: Random,
    private readonly observer: Observer
  ) {}

  get signal(): Signal {
    return this.current
  }

  set signal(signal: Signal) {
    this.current = signal
    if (signal === "offline" || signal === "noSockets") for (const cut of this.cutters) cut()
  }

  adapterFor(life: Life): AxiosAdapter {
    return config =>
      new Promise((resolve, reject) => {
        const fail = (code: string): void => reject(new AxiosError(code, code, config))
        if (config.timeout) life.after(config.timeout, () => fail("ECONNABORTED"))
        config.signal?.addEventListener?.("abort", () => fail("ERR_CANCELED"))
        const url = axios.getUri(config)
        const method = config.method!.toUpperCase()
        const headers = config.headers.toJSON() as Record<string, string>
        const deliver = async () => {
          if (config.data) this.observer.message?.(config.data)
          const reply = await this.server.request(
            new Request(url, { method, headers, body: config.data })
          )
          const { pathname } = new URL(url)
          this.requests.push(`${method} ${pathname}`)
          this.observer.request?.(method, pathname, config.data, reply.status)
          this.observer.answer?.(reply.text)
          return reply
        }

        this.scheduler.after(this.delay(), async () => {
          if (this.current === "silent") return
          if (this.current === "offline" || !this.server.isUp) {
            return life.after(0, () => fail("ERR_NETWORK"))
          }
          const { status, text } = await deliver()
          if (method !== "GET" && this.echoes()) {
            this.scheduler.after(this.random.below(2000), () => this.server.isUp && deliver())
          }
          const response = { status, statusText: "", headers: {}, config, data: text }
          life.after(this.delay(), () => {
            if (!this.hears()) return this.current === "offline" && fail("ERR_NETWORK")
            if (status < 300) resolve(response)
            else reject(new AxiosError("Refused", "ERR_BAD_REQUEST", config, null, response))
          })
        })
      })
  }

  socketsFor(life: Life): OpenSocket {
    return (_url, protocols) => {
      this.socketAttempts.push(this.scheduler.now)
      const target = new EventTarget()
      let connection: Connection | undefined
      const up = this.stream(() => this.current === "good" || this.current === "deaf")
      const down = this.stream(() => this.hears())
      const tell = (type: string, detail: object): unknown =>
        life.isOver || target.dispatchEvent(Object.assign(new Event(type), detail))
      const cut = (): void => {
        this.cutters.delete(cut)
        up.broken = down.broken = true
        life.after(0, () => tell("close", { code: 1006 }))
        this.scheduler.after(0, () => connection?.closed())
      }
      const close = (): void => {
        this.cutters.delete(cut)
        up.send(() => connection?.closed())
      }
      this.cutters.add(cut)
      life.onEnd(close)

      if (this.current === "offline" || this.current === "noSockets" || !this.server.isUp) cut()
      up.send(async () => {
        if (!this.server.isUp) return cut()
        connection = await this.server.connect(protocols[1]!.slice(TOKEN_PROTOCOL_PREFIX.length), {
          bufferedAmount: 0,
          pause() {},
          resume() {},
          close: code => down.send(() => tell("close", { code })),
          send: bytes => {
            const data = bytes.toString()
            this.observer.answer?.(data)
            down.send(() => tell("message", { data }))
          },
        })
      })

      const receive = async (text: string): Promise<void> => {
        if (Buffer.byteLength(text) > MAX_FRAME_BYTES) throw new Error("A frame is over the limit")
        this.frames.push(text)
        this.observer.message?.(text)
        connection?.receive(text)
        await this.server.idle()
      }
      return {
        close,
        send: text => {
          up.send(() => receive(text))
          if (text.includes('"batches"') && this.echoes()) up.send(() => receive(text))
        },
        addEventListener: (type: string, listener: (event: never) => void) =>
          target.addEventListener(type, event => listener(event as never)),
      }
    }
  }

  /** One direction of a socket: in order, and after a loss nothing more gets through. */
  private stream(carries: () => boolean): { broken: boolean; send(arrive: () => unknown): void } {
    let lastAt = 0
    const stream = {
      broken: false,
      send: (arrive: () => unknown): void => {
        lastAt = Math.max(lastAt, this.scheduler.now + this.delay())
        this.scheduler.after(lastAt - this.scheduler.now, () => {
          stream.broken ||= !carries()
          return stream.broken ? undefined : arrive()
        })
      },
    }
    return stream
  }

  private hears(): boolean {
    const hears = this.current === "good" || this.current === "noSockets"
    if (!hears) this.lostAnswers++
    return hears
  }

  private echoes(): boolean {
    const echoes = this.random.chance(this.echo)
    if (echoes) this.repeats++
    return echoes
  }

  private delay(): number {
    return this.delayMs + this.random.below(this.delayMs)
  }
}
