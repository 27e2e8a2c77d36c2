import { randomUUID } from "node:crypto"
import { z } from "zod"
import { discover } from "../auth/directories"
import type { Database } from "../db/database"
import { isLoopback } from "../http/address"
import { OperatorError } from "../operator-error"
import { organizations } from "./tables"
import { enrolUser } from "./users"

const text = z.string().trim().min(1)

export const NewOrganization = z.object({
  name: text.max(100),
  issuer: z
    .url({ abort: true })
    .refine(
      url => url.startsWith("https://") || isLoopback(new URL(url)),
      "must be an https:// address"
    ),
  clientId: text,
  clientSecret: text.optional(),
  adminSubject: text,
  adminEmail: z.email(),
})
export type NewOrganization = z.infer<typeof NewOrganization>

/** Adds an organization with its first admin, once its directory has answered. Returns its id. */
export async function createOrganization(
  db: Database,
  { adminSubject, adminEmail, clientSecret, ...organization }: NewOrganization
): Promise<string> {
  const directory = await discover({ ...organization, clientSecret: clientSecret ?? null }).catch(
    ({ message }: Error) => {
      throw new OperatorError(`No OpenID directory answers at ${organization.issuer}: ${message}`)
    }
  )
  const { issuer } = directory.serverMetadata()
  const orgId = randomUUID()

  await db.transaction(async tx => {
    await tx.insert(organizations).values({ ...organization, id: orgId, issuer, clientSecret })
    const admin = await enrolUser(tx, {
      orgId,
      issuer,
      subject: adminSubject,
      email: adminEmail,
      displayName: adminEmail,
      role: "admin",
      edition: "pro",
      licensed: true,
    })
    if (admin.orgId !== orgId)
      throw new OperatorError(`${adminSubject} already has an organization`)
  })
  return orgId
}
