import { type ChildProcess, execFile, spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"
import { promisify } from "node:util"
import { withDatabase } from "../cli/with-database"
import type { DemoAccountName } from "../demo/accounts"
import { packagePath } from "../paths"
import { type Environment, readSettings } from "../settings"
import { type Caller, createCaller } from "./caller"

const CLI = packagePath("dist/cli.js")

/** Runs the built command. Rejects with `{code, stdout, stderr}` if it fails. */
export async function sitenote(env: Environment, ...args: string[]): Promise<string> {
  const options = { env: { PATH: process.env.PATH, ...env }, timeout: 120_000 }
  return (await promisify(execFile)(process.execPath, [CLI, ...args], options)).stdout.trim()
}

export interface ServerProcess {
  url: string
  /** The link that the server printed, with the demo key. */
  link: string
  env: Environment
  readonly pid: number
  as(account: DemoAccountName): Promise<Caller>
  /** Ends the process and keeps its data. Resolves with the exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>
  /** Starts again after `kill`, on the same port and data. */
  start(): Promise<void>
  /** Stops cleanly and deletes the data, unless `DATA_DIR` was given. */
  stop(): Promise<void>
}

/**
 * The built server as a process of its own. Without `DATABASE_URL` it runs its own embedded
 * PostgreSQL, with durable commits.
 */
export async function startServerProcess(overrides: Environment = {}): Promise<ServerProcess> {
  const dir = await mkdtemp(join(tmpdir(), "sitenote-process-"))
  const env = { PORT: "0", LOG_LEVEL: "error", DATA_DIR: dir, ...overrides }
  let child = launch(env)
  const link = await printedLink(child)
  const { origin: url, port } = new URL(link)
  const isRunning = () => child.exitCode === null && child.signalCode === null

  const kill: ServerProcess["kill"] = async (signal = "SIGKILL") => {
    if (isRunning() && child.kill(signal)) await once(child, "exit")
    return child.exitCode
  }
  const as: ServerProcess["as"] = account =>
    withDatabase(readSettings(env), db => createCaller(url, db, account))

  return {
    url,
    link,
    env,
    get pid() {
      return child.pid as number
    },
    as,
    kill,
    async start() {
      child = launch({ ...env, PORT: port })
      await printedLink(child)
    },
    async stop() {
      // A killed server leaves its embedded PostgreSQL running; the last to close stops it.
      const clean = (await kill("SIGTERM")) === 0
      if (!clean && !overrides.DATABASE_URL) await withDatabase(readSettings(env), async () => {})
      await rm(dir, { recursive: true, force: true })
    },
  }
}

function launch(env: Environment): ChildProcess {
  return spawn(process.execPath, [CLI, "start"], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  })
}

function printedLink(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.once("exit", code => reject(new Error(`The server exited with ${code} while starting`)))
    createInterface(child.stdout as NodeJS.ReadableStream).on("line", line => {
      const link = /http:\S+/.exec(line)?.[0]
      if (link) resolve(link)
    })
  })
}
