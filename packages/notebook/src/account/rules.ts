import type { Folder } from "./folder"
import { Edition, type Role, type User } from "./user"

interface Rule {
  /** Every role, when absent. */
  roles?: readonly Role[]
  /** The lowest edition that has it. Every edition, when absent. */
  edition?: Edition
}

const staff = ["office", "supervisor", "admin"] as const

/**
 * Who may do what. Whatever is not listed (writing notes, filling in and submitting forms,
 * converting handwriting, adding folders, stamps and shape parts) is open to every member.
 */
const rules = {
  call: { edition: "pro" },
  useAi: { edition: "pro" },
  useTemplate: { edition: "standard" },
  buildTemplate: { roles: staff, edition: "standard" },
  sendToSignage: { roles: staff, edition: "pro" },
  approve: { roles: ["supervisor", "admin"] },
  /** Teams, members, licences, policy, menus, displays and integrations. */
  administer: { roles: ["admin"] },
} satisfies Record<string, Rule>

export type Action = keyof typeof rules

export type Refusal =
  { reason: "edition"; edition: Edition } | { reason: "role"; roles: readonly Role[] }

type Rights = Pick<User, "role" | "edition">
type Member = Pick<User, "id" | "role">

/** Why someone may not do something, or null if they may. A missing edition is named first. */
export function refusalOf(user: Rights, action: Action): Refusal | null {
  const { roles, edition }: Rule = rules[action]
  if (edition && Edition.options.indexOf(user.edition) < Edition.options.indexOf(edition)) {
    return { reason: "edition", edition }
  }
  return roles && !roles.includes(user.role) ? { reason: "role", roles } : null
}

export function can(user: Rights, action: Action): boolean {
  return refusalOf(user, action) === null
}

// The rules below are about something that the person can already open.

export function canDeleteNote(user: Member, note: { ownerId: string; shared: boolean }): boolean {
  return note.ownerId === user.id || (note.shared && user.role === "admin")
}

export function canRenameFolder(user: Member, folder: Pick<Folder, "teamId" | "ownerId">): boolean {
  return folder.ownerId === user.id || (folder.teamId !== null && user.role === "admin")
}

export function canDeleteFolder(
  user: Member,
  folder: Pick<Folder, "teamId" | "ownerId" | "home">
): boolean {
  return folder.teamId === null ? folder.ownerId === user.id && !folder.home : user.role === "admin"
}

export function canDecide(
  user: Rights & Member,
  request: { approverId: string; submitterId: string }
): boolean {
  return can(user, "approve") && request.approverId === user.id && request.submitterId !== user.id
}
