import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import type { Services } from "../services"
import { ApiError } from "./errors"

export function healthRoutes({ sql, lifecycle }: Services): AnyElysia {
  return new Elysia({ tags: ["Operations"] }).get(
    "/health",
    async () => {
      if (lifecycle.state !== "ready") {
        throw new ApiError(503, "unavailable", `The server is ${lifecycle.state}`)
      }
      await sql`select 1`.catch(() => {
        throw new ApiError(503, "unavailable", "The database cannot be reached")
      })
      return { status: "ok" as const }
    },
    {
      response: z.object({ status: z.literal("ok") }),
      detail: { summary: "Answer 200 when ready to serve", security: [] },
    }
  )
}
