// Each step does nothing when its result is already up to date.
import { createHash } from "node:crypto"
import * as fs from "node:fs"
import { join, relative } from "node:path"
import { promisify } from "node:util"
import * as zlib from "node:zlib"
import { root, run, toStandardError } from "./run.js"

const APP = join(root, "frontend/apps/app")
const WEB = join(root, "backend/api/dist/web")
const WEB_SOURCES = ["frontend", "packages", "pnpm-lock.yaml"]
const NOT_SOURCE =
  /^(\..*|node_modules|dist|android|ios|testing)$|\.(test\.tsx?|generated\.ts|d\.ts|tsbuildinfo|md)$/

const read = path => (fs.existsSync(path) ? fs.readFileSync(path, "utf8") : undefined)

function filesIn(path, skip) {
  if (!fs.statSync(path).isDirectory()) return [path]
  const names = fs.readdirSync(path).filter(name => !skip?.test(name))
  return names.sort().flatMap(name => filesIn(join(path, name), skip))
}

function fingerprint(paths) {
  const hash = createHash("sha256")
  for (const file of paths.flatMap(path => filesIn(join(root, path), NOT_SOURCE))) {
    hash.update(`${relative(root, file)}\0`).update(fs.readFileSync(file))
  }
  return hash.digest("hex")
}

/** Runs the pnpm that package.json names, so that only Node and npm need be installed. */
export function install() {
  const installed = read(join(root, "node_modules/.pnpm/lock.yaml"))
  if (installed === read(join(root, "pnpm-lock.yaml"))) return
  const { packageManager } = JSON.parse(read(join(root, "package.json")))
  const flags = ["--frozen-lockfile", "--prod=false", "--config.confirmModulesPurge=false"]
  run("npx", ["--yes", packageManager, "install", ...flags], toStandardError)
}

export function buildServer() {
  run(process.execPath, ["backend/api/scripts/bundle.js"], toStandardError)
}

export async function buildWebApp() {
  const stamp = join(WEB, "../web.fingerprint")
  const wanted = fingerprint(WEB_SOURCES)
  if (read(stamp) === wanted && fs.existsSync(WEB)) return

  console.error("Building the browser app. The first time takes a few minutes.")
  run("npm", ["run", "--silent", "export:web"], { ...toStandardError, cwd: APP })
  fs.rmSync(WEB, { recursive: true, force: true })
  fs.cpSync(join(APP, "dist"), WEB, { recursive: true })
  const compressible = filesIn(WEB).filter(file => /\.(js|css|html|json|svg|ttf)$/.test(file))
  await Promise.all(compressible.map(compress))
  fs.writeFileSync(stamp, wanted)
}

async function compress(file) {
  const bytes = fs.readFileSync(file)
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 }
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }))
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes))
}

export async function buildAll() {
  install()
  buildServer()
  await buildWebApp()
}
