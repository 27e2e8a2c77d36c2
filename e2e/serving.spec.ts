import { expect, test } from "./support/fixtures"

test("the server's address leads to the app, compressed and cached by name @ops", async ({
  server,
  request,
}) => {
  const index = await request.get(`${server.url}/?key=abc`)
  expect(index.url()).toBe(`${server.url}/app/?key=abc`)
  expect(index.headers()).toMatchObject({
    "cache-control": "no-cache",
    "cross-origin-opener-policy": "same-origin-allow-popups",
  })

  const html = await index.text()
  expect(await (await request.get(`${server.url}/app/note/anything`)).text()).toBe(html)

  const script = await request.get(server.url + /src="(\/app\/_expo[^"]+)"/.exec(html)?.[1])
  expect(script.headers()).toMatchObject({
    "content-encoding": "br",
    "cache-control": "public, max-age=31536000, immutable",
  })
  expect((await request.get(`${server.url}/app/_expo/static/missing.js`)).status()).toBe(404)
})

test("every file that the app asks for is served @ops", async ({ openApp }) => {
  const page = await openApp("worker")
  const missing: string[] = []
  page.on("response", reply => reply.status() >= 400 && missing.push(reply.url()))
  await page.reload({ waitUntil: "networkidle" })
  await expect(page.locator("#root")).not.toBeEmpty()
  expect(missing).toEqual([])
})
