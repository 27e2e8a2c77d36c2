import { type Moment, momentsOf } from "@sitenote/notebook/edit/history"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useEditor } from "@/lib/editor/context"

/** A page's history, oldest first, as of opening the view. It is not kept: it can be very long. */
export function useMoments(pageId: string): UseQueryResult<Moment[]> {
  const { note } = useEditor()
  return useQuery({
    queryKey: ["history", note.id, pageId],
    queryFn: async () => momentsOf(await note.readHistory(pageId)),
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
  })
}
