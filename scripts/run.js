import { spawnSync } from "node:child_process"
import { accessSync, constants } from "node:fs"
import { delimiter, join } from "node:path"
import { fileURLToPath } from "node:url"

export const root = fileURLToPath(new URL("..", import.meta.url))

process.env.PATH = [join(root, "node_modules/.bin"), process.env.PATH].join(delimiter)
process.env.EXPO_OFFLINE ??= "1"
process.env.EXPO_NO_TELEMETRY ??= "1"

/** For steps that only prepare: standard output is kept for what the command itself prints. */
export const toStandardError = { stdio: ["ignore", 2, 2] }

export function succeeds(command, args, options = {}) {
  return spawnSync(command, args, { cwd: root, stdio: "inherit", ...options }).status === 0
}

export function run(command, args, options) {
  if (!succeeds(command, args, options)) fail(`Failed: ${[command, ...args].join(" ")}`)
}

export function fail(message) {
  console.error(message)
  process.exit(1)
}

/** The path of the first of these programs that is on PATH. */
export function findProgram(...names) {
  const folders = process.env.PATH.split(delimiter)
  return names.flatMap(name => folders.map(folder => join(folder, name))).find(isExecutable)
}

export function isExecutable(path) {
  try {
    accessSync(path, constants.X_OK)
    return true
  } catch {
    return false
  }
}
