import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import { sceneOf } from "@sitenote/notebook/scene/scenes"
import type { Replica } from "@sitenote/notebook/state/replica"
import { useSyncExternalStore } from "react"

/** Undefined until the page has loaded. */
export const useScene = (replica: Replica, pageId: string): PageScene | undefined =>
  useSyncExternalStore(replica.subscribe, () => sceneOf(replica, pageId))
