import { z } from "zod"

export const Role = z.enum(["worker", "supervisor", "office", "admin"])
export type Role = z.infer<typeof Role>

/** In ascending order: each edition includes the ones before it. */
export const Edition = z.enum(["basic", "standard", "pro"])
export type Edition = z.infer<typeof Edition>

export const User = z.object({
  id: z.uuid(),
  orgId: z.uuid(),
  displayName: z.string(),
  email: z.string(),
  role: Role,
  edition: Edition,
})
export type User = z.infer<typeof User>

/** What colleagues see of each other. */
export const Person = User.pick({ id: true, displayName: true, role: true })
export type Person = z.infer<typeof Person>
