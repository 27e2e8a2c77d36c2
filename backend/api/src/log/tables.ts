import { SHARED_LOG } from "@sitenote/notebook/state/outline"
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { NIL } from "uuid"
import { notes } from "../notes/tables"

/** In a `log` column, the shared log. Any other value is the owner of a private one. */
export const SHARED: string = NIL

export const logColumnOf = (log: string): string => (log === SHARED_LOG ? SHARED : log)

/** Compared byte by byte, which makes its index several times cheaper to write. */
const plainText = customType<{ data: string }>({ dataType: () => 'text collate "C"' })

/** Ink hardly compresses, and trying would double the cost of writing and reading a pack. */
const uncompressedText = customType<{ data: string }>({ dataType: () => "text storage external" })

const ofNote = () =>
  uuid()
    .notNull()
    .references(() => notes.id, { onDelete: "cascade" })

/** One row. */
export const logEpoch = pgTable("log_epoch", {
  only: boolean().primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
  eventFormat: integer().notNull(),
})

/** No foreign key: a check for each stroke would cost more than storing it. */
export const noteEvents = pgTable(
  "note_events",
  {
    noteId: uuid().notNull(),
    log: uuid().notNull(),
    pageId: uuid(),
    seq: integer().notNull(),
    id: plainText().notNull(),
    /** The logged event as JSON, sent to readers without being parsed. */
    body: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.noteId, table.log, table.seq] }),
    uniqueIndex("note_events_once").on(table.id, table.noteId, table.log),
    index("note_events_by_page").on(table.pageId, table.noteId, table.log, table.seq),
  ]
)

/** Derived from the events, like the packs: either table can be emptied at any time. */
export const outlineSnapshots = pgTable("outline_snapshots", {
  noteId: ofNote().primaryKey(),
  format: integer().notNull(),
  revision: bigint({ mode: "number" }).notNull(),
  body: text().notNull(),
})

/** A page's items in one log. Together its packs hold them as of the highest `seq` among them. */
export const pagePacks = pgTable(
  "page_packs",
  {
    noteId: ofNote(),
    pageId: uuid().notNull(),
    log: uuid().notNull(),
    position: integer().notNull(),
    seq: integer().notNull(),
    nextZ: integer().notNull(),
    body: uncompressedText().notNull(),
  },
  table => [primaryKey({ columns: [table.noteId, table.pageId, table.log, table.position] })]
)

export const mediaReferences = pgTable(
  "media_references",
  { mediaId: uuid().notNull(), noteId: ofNote(), pageId: uuid().notNull(), log: uuid().notNull() },
  table => [
    primaryKey({ columns: [table.mediaId, table.noteId, table.pageId, table.log] }),
    index().on(table.noteId),
  ]
)
