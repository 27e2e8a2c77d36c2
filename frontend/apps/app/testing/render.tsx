import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { render } from "@testing-library/react-native"
import type { ReactElement, ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import { DialogHost } from "@/components/kit/DialogHost"
import { ToastHost } from "@/components/kit/ToastHost"

/** Renders under the app's providers, so that dialogs and toasts appear on `screen`. */
export function renderInApp(element: ReactElement): ReturnType<typeof render> {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  })
  const wrapper = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <QueryClientProvider client={queries}>
        {children}
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
  return render(element, { wrapper })
}
