import { expect, test } from "vitest"

import { parseServerAddress } from "./server-address"

test.each([
  ["notes.example.co.jp", "https://notes.example.co.jp"],
  [" HTTPS://Notes.Example.com/app/ ", "https://notes.example.com"],
  ["notes.example.com:443", "https://notes.example.com"],
  ["１９２．１６８．１．２０：３０００", "http://192.168.1.20:3000"],
  ["notes。example。com", "https://notes.example.com"],
  ["https://10.0.0.5", "https://10.0.0.5"],
])("%s is read as %s", (typed, serverUrl) => {
  expect(parseServerAddress(typed)).toEqual({ serverUrl, demoKey: null })
})

test("the server's start link also gives the demo key", () => {
  expect(parseServerAddress("http://localhost:3000/app/?key=abc")).toEqual({
    serverUrl: "http://localhost:3000",
    demoKey: "abc",
  })
})

test.each(["", "two words", "ftp://example.com", "worker@example.com"])("%j is invalid", typed => {
  expect(parseServerAddress(typed)).toBe("invalid")
})

test.each(["http://example.com", "http://10.0.0.1.example.com", "http://172.32.0.1"])(
  "%s is refused as unencrypted",
  typed => expect(parseServerAddress(typed)).toBe("insecure")
)
