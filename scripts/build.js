import { buildAll } from "./prepare.js"

await buildAll()
