import { issueScriptToken } from "../auth/script-token"
import { seedDemo } from "../demo/seed"
import { readSettings } from "../settings"
import { print } from "./terminal"
import { withDatabase } from "./with-database"

export async function printToken(email: string): Promise<void> {
  const token = await withDatabase(readSettings(process.env), async db => {
    await seedDemo(db)
    return issueScriptToken(db, email)
  })
  print(token)
}
