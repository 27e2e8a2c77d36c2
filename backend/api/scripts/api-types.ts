// Writes the client's types from the routes' OpenAPI document. No database is needed.
import { mkdir, writeFile } from "node:fs/promises"
import { dirname } from "node:path"
import openapiTS, { astToString } from "openapi-typescript"
import { createApp } from "../src/http/app"
import { packagePath } from "../src/paths"
import { createServices } from "../src/services"
import { readSettings } from "../src/settings"

const target = packagePath("../../frontend/packages/client/src/api/schema.generated.ts")

const app = createApp(createServices(readSettings({}), "postgres://never-connected"))
const response = await app.handle(new Request("http://localhost/openapi/json"))
const types = await openapiTS(await response.text(), { defaultNonNullable: false })

await mkdir(dirname(target), { recursive: true })
await writeFile(target, astToString(types))
