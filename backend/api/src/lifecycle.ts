import type { Logger } from "pino"

type Hook = () => unknown

/** Building services and routes does no I/O. Whatever must be opened or closed registers here. */
export class Lifecycle {
  state: "starting" | "ready" | "stopping" = "starting"
  private readonly startHooks: Hook[] = []
  private readonly shutdownHooks: Hook[] = []
  private stopped?: Promise<void>

  constructor(private readonly logger: Logger) {}

  /** Runs in order of registration, after the migrations and before the first request. */
  onStart(hook: Hook): void {
    this.startHooks.push(hook)
  }

  /** Runs in reverse order of registration, so the database is the last to close. */
  onShutdown(hook: Hook): void {
    this.shutdownHooks.unshift(hook)
  }

  async start(): Promise<void> {
    for (const hook of this.startHooks) await hook()
    this.state = "ready"
  }

  shutdown(): Promise<void> {
    this.state = "stopping"
    return (this.stopped ??= this.runShutdownHooks())
  }

  private async runShutdownHooks(): Promise<void> {
    for (const hook of this.shutdownHooks) {
      try {
        await hook()
      } catch (err) {
        this.logger.error({ err }, "A shutdown step failed")
      }
    }
  }
}
