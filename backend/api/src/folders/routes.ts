import { Folder } from "@sitenote/notebook/account/folder"
import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import { authenticated } from "../auth/authenticated"
import type { Services } from "../services"
import { listFolders } from "./access"

export function folderRoutes(services: Services): AnyElysia {
  return new Elysia({ tags: ["Folders"] })
    .use(authenticated(services))
    .get("/folders", ({ actor }) => listFolders(services.db, actor), {
      response: z.array(Folder),
      detail: { summary: "List my personal folders and those of my teams" },
    })
}
