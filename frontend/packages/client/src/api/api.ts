import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios"
import { ApiError, offlineError } from "./api-error"
import type { paths } from "./schema.generated"

export const API_TIMEOUT_MS = 15_000

type Method = "get" | "post" | "put" | "patch" | "delete"
type Json<Body> = Body extends { content: { "application/json": infer Value } } ? Value : unknown

type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]

type Reply<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[keyof Responses & (200 | 201 | 202)]>
  : unknown

type Settings = Pick<AxiosRequestConfig, "signal" | "timeout">

type Input<Operation> = Settings &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, "header" | "cookie">
    : unknown) &
  (Operation extends { requestBody: infer Body } ? { body: Json<Body> } : unknown)

type Call<M extends Method> = <P extends PathFor<M>>(
  path: P,
  ...input: object extends Input<paths[P][M]> ? [Input<paths[P][M]>?] : [Input<paths[P][M]>]
) => Promise<Reply<paths[P][M]>>

/** As in `api.patch("/folders/{id}", { path: { id }, body: { name } })`. Rejects with `ApiError`. */
export type Api = { [M in Method]: Call<M> } & {
  serverUrl: string
  /** For bytes and progress. It carries the token, and rejects with `ApiError` too. */
  http: AxiosInstance
  /** For requests that others make, such as an image view. */
  authHeaders(): Record<string, string>
}

export interface ApiOptions {
  serverUrl: string
  token?: string
  adapter?: AxiosAdapter
  /** Hears how every request ended: with null for a success. */
  onOutcome?: (error: ApiError | null) => void
}

interface AnyInput extends Settings {
  path?: Record<string, string | number>
  query?: object
  body?: unknown
}

export function createApi({ serverUrl, token, adapter, onOutcome }: ApiOptions): Api {
  const authHeaders = (): Record<string, string> =>
    token ? { Authorization: `Bearer ${token}` } : {}
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: API_TIMEOUT_MS,
    headers: authHeaders(),
    adapter,
  })
  http.interceptors.response.use(
    response => {
      onOutcome?.(null)
      return response
    },
    (cause: AxiosError) => {
      const error = cause.response ? refusalIn(cause.response) : noAnswer(cause)
      onOutcome?.(error)
      throw error
    }
  )

  const call = <M extends Method>(method: M) =>
    (async (template: string, { path, query, body, ...settings }: AnyInput = {}) => {
      const url = template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path![name]!))
      return (await http.request({ method, url, params: query, data: body, ...settings })).data
    }) as Call<M>

  return {
    serverUrl,
    http,
    authHeaders,
    get: call("get"),
    post: call("post"),
    put: call("put"),
    patch: call("patch"),
    delete: call("delete"),
  }
}

function noAnswer({ code }: AxiosError): ApiError {
  if (code === "ERR_CANCELED") return new ApiError(0, "cancelled", "The request was cancelled")
  if (code !== "ECONNABORTED" && code !== "ETIMEDOUT") return offlineError()
  return new ApiError(0, "timeout", "The server took too long to answer")
}

function refusalIn({ status, data }: AxiosResponse): ApiError {
  const { code, message } = (data instanceof ArrayBuffer ? parseBytes(data) : data) ?? {}
  return typeof code === "string" && typeof message === "string"
    ? new ApiError(status, code, message)
    : new ApiError(status, "http_error", `The server answered with status ${status}`)
}

function parseBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return undefined
  }
}
