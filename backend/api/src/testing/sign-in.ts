import type { Directory, SignInRequest } from "@sitenote/notebook/account/session"
import { calculatePKCECodeChallenge, randomNonce, randomPKCECodeVerifier } from "openid-client"

/** Keeps cookies and follows redirects, up to one that leaves HTTP for the app. */
export function createBrowser(): (url: string, form?: Record<string, string>) => Promise<Response> {
  const cookies = new Map<string, string>()
  return async function visit(url, form): Promise<Response> {
    const response = await fetch(url, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookies].map(pair => pair.join("=")).join("; ") },
      redirect: "manual",
    })
    for (const cookie of response.headers.getSetCookie()) {
      const [, name = "", value = ""] = /^([^=]+)=([^;]*)/.exec(cookie) ?? []
      cookies.set(name, value)
    }
    const location = response.headers.get("location")
    const next = location && new URL(location, url).href
    return next?.startsWith("http://127.0.0.1:") ? visit(next) : response
  }
}

/** The app's half of the code flow: the page to open, and the request to make from its outcome. */
export async function beginSignIn(
  serverUrl: string,
  extraParams: Record<string, string> = {}
): Promise<{ pageUrl: string; requestFrom(redirect: Response): SignInRequest }> {
  const [directory] = (await (await fetch(`${serverUrl}/auth/directories`)).json()) as [Directory]
  const [codeVerifier, nonce, redirectUri] = [
    randomPKCECodeVerifier(),
    randomNonce(),
    "sitenote://sign-in",
  ]
  const query = new URLSearchParams({
    response_type: "code",
    client_id: directory.clientId,
    scope: directory.scopes.join(" "),
    redirect_uri: redirectUri,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: "S256",
    nonce,
    ...extraParams,
  })
  return {
    pageUrl: `${serverUrl}${directory.authorizationPath}?${query}`,
    requestFrom(redirect) {
      const code = new URL(redirect.headers.get("location") ?? "").searchParams.get("code") ?? ""
      return { directoryId: directory.id, code, codeVerifier, redirectUri, nonce }
    },
  }
}

export function postSignIn(serverUrl: string, request: SignInRequest): Promise<Response> {
  return fetch(`${serverUrl}/auth/sign-in`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(request),
  })
}
