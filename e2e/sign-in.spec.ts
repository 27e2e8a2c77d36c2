import { expect, test } from "./support/fixtures"
import {
  button,
  NO_NOTES,
  noteRow,
  OFFLINE_BANNER,
  shownText,
  signInAs,
  signInButton,
  signOut,
  storedText,
} from "./support/shell"

test("a non-compliant device and a missing licence each get their own screen @spine", async ({
  openApp,
}) => {
  const blocked = await openApp("noncompliant")
  await expect(blocked.getByText("This device is not compliant")).toBeVisible()
  await expect(blocked.getByText(/does not meet the security policy/)).toBeVisible()
  await expect(blocked.getByRole("tab")).toHaveCount(0)

  const page = await openApp("unlicensed")
  await expect(page.getByText("No licence assigned; contact your administrator")).toBeVisible()
  await button(page, "Back to sign-in").click()
  await expect(signInButton(page)).toBeVisible()
})

test.describe("on a shared tablet", () => {
  test.use({ ownServer: true })

  test("the second person sees nothing of the first's, whose unsent work waits for them @spine @sync", async ({
    server,
    openApp,
  }) => {
    const worker = await server.as("worker")
    await worker.json("POST", "/notes", { folderId: worker.homeFolder.id, title: "Pour diary" })

    const page = await openApp(null)
    await signInAs(page, "worker")
    await expect(noteRow(page, "Pour diary")).toBeVisible()
    expect(page.url()).not.toContain("key=")
    await expect.poll(() => storedText(page)).toContain("Pour diary")

    await page.context().setOffline(true)
    await expect(shownText(page, OFFLINE_BANNER)).toBeVisible()
    await button(page, "New note").click()
    await expect(noteRow(page, "Untitled")).toContainText("Not sent yet")
    await signOut(page)
    expect(await storedText(page)).not.toContain("Pour diary")

    await page.context().setOffline(false)
    await signInAs(page, "office")
    await expect(page.getByText(NO_NOTES)).toBeVisible()
    await expect(button(page, "Synced")).toBeVisible()
    await signOut(page)

    await signInAs(page, "worker")
    const titles = async () =>
      (await worker.json<{ notes: { title: string }[] }>("GET", "/notes")).notes.map(n => n.title)
    await expect.poll(titles).toEqual(["Untitled", "Pour diary"])
    await expect(noteRow(page, "Untitled")).toBeVisible()
  })
})

test("an expired sign-in keeps the outbox until the next one @sync", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, { serviceWorkers: "allow" })
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await signInAs(page, "standard")
  await expect(page.getByText(NO_NOTES)).toBeVisible()
  await page.context().setOffline(true)
  await button(page, "New note").click()
  await expect(button(page, "Saved on device")).toBeVisible()

  const stored = await page.evaluate(() => localStorage.getItem("sitenote.session"))
  const authorization = `Bearer ${JSON.parse(stored!).session.token}`
  await fetch(`${server.url}/auth/sign-out`, { method: "POST", headers: { authorization } })
  await page.context().setOffline(false)
  await expect(page.getByText(/Your sign-in has expired. Unsent changes are kept/)).toBeVisible()

  await signInAs(page, "standard")
  const owner = await server.as("standard")
  await expect
    .poll(() => owner.json("GET", `/notes?folderId=${owner.homeFolder.id}`))
    .toMatchObject({ notes: [{ title: "Untitled" }] })
})
