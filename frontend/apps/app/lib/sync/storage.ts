import { createAsyncStorage, type AsyncStorage } from "@react-native-async-storage/async-storage"

/** One person's own store. Ids are random UUIDs, so people of different servers never share one. */
export function storageOf(userId: string): AsyncStorage {
  return createAsyncStorage(`sitenote-${userId}`)
}
