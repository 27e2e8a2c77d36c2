import { createAsyncStorage } from "@react-native-async-storage/async-storage"
import { createSyncClient } from "@sitenote/client/create-client"
import type { SyncClient, SyncClientOptions } from "@sitenote/client/sync-client"
import { HOME_FOLDER_NAME, type Folder } from "@sitenote/notebook/account/folder"
import type { Account } from "@sitenote/notebook/account/session"
import { newId } from "@sitenote/notebook/model/values"
import type { NoteSummary } from "@sitenote/notebook/protocol/note"
import { act, cleanup } from "@testing-library/react-native"
import type { ReactElement } from "react"

import { ScreenNotices } from "@/components/kit/Screen"
import { LinkBanner } from "@/components/sync/SyncBanners"
import { SignedInContext } from "@/lib/sync/hooks"

import { renderInApp } from "./render"

const organization = { id: newId(), name: "Test Construction", offlineDays: 30 }

export const account: Account = {
  organization,
  user: {
    id: newId(),
    orgId: organization.id,
    displayName: "Worker",
    email: "worker@demo.example",
    role: "worker",
    edition: "pro",
  },
  licensed: true,
  compliance: { compliant: true, reason: null },
}

export const homeFolder: Folder = {
  id: newId(),
  orgId: organization.id,
  teamId: null,
  teamName: null,
  name: HOME_FOLDER_NAME,
  menu: [],
  ownerId: account.user.id,
  home: true,
}

export const teamFolder: Folder = {
  ...homeFolder,
  id: newId(),
  teamId: newId(),
  teamName: "Site team",
  name: "Site A",
  ownerId: null,
  home: false,
}

const clients: SyncClient[] = []

afterEach(async () => {
  cleanup()
  for (const client of clients.splice(0)) await client.close()
})

/** Renders with the real sync client, on a device that has seen these lists and then lost signal. */
export async function renderOffline(
  element: ReactElement,
  { notes = [], confirmedAt = Date.now() }: { notes?: NoteSummary[]; confirmedAt?: number } = {}
): Promise<SyncClient> {
  let replies: Record<string, unknown> = {
    "/folders": [homeFolder, teamFolder],
    "/notes": { notes, next: null },
  }
  const adapter: SyncClientOptions["adapter"] = async config => {
    const data = config.method === "get" && replies[config.url ?? ""]
    if (!data) throw Object.assign(new Error("Network Error"), { code: "ERR_NETWORK" })
    return { data, status: 200, statusText: "OK", headers: {}, config }
  }
  const client = createSyncClient({
    serverUrl: "http://127.0.0.1",
    token: "token",
    user: account.user,
    offlineDays: organization.offlineDays,
    confirmedAt,
    storage: createAsyncStorage(newId()),
    openSocket: () => ({ send() {}, close() {}, addEventListener() {} }),
    adapter,
  })
  clients.push(client)
  await Promise.all([client.listFolders(), client.listNotes()])
  replies = {}
  client.noteOffline()

  renderInApp(
    <SignedInContext value={{ client, user: account.user, organization }}>
      <ScreenNotices value={<LinkBanner />}>{element}</ScreenNotices>
    </SignedInContext>
  )
  await act(async () => {})
  return client
}
