// Runs a TypeScript file against the built product. See e2e/support/product.ts.
import { provideBrowser } from "./browser.js"
import { buildAll } from "./prepare.js"
import { run } from "./run.js"

await buildAll()
await provideBrowser()
run(process.execPath, ["--import", "tsx", ...process.argv.slice(2)])
