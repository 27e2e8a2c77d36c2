import { createHash, randomBytes } from "node:crypto"
import {
  type Account,
  judgeCompliance,
  NO_LICENCE_MESSAGE,
} from "@sitenote/notebook/account/session"
import { User } from "@sitenote/notebook/account/user"
import { and, eq, gt, lt, not, or, sql } from "drizzle-orm"
import { organizations, users } from "../accounts/tables"
import type { Database } from "../db/database"
import { demoIsOn } from "../demo/state"
import { ApiError } from "../http/errors"
import { sessions } from "./tables"

/** Who is making a request. */
export interface Actor extends User {
  sessionId: string
  sessionExpiresAt: Date
}

const hashOf = (token: string) => createHash("sha256").update(token).digest("hex")

/** Returns the bearer token, of which only a hash is kept. It is safe in a socket subprotocol. */
export async function openSession(
  db: Database,
  session: Pick<typeof sessions.$inferInsert, "userId" | "deviceCompliant" | "expiresAt">
): Promise<string> {
  const token = `sn1_${randomBytes(32).toString("base64url")}`
  await db.insert(sessions).values({ ...session, tokenHash: hashOf(token) })
  return token
}

export async function closeSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`))
}

/** Whose token this is, whether or not they may use the app. Throws 401. */
export async function identify(
  db: Database,
  token: string | undefined
): Promise<{ actor: Actor; account: Account }> {
  if (!token) throw new ApiError(401, "unauthenticated", "Sign in first")
  const [found] = await db
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(
      and(
        eq(sessions.tokenHash, hashOf(token)),
        gt(sessions.expiresAt, sql`now()`),
        or(not(organizations.demo), demoIsOn)
      )
    )
  if (!found) throw new ApiError(401, "unauthenticated", "Your sign-in has expired; sign in again")

  const user = User.parse(found.users)
  const { id, name, offlineDays, requireCompliance } = found.organizations
  return {
    actor: { ...user, sessionId: found.sessions.id, sessionExpiresAt: found.sessions.expiresAt },
    account: {
      user,
      organization: { id, name, offlineDays },
      licensed: found.users.licensed,
      compliance: judgeCompliance(requireCompliance, found.sessions.deviceCompliant),
    },
  }
}

/** The licensed person on a compliant device whose token this is. Throws 401 or 403. */
export async function authenticate(db: Database, token: string | undefined): Promise<Actor> {
  const { actor, account } = await identify(db, token)
  if (!account.compliance.compliant) {
    const message = "This device does not meet your organization's security policy"
    throw new ApiError(403, "device_noncompliant", message)
  }
  if (!account.licensed) throw new ApiError(403, "unlicensed", NO_LICENCE_MESSAGE)
  return actor
}
