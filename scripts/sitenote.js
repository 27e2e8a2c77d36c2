// Runs the operator's command from a checkout, in this process, so that signals reach it.
import { buildServer, buildWebApp, install } from "./prepare.js"

install()
buildServer()
if (process.argv[2] === "start") await buildWebApp()
await import("../backend/api/dist/cli.js")
