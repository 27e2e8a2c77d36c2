import { provideBrowser } from "./browser.js"
import { buildAll } from "./prepare.js"
import { run } from "./run.js"

await buildAll()
await provideBrowser()
run("playwright", ["test", "--config", "e2e", ...process.argv.slice(2)])
