import { expect, test } from "vitest"
import { type Action, can, canDecide, canDeleteNote, refusalOf } from "./rules"
import { Edition, Role } from "./user"

test.each<[Action, Role[], Edition[]]>([
  ["call", Role.options, ["pro"]],
  ["useAi", Role.options, ["pro"]],
  ["useTemplate", Role.options, ["standard", "pro"]],
  ["buildTemplate", ["supervisor", "office", "admin"], ["standard", "pro"]],
  ["sendToSignage", ["supervisor", "office", "admin"], ["pro"]],
  ["approve", ["supervisor", "admin"], Edition.options],
  ["administer", ["admin"], Edition.options],
])("%s is for the roles %s in the editions %s", (action, roles, editions) => {
  expect(Role.options.filter(role => can({ role, edition: "pro" }, action))).toEqual(roles)
  expect(Edition.options.filter(edition => can({ role: "admin", edition }, action))).toEqual(
    editions
  )
})

test("a locked feature names the edition that it needs", () => {
  expect(refusalOf({ role: "worker", edition: "basic" }, "sendToSignage")).toEqual({
    reason: "edition",
    edition: "pro",
  })
})

test("a note is deleted by its owner, or by an admin if it is shared", () => {
  const note = { ownerId: "owner", shared: true }
  expect(canDeleteNote({ id: "owner", role: "worker" }, note)).toBe(true)
  expect(canDeleteNote({ id: "other", role: "supervisor" }, note)).toBe(false)
  expect(canDeleteNote({ id: "other", role: "admin" }, note)).toBe(true)
  expect(canDeleteNote({ id: "other", role: "admin" }, { ...note, shared: false })).toBe(false)
})

test("only the chosen approver decides, and never on their own request", () => {
  const me = { id: "me", role: "supervisor", edition: "basic" } as const
  expect(canDecide(me, { approverId: "me", submitterId: "other" })).toBe(true)
  expect(canDecide(me, { approverId: "me", submitterId: "me" })).toBe(false)
  expect(canDecide(me, { approverId: "third", submitterId: "other" })).toBe(false)
  expect(canDecide({ ...me, role: "office" }, { approverId: "me", submitterId: "other" })).toBe(
    false
  )
})
