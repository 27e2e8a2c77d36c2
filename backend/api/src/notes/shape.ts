import type { Note, NoteSummary } from "@sitenote/notebook/protocol/note"
import type { NoteRow } from "./tables"

type Facts = Pick<
  NoteRow,
  "id" | "folderId" | "ownerId" | "title" | "shared" | "version" | "updatedAt" | "deletedAt"
>

export function summaryOf(row: Facts, pageCount: number, firstPageId: string): NoteSummary {
  const { id, folderId, ownerId, title, shared, version } = row
  const updatedAt = row.updatedAt.toISOString()
  const deletedAt = row.deletedAt?.toISOString() ?? null
  return {
    id,
    folderId,
    ownerId,
    title,
    shared,
    version,
    updatedAt,
    deletedAt,
    pageCount,
    firstPageId,
  }
}

export function noteOf(row: NoteRow): Note {
  return { ...summaryOf(row, row.pageIds.length, row.pageIds[0]!), pageIds: row.pageIds }
}
