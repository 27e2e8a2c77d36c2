import { TRASH_DAYS, type NoteSummary } from "@sitenote/notebook/protocol/note"
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import dayjs from "dayjs"

import { useClient } from "@/lib/sync/hooks"

export function useTrash(): UseInfiniteQueryResult<NoteSummary[]> {
  const { api } = useClient()
  return useInfiniteQuery({
    queryKey: ["lists", "trash"],
    queryFn: ({ pageParam }) => api.get("/notes", { query: { trash: "true", cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    select: ({ pages }) => pages.flatMap(page => page.notes),
    staleTime: 0,
  })
}

export function useRestoreNote(): (id: string) => Promise<void> {
  const { api } = useClient()
  const queries = useQueryClient()
  return async id => {
    await api.post("/notes/{id}/restore", { path: { id } })
    await queries.invalidateQueries({ queryKey: ["lists"] })
  }
}

export function daysLeftInTrash({ deletedAt }: NoteSummary): number {
  return Math.max(1, TRASH_DAYS - dayjs().diff(deletedAt, "day"))
}
