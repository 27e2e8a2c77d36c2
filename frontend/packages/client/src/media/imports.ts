import type { MediaKind, SourceDocument } from "@sitenote/notebook/drawing/media"
import { newId } from "@sitenote/notebook/model/values"

import { type Failure, failureOf, isRefusal } from "./failure"
import type { DeviceFile } from "./file-store"
import type { ImportedNote } from "./media-server"
import type { MediaParts } from "./parts"
import { Records } from "./records"
import type { Uploads } from "./uploads"

export type ImportTarget =
  | { type: "newNote"; folderId: string }
  | { type: "pages"; noteId: string; afterPageId?: string }
  /** The file is only read, for a screen that is waiting to use it. */
  | { type: "inspect"; noteId: string }

export interface ImportJob {
  /** Also the id of the note that it makes, so that asking twice makes one. */
  id: string
  mediaId: string
  name: string
  target: ImportTarget
  /** No two are alike, and jobs start in this order. */
  addedAt: number
  /** `waiting`: for the upload, a signal, or its turn. */
  stage: "waiting" | "reading" | "password" | "failed"
  failure?: Failure
}

export interface Inspected extends SourceDocument {
  mediaId: string
}

type Outcome = { note: ImportedNote } | { document: SourceDocument }
export type ImportListener = (job: ImportJob, outcome: Outcome | null) => void

const PASSWORD_CODES = ["password_required", "password_wrong"]
/** A server that keeps failing on a file is not asked for ever. */
const MOST_SERVER_FAILURES = 3

const noteOf = ({ id, target }: ImportJob): string =>
  target.type === "newNote" ? id : target.noteId

/** Files that the server turns into pages. A job waits out a lost signal, and a restart too. */
export class Imports {
  private readonly records: Records<ImportJob>
  private readonly running = new Map<string, AbortController>()
  private readonly listeners = new Set<ImportListener>()
  /** Never written to disk. */
  private readonly passwords = new Map<string, string>()
  private stopped = false
  readonly state: Records<ImportJob>["state"]

  constructor(
    private readonly parts: MediaParts,
    private readonly uploads: Uploads,
    /** Resolves once the server has the edits made to a note so far, and so the note itself. */
    private readonly whenEditsSent: (noteId: string, signal: AbortSignal) => Promise<void>
  ) {
    this.records = new Records(parts.storage, "imports")
    this.state = this.records.state
  }

  async load(): Promise<void> {
    await this.records.load()
    for (const { id } of this.records.all()) this.records.show(id, { stage: "waiting" })
    // The screen that wanted a file read is gone.
    const orphans = this.records.all().filter(job => job.target.type === "inspect")
    await Promise.all(orphans.map(job => this.cancel(job.id)))
    this.advance()
  }

  /** Gives the job's id once the file is safe on this device. */
  async add(file: DeviceFile, kind: MediaKind, target: ImportTarget): Promise<string> {
    const mediaId = await this.uploads.add(file, kind)
    const id = newId()
    const addedAt = Math.max(Date.now(), ...this.records.all().map(job => job.addedAt + 1))
    await this.records.save(id, { id, mediaId, name: file.name, target, addedAt, stage: "waiting" })
    this.advance()
    return id
  }

  /** Uploads a file and reads its pages, adding none. Null if the user gives up on it. */
  async inspect(file: DeviceFile, kind: MediaKind, noteId: string): Promise<Inspected | null> {
    const id = await this.add(file, kind, { type: "inspect", noteId })
    return new Promise(resolve => {
      const unsubscribe = this.onEnd((job, outcome) => {
        if (job.id !== id) return
        unsubscribe()
        resolve(
          outcome && "document" in outcome ? { ...outcome.document, mediaId: job.mediaId } : null
        )
      })
    })
  }

  /** Calls back when a job is done, or with null when it is cancelled. Gives the unsubscribe. */
  onEnd(listener: ImportListener): () => void {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  /** Starts a job that failed or asked for a password again. */
  retry(id: string, password?: string): void {
    const job = this.records.get(id)
    if (!job) return
    if (password !== undefined) this.passwords.set(id, password)
    if (this.uploads.isUnsent(job.mediaId)) this.uploads.retry(job.mediaId)
    this.records.show(id, { stage: "waiting", failure: undefined })
    this.advance()
  }

  async cancel(id: string): Promise<void> {
    const job = this.records.get(id)
    if (!job) return
    this.running.get(id)?.abort()
    await this.end(job, null)
    await this.uploads.discard(job.mediaId)
  }

  stop(): void {
    this.stopped = true
    for (const abort of this.running.values()) abort.abort()
  }

  /** One job at a time for each note, so that its pages come in the order they were chosen. */
  private advance(): void {
    if (this.stopped) return
    const busyNotes = new Set<string>()
    for (const job of this.records.all().sort((a, b) => a.addedAt - b.addedAt)) {
      if (job.stage === "password" || job.stage === "failed") continue
      if (!busyNotes.has(noteOf(job)) && !this.running.has(job.id)) void this.run(job)
      busyNotes.add(noteOf(job))
    }
  }

  private async run({ id, mediaId }: ImportJob): Promise<void> {
    const abort = new AbortController()
    const { signal } = abort
    this.running.set(id, abort)
    for (let attempt = 0, serverFailures = 0; !signal.aborted; attempt++) {
      try {
        await this.attempt(id, signal)
        break
      } catch (error) {
        if (signal.aborted) break
        const failure = failureOf(error)
        if (failure.code !== "offline") serverFailures++
        if (isRefusal(error) || serverFailures >= MOST_SERVER_FAILURES) {
          const stage = PASSWORD_CODES.includes(failure.code) ? "password" : "failed"
          this.running.delete(id)
          this.records.show(id, { stage, failure })
          return this.advance()
        }
        this.records.show(id, { stage: "waiting", failure })
        await this.parts.patience.wait(mediaId, attempt, signal)
      }
    }
    this.running.delete(id)
    this.advance()
  }

  private async attempt(id: string, signal: AbortSignal): Promise<void> {
    const job = this.records.get(id)
    if (!job) return
    const { server } = this.parts
    const { mediaId, target } = job
    await this.uploads.whenSent([mediaId], signal)
    if (target.type === "pages") await this.whenEditsSent(target.noteId, signal)
    this.records.show(id, { stage: "reading", failure: undefined })
    const password = this.passwords.get(id)
    if (target.type === "inspect") {
      return this.end(job, { document: await server.inspect(mediaId, password, signal) })
    }
    const where =
      target.type === "newNote"
        ? { folderId: target.folderId, noteId: id }
        : { intoNoteId: target.noteId, afterPageId: target.afterPageId, importId: id }
    const note = await server.importPages({ mediaId, password, ...where }, signal)
    if (target.type === "pages") await this.moveFollowers(target, note.importedPageIds.at(-1))
    await this.end(job, { note })
  }

  /** Files meant for the same spot go after the pages that have just arrived there. */
  private async moveFollowers(
    done: Extract<ImportTarget, { type: "pages" }>,
    afterPageId: string | undefined
  ): Promise<void> {
    for (const { id, target } of this.records.all()) {
      if (target.type === "pages" && target.afterPageId && target.afterPageId === done.afterPageId)
        await this.records.update(id, { target: { ...target, afterPageId } })
    }
  }

  private async end(job: ImportJob, outcome: Outcome | null): Promise<void> {
    this.passwords.delete(job.id)
    const removed = this.records.remove(job.id)
    for (const listener of [...this.listeners]) listener(job, outcome)
    await removed
  }
}
