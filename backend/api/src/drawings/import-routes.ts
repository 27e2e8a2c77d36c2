import { folderDocumentSchema, importRequestSchema } from "@sitenote/notebook/drawing/media"
import { idSchema } from "@sitenote/notebook/model/values"
import { noteSchema } from "@sitenote/notebook/protocol/note"
import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import { authenticated } from "../auth/authenticated"
import type { Services } from "../services"
import { listDocuments } from "./documents"
import { importFile } from "./import"

export function importRoutes(services: Services): AnyElysia {
  return new Elysia({ tags: ["Drawings"] })
    .use(authenticated(services))
    .post(
      "/notes/import",
      ({ actor, body, request }) => importFile(services, actor, body, request.signal),
      {
        body: importRequestSchema,
        response: noteSchema.extend({ importedPageIds: z.array(idSchema) }),
        detail: { summary: "Make an uploaded file's pages into a note, or add them to one" },
      }
    )
    .get(
      "/folders/:id/documents",
      ({ actor, params }) => listDocuments(services.db, actor, params.id),
      {
        params: z.object({ id: idSchema }),
        response: z.array(folderDocumentSchema),
        detail: { summary: "List a folder's drawings and pictures, and where each is used" },
      }
    )
}
