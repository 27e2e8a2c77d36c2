import { boolean, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** What the directory said of the device at sign-in. Null if it said nothing. */
    deviceCompliant: boolean(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)]
)
