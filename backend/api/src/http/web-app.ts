import type { RequestListener } from "node:http"
import sirv from "sirv"

export const APP_PATH = "/app"

/** The export names these files by their content. */
const HASHED = /^\/(_expo\/static|assets)\//

/** Serves the browser app, with `index.html` for every route of its own. */
export function webAppHandler(webDir: string): RequestListener {
  const serve = sirv(webDir, {
    // Looks at the disk for each request, so that the app can be rebuilt while the server runs.
    dev: true,
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      const caching = HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache"
      response.setHeader("cache-control", caching)
      // Plain same-origin would cut the app off from its sign-in popup, and so would any policy on
      // the page that the popup comes back to.
      const opener = path === "/sign-in" ? "unsafe-none" : "same-origin-allow-popups"
      response.setHeader("cross-origin-opener-policy", opener)
      response.setHeader("content-security-policy", "frame-ancestors 'self'; object-src 'none'")
      response.setHeader("referrer-policy", "no-referrer")
    },
  })

  return (request, response) => {
    const { pathname, search } = new URL(`http://server${request.url}`)
    if (!pathname.startsWith(`${APP_PATH}/`)) {
      return void response.writeHead(302, { location: `${APP_PATH}/${search}` }).end()
    }
    request.url = pathname.slice(APP_PATH.length)
    // A range of a compressed file is of no use, and sirv does not check its bounds.
    delete request.headers.range
    serve(request, response)
  }
}
