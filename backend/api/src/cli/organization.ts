import { createOrganization, NewOrganization } from "../accounts/organizations"
import { OperatorError } from "../operator-error"
import { readSettings } from "../settings"
import { print } from "./terminal"
import { withDatabase } from "./with-database"

export async function addOrganization(options: object): Promise<void> {
  // From the environment, because other users of the machine can read a command's arguments.
  const clientSecret = process.env.OIDC_CLIENT_SECRET || undefined
  const { data, error } = NewOrganization.safeParse({ ...options, clientSecret })
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
    throw new OperatorError(`Bad ${problems.join("; ")}`)
  }
  const id = await withDatabase(readSettings(process.env), db => createOrganization(db, data))
  print(`Created ${data.name} (${id}). The demo directory and its accounts are now off.`)
}
