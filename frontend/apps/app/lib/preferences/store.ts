import { createAsyncStorage } from "@react-native-async-storage/async-storage"
import { create, type StoreApi, type UseBoundStore } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

export type Preferences<Values> = UseBoundStore<StoreApi<Values>> & {
  persist: { rehydrate: () => Promise<void> | void }
}

const disk = createAsyncStorage("sitenote-preferences")
const personal: Preferences<unknown>["persist"][] = []
let person = "nobody"

function remembered<Values extends object>(
  name: string,
  defaults: Values,
  owner: () => string
): Preferences<Values> {
  const keyOf = (key: string) => `${owner()}/${key}`
  return create<Values>()(
    persist(() => defaults, {
      name,
      version: 1,
      merge: stored => ({ ...defaults, ...(stored as Partial<Values> | undefined) }),
      storage: createJSONStorage(() => ({
        getItem: key => disk.getItem(keyOf(key)),
        // On a full device a choice lasts for this run only; the sync banner reports the cause.
        setItem: (key, value) => disk.setItem(keyOf(key), value).catch(() => {}),
        removeItem: key => disk.removeItem(keyOf(key)),
      })),
    })
  )
}

/** A zustand store of plain values, remembered for each person. Change it with `setState`. */
export function createPreferences<Values extends object>(
  name: string,
  defaults: Values
): Preferences<Values> {
  const store = remembered(name, defaults, () => person)
  personal.push(store.persist)
  return store
}

/** The same, for choices that belong to the device whoever is signed in. */
export function createDevicePreferences<Values extends object>(
  name: string,
  defaults: Values
): Preferences<Values> {
  return remembered(name, defaults, () => "device")
}

export async function loadPreferencesOf(userId: string): Promise<void> {
  person = userId
  await Promise.all(personal.map(store => store.rehydrate()))
}
