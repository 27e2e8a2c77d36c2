import type { SyncClient } from "@sitenote/client/sync-client"
import { addNetworkStateListener } from "expo-network"
import { AppState, Platform } from "react-native"

/** Asks the browser not to evict unsent work, and to warn before dropping what only memory holds. */
function guardBrowser(client: SyncClient): () => void {
  void navigator.storage?.persist()
  const warn = (event: BeforeUnloadEvent) => {
    const { state, storageFull, pendingCount } = client.status.getState()
    if (state === "saving" || (storageFull && pendingCount > 0)) event.preventDefault()
  }
  addEventListener("beforeunload", warn)
  return () => removeEventListener("beforeunload", warn)
}

/** Tells the client what the device knows about its network. Gives the function that stops it. */
export function followDevice(client: SyncClient): () => void {
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected === false ? client.noteOffline() : client.wake()
  )
  const foreground = AppState.addEventListener("change", state => {
    if (state === "active") client.wake()
  })
  const unguard = Platform.OS === "web" ? guardBrowser(client) : undefined
  return () => {
    network.remove()
    foreground.remove()
    unguard?.()
  }
}
