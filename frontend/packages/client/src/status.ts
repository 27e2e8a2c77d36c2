/** `saving` lasts until the device's write commits; `failed` until the user deals with it. */
export type SaveState = "saving" | "savedOnDevice" | "synced" | "failed"

export interface SaveStatus {
  state: SaveState
  /** Gestures and requests that the server does not have yet. */
  pendingCount: number
}

/** Work that stays on the device because the server does not have it and will not take it. */
export interface KeptWork {
  id: string
  /**
   * `refused`: my writes to one note. `recovered`: what this device held of a note that the server
   * lost in a restore. `request`: a queued request. `damaged`: a record that cannot be read.
   */
  kind: "refused" | "recovered" | "request" | "damaged"
  noteId: string | null
  /** The note's title, or the request's label. */
  title: string
  code: string
  message: string
  /** Strokes, texts and pictures that `copyToNote` would copy. */
  itemCount: number
}

export interface SyncStatus extends SaveStatus {
  /** False only after a real failure, not while first connecting. */
  online: boolean
  /** A write to the device has failed. The work is in memory, and is still being sent. */
  storageFull: boolean
  /** Why the server stopped accepting the sign-in. The outbox is kept for the next one. */
  sessionEnded: "unauthenticated" | "unlicensed" | "device_noncompliant" | null
  /** Past the organization's offline allowance. */
  readOnly: boolean
  /** Only notes that are not `synced`; read it through `saveStatusOf`. */
  notes: Readonly<Record<string, SaveStatus>>
  kept: readonly KeptWork[]
}

const SYNCED: SaveStatus = { state: "synced", pendingCount: 0 }

export const saveStatusOf = (status: SyncStatus, noteId: string): SaveStatus =>
  status.notes[noteId] ?? SYNCED
