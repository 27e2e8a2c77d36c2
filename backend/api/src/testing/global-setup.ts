import { execFileSync } from "node:child_process"
import { packagePath } from "../paths"
import startTestPostgres from "./postgres"

/** Before a run of vitest or Playwright: builds the server and starts the run's PostgreSQL. */
export default function setUp(): Promise<() => Promise<void>> {
  execFileSync(process.execPath, [packagePath("scripts/bundle.js")], { stdio: "inherit" })
  return startTestPostgres()
}
