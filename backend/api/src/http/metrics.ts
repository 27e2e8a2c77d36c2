import { type AnyElysia, Elysia } from "elysia"
import { collectDefaultMetrics, Histogram } from "prom-client"
import { bearerToken } from "../auth/authenticated"
import type { Services } from "../services"
import { ApiError } from "./errors"
import { sameSecret } from "./secrets"

/** Prometheus metrics. The route exists only when METRICS_TOKEN is set. */
export function metricsRoutes({ settings, metrics, http }: Services): AnyElysia {
  const { metricsToken } = settings
  if (!metricsToken) return new Elysia()

  collectDefaultMetrics({ register: metrics })
  const requests = new Histogram({
    name: "sitenote_http_request_seconds",
    help: "Time from a request's arrival to the end of its reply",
    labelNames: ["method", "status"],
    registers: [metrics],
  })
  http.prependListener("request", ({ method }, response) => {
    const finish = requests.startTimer()
    response.once("finish", () => finish({ method, status: response.statusCode }))
  })

  return new Elysia().get(
    "/metrics",
    async ({ request }) => {
      if (!sameSecret(bearerToken(request) ?? "", metricsToken)) {
        throw new ApiError(401, "unauthenticated", "Send METRICS_TOKEN as the bearer token")
      }
      const headers = { "content-type": metrics.contentType }
      return new Response(await metrics.metrics(), { headers })
    },
    { detail: { hide: true } }
  )
}
