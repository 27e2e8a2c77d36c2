import type { User } from "@sitenote/notebook/account/user"
import { idSchema } from "@sitenote/notebook/model/values"
import type { NoteList } from "@sitenote/notebook/protocol/note"
import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm"
import { z } from "zod"
import type { Database } from "../db/database"
import { folderIsOpenTo, requireFolder } from "../folders/access"
import { folders } from "../folders/tables"
import { summaryOf } from "./shape"
import { notes } from "./tables"

const DEFAULT_PAGE_SIZE = 100

export const listQuerySchema = z.object({
  folderId: idSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected `next` of a reply")
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).optional(),
  trash: z.enum(["true", "false"]).optional(),
})

/** Reads one page of each folder from its index and merges those, however many notes there are. */
export async function listNotes(
  db: Database,
  user: User,
  { folderId, cursor, limit = DEFAULT_PAGE_SIZE, trash }: z.infer<typeof listQuerySchema>
): Promise<NoteList> {
  if (folderId) await requireFolder(db, user, folderId)
  const sortKey = trash === "true" ? "deletedAt" : "updatedAt"
  const [time, lastId] = cursor?.split("_") ?? []
  const { id, ownerId, title, shared, version, updatedAt, deletedAt } = notes

  const newest = db
    .select({
      ...{ id, folderId: notes.folderId, ownerId, title, shared, version, updatedAt, deletedAt },
      pageCount: sql<number>`cardinality(${notes.pageIds})`.as("page_count"),
      firstPageId: sql<string>`${notes.pageIds}[1]`.as("first_page_id"),
    })
    .from(notes)
    .where(
      and(
        eq(notes.folderId, folders.id),
        trash === "true" ? isNotNull(deletedAt) : isNull(deletedAt),
        cursor
          ? sql`(${notes[sortKey]}, ${id}) < (to_timestamp(${time}::float8 / 1000), ${lastId})`
          : undefined
      )
    )
    .orderBy(desc(notes[sortKey]), desc(id))
    .limit(limit + 1)
    .as("newest")
  const found = await db
    .select()
    .from(folders)
    .crossJoinLateral(newest)
    .where(and(folderIsOpenTo(user), folderId ? eq(folders.id, folderId) : undefined))
    .orderBy(desc(newest[sortKey]), desc(newest.id))
    .limit(limit + 1)

  const rows = found.slice(0, limit).map(row => row.newest)
  const last = found.length > limit ? rows.at(-1) : undefined
  return {
    notes: rows.map(row => summaryOf(row, row.pageCount, row.firstPageId)),
    next: last ? `${last[sortKey]!.getTime()}_${last.id}` : null,
  }
}
