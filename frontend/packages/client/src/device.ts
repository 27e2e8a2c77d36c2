import type { User } from "@sitenote/notebook/account/user"
import type { StoreApi } from "zustand/vanilla"
import type { Api } from "./api/api"
import { ApiError } from "./api/api-error"
import type { Emitter } from "./emitter"
import type { Link } from "./link/link"
import type { Outbox } from "./outbox/outbox"
import type { Refusals } from "./outbox/refusals"
import type { Clock } from "./platform"
import type { SyncStatus } from "./status"
import type { NoteCache } from "./store/note-cache"
import type { Records } from "./store/records"
import type { ClientEvents } from "./sync-client"

/** What the parts of one client share. */
export interface Device {
  user: User
  api: Api
  clock: Clock
  records: Records
  cache: NoteCache
  outbox: Outbox
  link: Link
  refusals: Refusals
  events: Emitter<ClientEvents>
  status: StoreApi<SyncStatus>
  /** Says whether the device's last attempt to cache a note failed. */
  setCacheFailing(noteId: string, failing: boolean): void
}

export function requireWritable({ status }: Device): void {
  if (!status.getState().readOnly) return
  throw new ApiError(0, "read_only", "This device has been offline too long to change notes")
}

export const storageError = (): ApiError =>
  new ApiError(0, "storage_full", "It could not be saved on this device")
