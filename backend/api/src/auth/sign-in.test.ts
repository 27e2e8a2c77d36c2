import { afterAll, expect, test } from "vitest"
import { organizations } from "../accounts/tables"
import { startTestDirectory, type TestDirectory } from "../testing/directory"
import { sitenote } from "../testing/process"
import { beginSignIn, createBrowser, postSignIn } from "../testing/sign-in"
import { serverForFile } from "../testing/suite"

const server = await serverForFile()
const demoAdmin = await server.as("admin")
const demoFlow = await beginSignIn(server.url)
const directory = await startTestDirectory()
afterAll(() => directory.stop())

const createOrganization = (issuer: string) =>
  sitenote(
    server.env,
    ...[
      "org",
      "create",
      "--name",
      "建設会社",
      "--issuer",
      issuer,
      "--client-id",
      directory.clientId,
    ],
    ...["--admin-subject", "first", "--admin-email", "first@company.example"]
  )
await createOrganization(directory.issuer)

async function signIn(token: Partial<Pick<TestDirectory, "claims" | "forges">>) {
  Object.assign(directory, { claims: {}, forges: false }, token)
  const flow = await beginSignIn(server.url)
  return (
    await postSignIn(server.url, flow.requestFrom(await createBrowser()(flow.pageUrl)))
  ).json()
}

test("the first admin is known by subject, and takes their name from the directory", async () => {
  expect(await signIn({ claims: { sub: "first", name: "管理者" } })).toMatchObject({
    user: { role: "admin", displayName: "管理者" },
    organization: { name: "建設会社" },
    licensed: true,
  })
})

test("a newcomer who claims the admin's email is only an unlicensed worker", async () => {
  expect(await signIn({ claims: { sub: "second", email: "first@company.example" } })).toMatchObject(
    {
      user: { role: "worker" },
      licensed: false,
    }
  )
})

test.each([
  ["forged", { forges: true }],
  ["expired", { claims: { exp: Math.floor(Date.now() / 1000) - 3600 } }],
  ["meant for another app", { claims: { aud: "another" } }],
  ["from another issuer", { claims: { iss: "https://another.example" } }],
])("a token that is %s is refused", async (_, token) => {
  expect(await signIn(token)).toMatchObject({ code: "sign_in_refused" })
})

test.each([
  [true, null],
  ["True", null],
  [false, "reported"],
  [undefined, "unknown"],
])("where compliance is required, the claim %s gives the reason %s", async (claim, reason) => {
  await server.services.db.update(organizations).set({ requireCompliance: true })
  expect(await signIn({ claims: { device_compliant: claim } })).toMatchObject({
    compliance: { compliant: reason === null, reason },
  })
})

test("the demo directory and its accounts are off once a real organization exists", async () => {
  expect((await fetch(demoFlow.pageUrl, { redirect: "manual" })).status).toBe(404)
  expect((await demoAdmin.fetch("GET", "/folders")).status).toBe(401)
  await expect(server.as("admin")).rejects.toThrow("Nobody has the email address")
})

test("an organization is not created without a directory that answers", async () => {
  await expect(createOrganization(`${server.url}/nothing`)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^No OpenID directory answers at .*\n$/),
  })
  expect(await demoAdmin.json("GET", "/auth/directories")).toHaveLength(1)
})
