import type { Person } from "@sitenote/notebook/account/user"
import { useQuery } from "@tanstack/react-query"

import { useClient } from "@/lib/sync/hooks"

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
