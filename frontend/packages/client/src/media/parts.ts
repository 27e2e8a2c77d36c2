import type { KeyValueStore } from "../platform"
import type { FileStore } from "./file-store"
import type { MediaServer } from "./media-server"
import type { Patience } from "./patience"
import type { Shelf } from "./shelf"

/** What the queues and caches of one person's media share. */
export interface MediaParts {
  server: MediaServer
  storage: KeyValueStore
  files: FileStore
  shelf: Shelf
  patience: Patience
}
