import { z } from "zod"
import { User } from "./user"

export const NO_LICENCE_MESSAGE = "No licence assigned; contact your administrator"

export const Compliance = z.object({
  compliant: z.boolean(),
  /** Why not: device management reported the device as non-compliant, or does not know it. */
  reason: z.enum(["reported", "unknown"]).nullable(),
})
export type Compliance = z.infer<typeof Compliance>

export const Organization = z.object({
  id: z.uuid(),
  name: z.string(),
  /** How long notes stay writable on a device that cannot reach the server. */
  offlineDays: z.int().min(0),
})
export type Organization = z.infer<typeof Organization>

/** The reply of `GET /me`. Other routes answer only a licensed person on a compliant device. */
export const Account = z.object({
  user: User,
  organization: Organization,
  licensed: z.boolean(),
  compliance: Compliance,
})
export type Account = z.infer<typeof Account>

/** The reply of `POST /auth/sign-in`. */
export const Session = Account.extend({ token: z.string() })
export type Session = z.infer<typeof Session>

/** What the app needs to send someone to a corporate directory. */
export const Directory = z.object({
  id: z.string(),
  name: z.string(),
  demo: z.boolean(),
  clientId: z.string(),
  scopes: z.array(z.string()),
  /** Opens the directory's sign-in page. Relative to the server's address. */
  authorizationPath: z.string(),
})
export type Directory = z.infer<typeof Directory>

/** The outcome of the OIDC redirect, which the server redeems at the directory. */
export const SignInRequest = z.object({
  directoryId: z.string().max(100),
  code: z.string().min(1).max(8192),
  codeVerifier: z.string().min(43).max(128),
  redirectUri: z.url().max(2048),
  nonce: z.string().min(1).max(256),
})
export type SignInRequest = z.infer<typeof SignInRequest>

/** Where compliance is required, a device that the directory says nothing about does not pass. */
export function judgeCompliance(required: boolean, reported: boolean | null): Compliance {
  if (!required || reported) return { compliant: true, reason: null }
  return { compliant: false, reason: reported === false ? "reported" : "unknown" }
}
