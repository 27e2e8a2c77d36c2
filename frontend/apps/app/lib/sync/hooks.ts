import type { SyncStatus } from "@sitenote/client/status"
import type { SyncClient } from "@sitenote/client/sync-client"
import type { Organization } from "@sitenote/notebook/account/session"
import type { User } from "@sitenote/notebook/account/user"
import { createContext, use } from "react"
import { useStore } from "zustand"

export interface SignedIn {
  client: SyncClient
  user: User
  organization: Organization
}

export const SignedInContext = createContext<SignedIn | null>(null)

function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext)
  if (!signedIn) throw new Error("This screen belongs under app/(signed-in)")
  return signedIn
}

export function useClient(): SyncClient {
  return useSignedIn().client
}

/** Follows changes of role and edition, which `client.user` does not. */
export function useUser(): User {
  return useSignedIn().user
}

export function useOrganization(): Organization {
  return useSignedIn().organization
}

/** Select a plain value, as in `useSyncStatus(status => status.online)`: it changes with each stroke. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useClient().status, select)
}
