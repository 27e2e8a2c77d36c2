import { run } from "./run.js"

// The client comes before the app, because it generates the API's types.
const packages = [
  "packages/notebook",
  "backend/api",
  "frontend/packages/client",
  "frontend/apps/app",
]
for (const folder of packages) run("npm", ["run", "typecheck", "--prefix", folder])
