import { NO_LICENCE_MESSAGE, Session } from "@sitenote/notebook/account/session"
import { expect, test } from "vitest"
import { startTestServer } from "../testing/server"
import { beginSignIn, createBrowser, postSignIn } from "../testing/sign-in"
import { serverForFile } from "../testing/suite"
import { loadDemoSecrets } from "./secrets"

const server = await serverForFile()
const { accessKey } = await loadDemoSecrets(server.services.db)

async function authorize(account: string, visit = createBrowser()) {
  const flow = await beginSignIn(server.url, { demo_key: accessKey })
  const chooser = await visit(flow.pageUrl)
  return flow.requestFrom(await visit(chooser.url, { account }))
}

async function signIn(account: string, visit = createBrowser()) {
  return Session.parse(await (await postSignIn(server.url, await authorize(account, visit))).json())
}

const call = (method: string, path: string, token: string) =>
  fetch(server.url + path, { method, headers: { authorization: `Bearer ${token}` } })

test("a session from the code flow works until sign-out", async () => {
  const { token, ...account } = await signIn("supervisor")
  expect(account).toMatchObject({
    user: { role: "supervisor", edition: "pro", email: "supervisor@demo.example" },
    licensed: true,
    compliance: { compliant: true },
  })
  expect(await (await call("GET", "/me", token)).json()).toEqual(account)
  expect((await call("POST", "/auth/sign-out", token)).status).toBe(204)
  expect((await call("GET", "/folders", token)).status).toBe(401)
})

test("one browser signs in as one person, then as someone of another organization", async () => {
  const visit = createBrowser()
  expect((await signIn("worker", visit)).organization.name).toBe("Demo Construction")
  expect((await signIn("outsider", visit)).organization.name).toBe("Other Company")
})

test("the unlicensed and the non-compliant learn why, and can do nothing else", async () => {
  const unlicensed = await signIn("unlicensed")
  expect(unlicensed.licensed).toBe(false)
  expect(await (await call("GET", "/folders", unlicensed.token)).json()).toEqual({
    code: "unlicensed",
    message: NO_LICENCE_MESSAGE,
  })

  const noncompliant = await signIn("noncompliant")
  expect(noncompliant.compliance).toEqual({ compliant: false, reason: "reported" })
  expect((await call("GET", "/people", noncompliant.token)).status).toBe(403)
})

test("no account is offered or accepted without the key", async () => {
  const visit = createBrowser()
  const page = await visit((await beginSignIn(server.url, { demo_key: "wrong" })).pageUrl)
  expect(await page.text()).not.toContain("worker")
  expect((await visit(page.url, { account: "admin" })).status).toBe(403)
  expect(await (await visit(page.url, { key: "nope" })).text()).toContain("not this server's key")

  const fullWidth = accessKey
    .toUpperCase()
    .replace(/./g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0))
  expect(await (await visit(page.url, { key: fullWidth })).text()).toContain("worker@demo.example")
  expect((await visit(page.url, { account: "admin" })).headers.get("location")).toContain("code=")
})

test("the chooser speaks the app's language", async () => {
  const flow = await beginSignIn(server.url, { demo_key: accessKey, ui_locales: "ja" })
  expect(await (await createBrowser()(flow.pageUrl)).text()).toContain("現場監督")
})

test("a code is never sent to another site", async () => {
  const flow = await beginSignIn(server.url, { redirect_uri: "https://elsewhere.example/app" })
  expect((await fetch(flow.pageUrl, { redirect: "manual" })).status).toBe(400)
})

test("a code works once, and only with its verifier and nonce", async () => {
  const used = await authorize("worker")
  expect((await postSignIn(server.url, used)).status).toBe(200)
  for (const request of [
    used,
    { ...(await authorize("worker")), codeVerifier: "a".repeat(43) },
    { ...(await authorize("worker")), nonce: "another" },
  ]) {
    expect(await (await postSignIn(server.url, request)).json()).toMatchObject({
      code: "sign_in_refused",
    })
  }
})

test("a sign-in begun on one node is finished on another", async () => {
  const other = await startTestServer(server.env)
  const response = await postSignIn(other.url, await authorize("office"))
  await other.stop()
  expect(response.status).toBe(200)
})
