import { expect, test } from "vitest"
import { serverForFile } from "../testing/suite"

const server = await serverForFile()
const worker = await server.as("worker")

test("a new member has a home folder and the team's folder", async () => {
  expect(await worker.json("GET", "/folders")).toMatchObject([
    { home: true, teamId: null, ownerId: worker.user.id },
    { name: "Site A", teamName: "Site team", menu: [] },
  ])
})

test("a request without a token is refused", async () => {
  const response = await fetch(`${server.url}/folders`)
  expect(response.status).toBe(401)
  expect(await response.json()).toEqual({ code: "unauthenticated", message: "Sign in first" })
  expect((await fetch(`${server.url}/health`)).status).toBe(200)
  expect((await fetch(`${server.url}/openapi/json`)).status).toBe(200)
})
