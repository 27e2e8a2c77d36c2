import type { Directory } from "@sitenote/notebook/account/session"
import { and, eq, not } from "drizzle-orm"
import { LRUCache } from "lru-cache"
import * as oidc from "openid-client"
import { z } from "zod"
import { organizations } from "../accounts/tables"
import { DEMO_CLIENT_ID, DEMO_ISSUER, demoEndpoints, isDemoOn } from "../demo/state"
import { isLoopback, localUrl } from "../http/address"
import { ApiError, notFound } from "../http/errors"
import type { Services } from "../services"

export type OrganizationRow = typeof organizations.$inferSelect
type Registration = Pick<OrganizationRow, "issuer" | "clientId" | "clientSecret">

const DEMO_ID = "demo"
const SCOPES = ["openid", "profile", "email"]
const TIMEOUT_S = 10
const DISCOVERY_TTL_MS = 3600 * 1000

export function directoryUnreachable(): ApiError {
  return new ApiError(502, "directory_unreachable", "The corporate directory cannot be reached")
}

/** Reads a directory's metadata. Plain HTTP is accepted on loopback only. */
export function discover({
  issuer,
  clientId,
  clientSecret,
}: Registration): Promise<oidc.Configuration> {
  const url = new URL(issuer)
  const execute = [oidc.enableNonRepudiationChecks]
  if (isLoopback(url)) execute.push(oidc.allowInsecureRequests)
  return oidc.discovery(url, clientId, clientSecret ?? undefined, undefined, {
    execute,
    timeout: TIMEOUT_S,
  })
}

/** The corporate directories that people can sign in with: one for each organization. */
export class Directories {
  private readonly discovered = new LRUCache<string, oidc.Configuration, Registration>({
    max: 1000,
    ttl: DISCOVERY_TTL_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: (_key, _stale, { context }) => discover(context),
  })

  constructor(private readonly services: Services) {}

  async list(): Promise<Directory[]> {
    const { id, name, clientId, demo } = organizations
    const real = await this.services.db
      .select({ id, name, clientId, demo })
      .from(organizations)
      .where(not(demo))
      .orderBy(name)
    if (real.length > 0) {
      return real.map(it => ({
        ...it,
        scopes: SCOPES,
        authorizationPath: `/auth/directories/${it.id}/authorize`,
      }))
    }
    return [
      {
        id: DEMO_ID,
        name: "Demo directory",
        demo: true,
        clientId: DEMO_CLIENT_ID,
        scopes: SCOPES,
        authorizationPath: demoEndpoints.authorization,
      },
    ]
  }

  /** The OIDC client for a directory, and the organization that its newcomers join. */
  async open(id: string): Promise<{ client: oidc.Configuration; organization: OrganizationRow }> {
    const { db, logger } = this.services
    const isDemo = id === DEMO_ID && (await isDemoOn(db))
    if (!isDemo && !z.uuid().safeParse(id).success) throw notFound("Directory")
    const [organization] = await db
      .select()
      .from(organizations)
      .where(and(eq(organizations.demo, isDemo), isDemo ? undefined : eq(organizations.id, id)))
    if (!organization) throw notFound("Directory")
    if (isDemo) return { client: this.demoClient(), organization }

    const { issuer, clientId, clientSecret } = organization
    const client = await this.discovered
      .forceFetch(JSON.stringify([issuer, clientId, clientSecret]), { context: organization })
      .catch((err: unknown) => {
        logger.warn({ err, issuer }, "Directory discovery failed")
        throw directoryUnreachable()
      })
    return { client, organization }
  }

  private demoClient(): oidc.Configuration {
    const self = localUrl(this.services.http)
    const client = new oidc.Configuration(
      {
        issuer: DEMO_ISSUER,
        token_endpoint: self + demoEndpoints.token,
        jwks_uri: self + demoEndpoints.jwks,
        id_token_signing_alg_values_supported: ["ES256"],
      },
      DEMO_CLIENT_ID
    )
    oidc.allowInsecureRequests(client)
    oidc.enableNonRepudiationChecks(client)
    return client
  }
}
