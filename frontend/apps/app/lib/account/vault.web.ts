import { SESSION_KEY, type Vault } from "./stored-session"

export const vault: Vault = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async text => localStorage.setItem(SESSION_KEY, text),
  clear: async () => localStorage.removeItem(SESSION_KEY),
  onChangeElsewhere: listener =>
    addEventListener("storage", ({ key }) => (key === SESSION_KEY || key === null) && listener()),
}
