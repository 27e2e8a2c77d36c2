import { access, constants, mkdir } from "node:fs/promises"
import { OperatorError } from "../operator-error"
import type { Settings } from "../settings"
import { connect, migrateDatabase } from "./database"
import { type OpenDatabase, openEmbeddedDatabase } from "./embedded"

/** The database that the settings name, reachable and migrated. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<OpenDatabase> {
  await prepareDataDir(dataDir)
  const database = databaseUrl ? await reach(databaseUrl) : await openEmbeddedDatabase(dataDir)
  try {
    await migrateDatabase(database.url)
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}

async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 })
    await access(dataDir, constants.W_OK)
  } catch (error) {
    throw new OperatorError(`Bad setting DATA_DIR: ${(error as Error).message}`)
  }
}

async function reach(url: string): Promise<OpenDatabase> {
  const sql = connect(url, 1)
  try {
    await sql`select 1`
    return { url, close: async () => {} }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}`)
  } finally {
    await sql.end({ timeout: 0 })
  }
}
