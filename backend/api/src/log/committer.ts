import { PgDialect } from "drizzle-orm/pg-core"
import type { Sql } from "postgres"
import { appendStatement, type Write } from "./write"

/** Two, so that a group waiting for a row that another node holds does not hold up every note. */
const MAX_GROUPS_IN_FLIGHT = 2

interface Waiting {
  write: Write
  settle(committed: boolean): void
}

/** Commits the writes of many notes in one statement, and so with one flush to disk. */
export class Committer {
  private readonly dialect = new PgDialect({ casing: "snake_case" })
  private waiting: Waiting[] = []
  private inFlight = 0

  constructor(private readonly sql: Sql) {}

  /**
   * False unless the write is known to be stored: another node got there first, an event was a
   * repeat, or the database failed. The caller finds out which under the note's lock.
   */
  commit(write: Write): Promise<boolean> {
    return new Promise(settle => {
      if (this.waiting.push({ write, settle }) === 1) setImmediate(() => void this.send())
    })
  }

  private async send(): Promise<void> {
    if (this.waiting.length === 0 || this.inFlight === MAX_GROUPS_IN_FLIGHT) return
    const group = this.waiting
    this.waiting = []
    this.inFlight++
    const taken = await this.append(group.map(({ write }) => write)).catch(() => new Set())
    this.inFlight--
    for (const { write, settle } of group) settle(taken.has(write.noteId))
    void this.send()
  }

  private async append(writes: Write[]): Promise<Set<string>> {
    const { sql: text, params } = this.dialect.sqlToQuery(appendStatement(writes))
    // Past drizzle, which would have the statement planned anew each time.
    const rows = await this.sql.unsafe<{ id: string }[]>(text, params as string[], {
      prepare: true,
    })
    return new Set(rows.map(row => row.id))
  }
}
