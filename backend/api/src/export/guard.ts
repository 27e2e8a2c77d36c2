import type { Actor } from "../auth/sessions"
import { noteAccess } from "../notes/access"
import type { Services } from "../services"

export interface ExportAttempt {
  format: string
  noteId: string
  pageIds: string[]
}

/** Every file that carries a note's content out of the product passes here before it is made. */
export async function guardExport(
  { db, logger }: Services,
  actor: Actor,
  { format, noteId, pageIds }: ExportAttempt
): Promise<void> {
  await noteAccess(db, actor, noteId)
  logger.info({ userId: actor.id, noteId, format, pages: pageIds.length }, "Export")
}
