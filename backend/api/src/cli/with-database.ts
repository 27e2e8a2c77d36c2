import type { Sql } from "postgres"
import { connect, type Database, queryBuilder } from "../db/database"
import { openDatabase } from "../db/open"
import type { Settings } from "../settings"

/** Runs a command on the server's database, whether or not the server is running. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Database, sql: Sql) => Promise<Result>
): Promise<Result> {
  const database = await openDatabase(settings)
  const sql = connect(database.url, 1)
  try {
    return await work(queryBuilder(sql), sql)
  } finally {
    await sql.end({ timeout: 1 })
    await database.close()
  }
}
