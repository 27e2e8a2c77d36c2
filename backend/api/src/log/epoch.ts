import { EVENT_FORMAT_VERSION } from "@sitenote/notebook/model/events"
import { sql } from "drizzle-orm"
import type { Database } from "../db/database"
import { OperatorError } from "../operator-error"
import { logEpoch } from "./tables"

export async function readEpoch(db: Database): Promise<string> {
  const [row] = await db.select().from(logEpoch)
  if (!row) {
    await db.insert(logEpoch).values({ eventFormat: EVENT_FORMAT_VERSION }).onConflictDoNothing()
    return readEpoch(db)
  }
  if (row.eventFormat !== EVENT_FORMAT_VERSION) {
    throw new OperatorError(
      `The database holds events in format ${row.eventFormat}; this release reads format ${EVENT_FORMAT_VERSION}`
    )
  }
  return row.epoch
}

/** Call it after a restore: every device then reloads, and sends again what the backup lacked. */
export async function renewEpoch(db: Database): Promise<string> {
  await db.update(logEpoch).set({ epoch: sql`gen_random_uuid()` })
  return readEpoch(db)
}
