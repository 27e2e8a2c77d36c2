import { randomUUID } from "node:crypto"
import { mkdtemp, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { connect, migrateDatabase } from "../db/database"
import { openEmbeddedDatabase } from "../db/embedded"

const TEMPLATE = "migrated"

const withName = (url: string, name: string) => new URL(`/${name}`, url).href

async function execute(url: string, statement: string): Promise<void> {
  const sql = connect(url, 1)
  await sql.unsafe(statement).finally(() => sql.end())
}

/** One real PostgreSQL for a whole run. Returns the teardown. */
export default async function startTestPostgres(): Promise<() => Promise<void>> {
  const dir = await mkdtemp(join(tmpdir(), "sitenote-postgres-"))
  const cluster = await openEmbeddedDatabase(dir, ["fsync=off", "max_connections=300"])
  // An interrupted run skips its teardown, and would leave the cluster running.
  const pid = parseInt(await readFile(join(dir, "postgres/postmaster.pid"), "utf8"))
  const abandon = () => process.kill(pid, "SIGQUIT")
  process.once("exit", abandon)
  const stop = async () => {
    process.off("exit", abandon)
    await cluster.close()
    await rm(dir, { recursive: true })
  }
  try {
    await execute(cluster.url, `create database ${TEMPLATE}`)
    await migrateDatabase(withName(cluster.url, TEMPLATE))
  } catch (error) {
    await stop()
    throw error
  }
  process.env.TEST_POSTGRES_URL = cluster.url
  return stop
}

/** An empty, migrated database in the run's PostgreSQL. */
export async function createTestDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const cluster = process.env.TEST_POSTGRES_URL
  if (!cluster) throw new Error("Call startTestPostgres() first, or list it as global setup")
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await execute(cluster, `create database ${name} template ${TEMPLATE}`)
  return {
    url: withName(cluster, name),
    drop: () => execute(cluster, `drop database ${name} with (force)`),
  }
}
