import type { Person } from "@sitenote/notebook/account/user"
import { useQuery } from "@tanstack/react-query"

import { defineStrings } from "@/lib/i18n/strings"
import { useClient } from "@/lib/sync/hooks"

const { useT } = defineStrings("people", {
  en: { unknown: "A colleague" },
  ja: { unknown: "他のメンバー" },
})

export type People = ReadonlyMap<string, Person>

const nobody: People = new Map()
const byId = (people: Person[]): People => new Map(people.map(person => [person.id, person]))

/** Everyone in the organization by id, offline too. Empty until it has loaded. */
export function usePeople(): People {
  const client = useClient()
  const { data } = useQuery({
    queryKey: ["people"],
    queryFn: () => client.cached("people", () => client.api.get("/people")),
    select: byId,
    staleTime: 5 * 60_000,
  })
  return data ?? nobody
}

/** Names people by id. Someone who has left, or is not known yet, is "A colleague". */
export function useNameOf(): (userId: string) => string {
  const t = useT()
  const people = usePeople()
  return userId => people.get(userId)?.displayName ?? t("unknown")
}
