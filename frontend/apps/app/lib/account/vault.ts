import * as SecureStore from "expo-secure-store"

import { SESSION_KEY, type Vault } from "./stored-session"

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, options),
  write: text => SecureStore.setItemAsync(SESSION_KEY, text, options),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
}
