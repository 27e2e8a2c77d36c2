import { Person } from "@sitenote/notebook/account/user"
import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import { authenticated } from "../auth/authenticated"
import type { Services } from "../services"
import { listPeople } from "./users"

export function accountRoutes(services: Services): AnyElysia {
  return new Elysia({ tags: ["Accounts"] })
    .use(authenticated(services))
    .get("/people", ({ actor }) => listPeople(services.db, actor.orgId), {
      response: z.array(Person),
      detail: { summary: "List the people of my organization" },
    })
}
