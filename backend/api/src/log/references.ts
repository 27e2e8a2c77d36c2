import type { User } from "@sitenote/notebook/account/user"
import { inArray, type SQL } from "drizzle-orm"
import { mediaReferences, SHARED } from "./tables"

/** A condition on `mediaReferences`: not from someone else's private log. Check the note as well. */
export const referenceIsOpenTo = (user: Pick<User, "id">): SQL =>
  inArray(mediaReferences.log, [SHARED, user.id])
