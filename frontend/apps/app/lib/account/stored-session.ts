import { Session } from "@sitenote/notebook/account/session"
import { z } from "zod"

export const SESSION_KEY = "sitenote.session"

/** Where the session rests between runs: the keychain, or a browser's local storage. */
export interface Vault {
  read: () => Promise<string | null>
  write: (text: string) => Promise<void>
  clear: () => Promise<void>
  /** In a browser, another tab may sign in or out. */
  onChangeElsewhere?: (listener: () => void) => void
}

export const StoredSession = z.object({
  version: z.literal(1),
  serverUrl: z.string(),
  session: Session,
  /** When the server last accepted the session, in milliseconds since 1970. */
  confirmedAt: z.number(),
})
export type StoredSession = z.infer<typeof StoredSession>

export function isAdmitted({ session }: StoredSession): boolean {
  return session.licensed && session.compliance.compliant
}
