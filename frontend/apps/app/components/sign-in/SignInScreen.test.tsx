import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { openAuthSessionAsync } from "expo-web-browser"

import { useConnection } from "@/lib/account/connection"
import { useSession } from "@/lib/account/session"
import { SESSION_KEY } from "@/lib/account/stored-session"
import { renderInApp } from "@/testing/render"
import { account } from "@/testing/signed-in"

import { SignInScreen } from "./SignInScreen"

const mockApi = { get: jest.fn(), post: jest.fn() }

jest.mock("@sitenote/client/api/api", () => ({ createApi: () => mockApi }))
jest.mock("expo-router", () => ({ router: {} }))
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  CryptoEncoding: { BASE64: "base64" },
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").getRandomValues(bytes),
  digestStringAsync: async (_: string, text: string) =>
    require("node:crypto").createHash("sha256").update(text).digest("base64"),
}))

const directory = {
  id: "corporate",
  name: "Corporate",
  demo: false,
  clientId: "sitenote",
  scopes: ["openid"],
  authorizationPath: "/authorize",
}

function enterAddress(address: string): void {
  fireEvent.changeText(screen.getByLabelText("Server address"), address)
  fireEvent.press(screen.getByRole("button", { name: "Continue" }))
}

beforeEach(() => useConnection.setState({ serverUrl: null, demoKey: null }))

test("an unencrypted address, or someone else's site, is not remembered", async () => {
  mockApi.get.mockResolvedValue("<html>")
  renderInApp(<SignInScreen />)
  enterAddress("http://notes.example.com")
  await screen.findByText(/Use an https:\/\/ address/)
  enterAddress("www.example.com")
  await screen.findByText(/no Construction Site Note server at this address/)
  expect(useConnection.getState().serverUrl).toBeNull()
})

test("a phone signs in with PKCE and keeps the token in the keychain", async () => {
  mockApi.get.mockResolvedValue([directory])
  mockApi.post.mockResolvedValue({ ...account, token: "issued" })
  let asked = new URL("about:blank")
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirect) => {
    asked = new URL(url)
    return { type: "success", url: `${redirect}?code=abc&state=${asked.searchParams.get("state")}` }
  })

  renderInApp(<SignInScreen />)
  enterAddress("notes.example.com")
  fireEvent.press(await screen.findByRole("button", { name: /corporate account/ }))
  await waitFor(() => expect(useSession.getState().current).not.toBeNull())

  const { body } = mockApi.post.mock.calls[0][1]
  const challenge = require("node:crypto").createHash("sha256").update(body.codeVerifier)
  expect(asked.origin + asked.pathname).toBe("https://notes.example.com/authorize")
  expect(asked.searchParams.get("code_challenge")).toBe(challenge.digest("base64url"))
  expect(body).toMatchObject({
    code: "abc",
    redirectUri: "sitenote://sign-in",
    nonce: asked.searchParams.get("nonce"),
  })
  expect(await SecureStore.getItemAsync(SESSION_KEY)).toContain('"token":"issued"')
})
