import type { MenuItem } from "@sitenote/notebook/account/folder"
import { sql } from "drizzle-orm"
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { organizations, teams, users } from "../accounts/tables"

export const folders = pgTable(
  "folders",
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    teamId: uuid().references(() => teams.id),
    ownerId: uuid().references(() => users.id),
    name: text().notNull(),
    menu: jsonb().$type<MenuItem[]>().notNull().default([]),
    home: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    index().on(table.teamId),
    index().on(table.ownerId),
    uniqueIndex("folders_one_home")
      .on(table.ownerId)
      .where(sql`${table.home}`),
  ]
)
