import { Folder, NewFolder } from "@sitenote/notebook/account/folder"
import { type AnyElysia, Elysia } from "elysia"
import { z } from "zod"
import { authenticated } from "../auth/authenticated"
import { noContent } from "../http/replies"
import type { Services } from "../services"
import { listFolders } from "./access"
import { createFolder, deleteFolder, renameFolder } from "./changes"

const params = Folder.pick({ id: true })

export function folderRoutes(services: Services): AnyElysia {
  return new Elysia({ tags: ["Folders"] })
    .use(authenticated(services))
    .get("/folders", ({ actor }) => listFolders(services.db, actor), {
      response: z.array(Folder),
      detail: { summary: "List my personal folders and those of my teams" },
    })
    .post("/folders", ({ actor, body }) => createFolder(services, actor, body), {
      body: NewFolder,
      response: Folder,
      detail: { summary: "Add a personal folder, or one to a team of mine" },
    })
    .patch(
      "/folders/:id",
      ({ actor, params, body }) => renameFolder(services, actor, params.id, body.name),
      {
        params,
        body: Folder.pick({ name: true }),
        response: Folder,
        detail: { summary: "Rename a folder" },
      }
    )
    .delete(
      "/folders/:id",
      ({ actor, params }) => deleteFolder(services, actor, params.id).then(noContent),
      { params, detail: { summary: "Delete a folder that holds no notes" } }
    )
}
