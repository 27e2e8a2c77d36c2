import { sql } from "drizzle-orm"
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { folders } from "../folders/tables"

const moment = () => timestamp({ withTimezone: true, precision: 3 })

export const notes = pgTable(
  "notes",
  {
    id: uuid().primaryKey(),
    folderId: uuid()
      .notNull()
      .references(() => folders.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    shared: boolean().notNull(),
    version: integer().notNull().default(1),
    /** The version that the title's writer had seen. */
    titleSeenVersion: integer().notNull().default(0),
    /** The live pages in order, kept in step with the log. */
    pageIds: uuid().array().notNull(),
    /** Rises with every commit. It counts private writing too, so it is never sent to anyone. */
    revision: bigint({ mode: "number" }).notNull().default(0),
    /** The last number in each log, keyed as in the outline. */
    seqs: jsonb().$type<Record<string, number>>().notNull().default({}),
    createdAt: moment().notNull().defaultNow(),
    updatedAt: moment().notNull().defaultNow(),
    deletedAt: moment(),
  },
  table => [
    index().on(table.folderId, table.updatedAt, table.id),
    index("notes_in_trash")
      .on(table.folderId, table.deletedAt, table.id)
      .where(sql`${table.deletedAt} is not null`),
  ]
)
export type NoteRow = typeof notes.$inferSelect

/** Finds a page's note. Devices choose page ids, so one id may turn up in several notes. */
export const notePages = pgTable(
  "note_pages",
  {
    pageId: uuid().notNull(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: "cascade" }),
  },
  table => [primaryKey({ columns: [table.pageId, table.noteId] }), index().on(table.noteId)]
)
