import { QueryClient } from "@tanstack/react-query"

/**
 * Requests are always attempted: a site's own server may be reachable while the device reports no
 * internet, and a failure should show at once. Lists are fetched again when the socket reconnects.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: 5_000 },
    mutations: { networkMode: "always" },
  },
})
