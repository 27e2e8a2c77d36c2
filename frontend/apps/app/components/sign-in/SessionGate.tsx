import type { ReactElement, ReactNode } from "react"

import { Screen } from "@/components/kit/Screen"
import { ErrorState, LoadingState } from "@/components/kit/States"
import { SignedInFrame } from "@/components/shell/SignedInFrame"
import { useSession } from "@/lib/account/session"
import { isAdmitted } from "@/lib/account/stored-session"
import { useActiveClient } from "@/lib/sync/active-client"
import { SignedInContext } from "@/lib/sync/hooks"
import { useStarted } from "@/lib/ui/startup"

import { BlockedScreen } from "./BlockedScreen"
import { SignInScreen } from "./SignInScreen"

/** Sign-in is shown in place of the route, so a link to a note still leads there afterwards. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const started = useStarted()
  const stored = useSession(session => session.current)
  const { client, switching } = useActiveClient()

  if (!started || switching) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    )
  }
  if (!stored) return <SignInScreen />
  if (!isAdmitted(stored)) return <BlockedScreen stored={stored} />
  if (!client) return <ErrorState error={null} />

  const { user, organization } = stored.session
  return (
    <SignedInContext value={{ client, user, organization }}>
      <SignedInFrame>{children}</SignedInFrame>
    </SignedInContext>
  )
}
