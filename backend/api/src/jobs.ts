import { sql } from "drizzle-orm"
import PgBoss from "pg-boss"
import type { Logger } from "pino"
import { type Database, locks } from "./db/database"

interface Job {
  name: string
  cron: string
  work(): Promise<unknown>
}

/** Periodic work, done by one node each time it falls due. */
export class Jobs {
  private readonly jobs: Job[] = []
  private readonly boss: PgBoss

  constructor(
    databaseUrl: string,
    private readonly db: Database,
    private readonly logger: Logger
  ) {
    this.boss = new PgBoss({ connectionString: databaseUrl, max: 2 })
    this.boss.on("error", ({ message }) => logger.warn({ reason: message }, "The job queue failed"))
  }

  /** Call it while building routes. `cron` is in UTC; a time at which no node runs is skipped. */
  every(name: string, cron: string, work: Job["work"]): void {
    this.jobs.push({ name, cron, work })
  }

  async start(): Promise<void> {
    // Nodes that create the same queue at the same moment can deadlock.
    await this.db.transaction(async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(${locks.migration})`)
      await this.boss.start()
      for (const { name } of this.jobs)
        await this.boss.createQueue(name, { name, policy: "stately" })
    })
    for (const job of this.jobs) {
      await this.boss.schedule(job.name, job.cron)
      await this.boss.work(job.name, { pollingIntervalSeconds: 30 }, () => this.run(job))
    }
  }

  stop(): Promise<void> {
    return this.boss.stop({ timeout: 5000 })
  }

  private async run({ name, work }: Job): Promise<void> {
    await work().catch((err: unknown) => {
      this.logger.error({ err, job: name }, "A job failed")
      throw new Error(`${name} failed; see the server's log`)
    })
  }
}
