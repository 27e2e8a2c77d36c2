import { once } from "node:events"
import { createServer } from "node:http"
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from "jose"
import { localUrl } from "../http/address"

export interface TestDirectory {
  issuer: string
  clientId: string
  /** What its next ID tokens say, on top of valid defaults. */
  claims: JWTPayload
  /** Signs with a key that it has not published. */
  forges: boolean
  stop(): void
}

/** A company's OpenID directory that approves at once and issues whatever token it is told to. */
export async function startTestDirectory(): Promise<TestDirectory> {
  const [published, other] = [await generateKeyPair("RS256"), await generateKeyPair("RS256")]
  const http = createServer()
  await once(http.listen(0, "127.0.0.1"), "listening")
  const issuer = localUrl(http)
  const directory = {
    issuer,
    clientId: "notes",
    claims: {},
    forges: false,
    stop: () => void http.close(),
  }
  let nonce: string | null = null

  const idToken = () => {
    const iat = Math.floor(Date.now() / 1000)
    const claims = { iss: issuer, aud: "notes", sub: "someone", iat, exp: iat + 60, nonce }
    return new SignJWT({ ...claims, ...directory.claims })
      .setProtectedHeader({ alg: "RS256" })
      .sign((directory.forges ? other : published).privateKey)
  }
  const documents: Record<string, () => unknown> = {
    "/.well-known/openid-configuration": () => ({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/jwks`,
    }),
    "/jwks": async () => ({ keys: [await exportJWK(published.publicKey)] }),
    "/token": async () => ({
      token_type: "Bearer",
      access_token: "unused",
      id_token: await idToken(),
    }),
  }

  http.on("request", async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? "", issuer)
    if (pathname === "/authorize") {
      nonce = searchParams.get("nonce")
      response
        .writeHead(302, { location: `${searchParams.get("redirect_uri")}?code=granted` })
        .end()
    } else {
      response.setHeader("content-type", "application/json")
      response.end(JSON.stringify(await documents[pathname]?.()))
    }
  })
  return directory
}
