import { createAsyncStorage } from "@react-native-async-storage/async-storage"
import {
  createMediaLibrary,
  type MediaLibrary,
  type MediaStores,
  wipeMedia,
} from "@sitenote/client/media/library"
import type { SyncClient } from "@sitenote/client/sync-client"
import { Dimensions, PixelRatio } from "react-native"

import { useClient } from "@/lib/sync/hooks"
import { onSignOut } from "@/lib/sync/sign-out"

import { openFileStore } from "./file-store"
import "./strings"

const libraries = new WeakMap<SyncClient, MediaLibrary>()

const storesOf = (userId: string): MediaStores => ({
  storage: createAsyncStorage(`sitenote-media-records-${userId}`),
  files: openFileStore(userId),
})

onSignOut(userId => wipeMedia(storesOf(userId)))

/** The first call starts the uploads and imports that the client's person left waiting. */
export function mediaLibraryOf(client: SyncClient): MediaLibrary {
  const { width, height } = Dimensions.get("screen")
  const screenPixels = Math.max(width, height) * PixelRatio.get()
  const library =
    libraries.get(client) ??
    createMediaLibrary({ client, screenPixels, ...storesOf(client.user.id) })
  libraries.set(client, library)
  return library
}

export function useMediaLibrary(): MediaLibrary {
  return mediaLibraryOf(useClient())
}
