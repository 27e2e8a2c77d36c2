import type { RequestListener } from "node:http"
import { toNodeHandler } from "srvx/node"
import type { Services } from "../services"
import { createApp } from "./app"
import { MAX_BODY_MB } from "./errors"

export function createListener(services: Services): RequestListener {
  const app = createApp(services)
  const answer = (request: Request) => app.fetch(request)
  const api = toNodeHandler(answer, {
    maxRequestBodySize: MAX_BODY_MB * 2 ** 20,
  }) as RequestListener
  // An upload is streamed, and its route counts the bytes.
  const upload = toNodeHandler(request => answer(request)) as RequestListener

  return (request, response) => {
    response.setHeader("x-content-type-options", "nosniff")
    const isUpload = request.method === "PUT" && /^\/media\/[\w-]+(\?|$)/.test(request.url ?? "")
    const handler = isUpload ? upload : api
    Promise.resolve(handler(request, response)).catch((err: unknown) => {
      services.logger.warn({ err }, "A reply was cut short")
      response.destroy()
    })
  }
}
