import { mediaGrantSchema, mediaSchema, newMediaSchema } from "@sitenote/notebook/drawing/media"
import { idSchema } from "@sitenote/notebook/model/values"
import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import { authenticated } from "../auth/authenticated"
import type { Services } from "../services"
import { requireMedia, requireOwnMedia, requireUploaded } from "./access"
import { sendMedia } from "./download"
import { deleteExpiredGrants, grantMedia, redeemGrant } from "./grants"
import { announceMedia, describeMedia } from "./records"
import { discardAbandonedUploads, receiveBytes } from "./upload"

const params = z.object({ id: idSchema })

export function mediaRoutes(services: Services): AnyElysia {
  const { db, blobs, jobs } = services
  jobs.every("media-upkeep", "40 * * * *", async () => {
    await deleteExpiredGrants(db)
    await discardAbandonedUploads(services)
  })
  return new Elysia({ tags: ["Media"] })
    .get(
      "/media/:id/stream",
      async ({ params, query, request }) =>
        sendMedia(blobs, await redeemGrant(db, params.id, query.grant), request),
      {
        params,
        query: z.object({ grant: z.string() }),
        detail: { summary: "Read a file, or a range of it, with a grant", security: [] },
      }
    )
    .use(authenticated(services))
    .post(
      "/media",
      async ({ actor, body }) => describeMedia(await announceMedia(db, actor, body)),
      {
        body: newMediaSchema,
        response: mediaSchema,
        detail: { summary: "Announce a file before uploading it" },
      }
    )
    .put(
      "/media/:id",
      async ({ actor, params, query, request }) => {
        const announced = await requireOwnMedia(db, actor, params.id)
        const length = request.headers.get("content-length")
        const row = await receiveBytes(services, announced, {
          // Cancelling would close the connection before a refusal could be read.
          body: request.body?.values({ preventCancel: true }) ?? [],
          offset: query.offset,
          contentLength: length === null ? undefined : Number(length),
        })
        return describeMedia(row)
      },
      {
        parse: "none",
        params,
        query: z.object({ offset: z.coerce.number().int().nonnegative().optional() }),
        response: mediaSchema,
        detail: { summary: "Upload a file's bytes: all of them, or a run from `offset`" },
      }
    )
    .get(
      "/media/:id",
      async ({ actor, params }) => describeMedia(await requireMedia(db, actor, params.id)),
      { params, response: mediaSchema, detail: { summary: "Get a file's upload state" } }
    )
    .get(
      "/media/:id/content",
      async ({ actor, params, request }) =>
        sendMedia(blobs, await requireUploaded(db, actor, params.id), request),
      { params, detail: { summary: "Read a file, or a range of it" } }
    )
    .post("/media/:id/grant", ({ actor, params }) => grantMedia(db, actor, params.id), {
      params,
      response: mediaGrantSchema,
      detail: { summary: "Get a temporary address that a player can open without a header" },
    })
}
