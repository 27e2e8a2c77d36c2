import { type AnyElysia, Elysia } from "elysia"
import { authenticated } from "../auth/authenticated"
import { jsonReply } from "../log/routes"
import type { Services } from "../services"
import { answerPoll, syncRequestSchema } from "./poll"
import { attachSocket } from "./socket"

export function realtimeRoutes(services: Services): AnyElysia {
  attachSocket(services)
  return new Elysia({ tags: ["Sync"] })
    .use(authenticated(services))
    .post("/sync", async ({ actor, body }) => jsonReply(await answerPoll(services, actor, body)), {
      body: syncRequestSchema,
      detail: { summary: "Send batches and receive frames, where no socket gets through" },
    })
}
