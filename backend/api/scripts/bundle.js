// Bundles the command and every worker thread into dist/. Dependencies stay outside.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { basename, join } from "node:path"
import { fileURLToPath } from "node:url"
import { build } from "esbuild"

const root = fileURLToPath(new URL("..", import.meta.url))
const dist = join(root, "dist")
const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"))
const workers = readdirSync(join(root, "src"), { recursive: true }).filter(
  path => path.endsWith(".worker.ts") && !path.includes("testing/")
)

const { outputFiles } = await build({
  absWorkingDir: root,
  entryPoints: ["cli.ts", ...workers].map(path => join(root, "src", path)),
  entryNames: "[name]",
  outdir: dist,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20.19",
  external: Object.keys(dependencies).filter(name => !name.startsWith("@sitenote/")),
  write: false,
})

// Unchanged files are left alone, because a running server loads some of them late.
mkdirSync(dist, { recursive: true })
for (const { path, text } of outputFiles) {
  if (!existsSync(path) || readFileSync(path, "utf8") !== text) writeFileSync(path, text)
}
const current = new Set(outputFiles.map(file => basename(file.path)))
for (const name of readdirSync(dist)) {
  if (name.endsWith(".js") && !current.has(name)) rmSync(join(dist, name))
}
