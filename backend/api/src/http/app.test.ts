import { expect, test } from "vitest"
import { serverForFile } from "../testing/suite"

const METRICS_TOKEN = "a-token-for-prometheus"
const server = await serverForFile({ METRICS_TOKEN })
const worker = await server.as("worker")

const post = async (body: string) => {
  const headers = { "content-type": "application/json" }
  const response = await worker.fetch("POST", "/folders", Buffer.from(body), headers)
  return [response.status, ((await response.json()) as { message: string }).message]
}

test.each([
  ['{"name": 7}', 400, "Invalid name: Invalid input: expected string, received number"],
  ['{"name": "　"}', 400, "Invalid name: A folder needs a name"],
  ['{"name": "a", "teamId": "x"}', 400, "Invalid teamId: Invalid UUID"],
  ['{"name": "a\\u0000"}', 400, "Text cannot contain the NUL character"],
  ["[]", 400, "Invalid body: Invalid input: expected object, received array"],
  ["{", 400, "The body is not valid JSON"],
])("the refusal of %s names the cause", async (body, status, message) => {
  expect(await post(body)).toEqual([status, message])
})

test("a body past the limit is refused, naming the limit", async () => {
  expect(await post(" ".repeat(33 * 2 ** 20))).toEqual([413, "A request holds at most 32 MB"])
})

test("an unknown route is an error like any other", async () => {
  await expect(worker.json("GET", "/nothing")).rejects.toMatchObject({
    status: 404,
    code: "not_found",
  })
})

test("every route that the document does not call public wants a token", async () => {
  type Paths = Record<string, Record<string, { security?: unknown[] }>>
  const { paths } = await worker.json<{ paths: Paths }>("GET", "/openapi/json")
  const guarded = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security?.length !== 0)
      .map(([method]) => ({ method: method.toUpperCase(), path }))
  )
  expect(guarded.length).toBeGreaterThan(5)
  for (const { method, path } of guarded) {
    const url = server.url + path.replace(/\{\w+\}/g, crypto.randomUUID())
    expect.soft((await fetch(url, { method })).status, `${method} ${path}`).toBe(401)
  }
})

test("metrics are for the holder of their token only", async () => {
  expect((await worker.fetch("GET", "/metrics")).status).toBe(401)
  const reply = await worker.fetch("GET", "/metrics", undefined, {
    authorization: `Bearer ${METRICS_TOKEN}`,
  })
  expect(await reply.text()).toMatch(
    /sitenote_http_request_seconds_count\{method="GET",status="401"\} \d/
  )
})
