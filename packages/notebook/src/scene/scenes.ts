import type { PageContent } from "../state/content"
import type { Replica } from "../state/replica"
import { PageScene } from "./page-scene"

const scenes = new WeakMap<PageContent, PageScene>()
const followed = new WeakSet<Replica>()

/** The one scene of a loaded page. It stays current for as long as the replica holds the page. */
export function sceneOf(replica: Replica, pageId: string): PageScene | undefined {
  const page = replica.outline.pages.get(pageId)
  const content = replica.contents.get(pageId)
  if (!page || !content) return undefined
  follow(replica)
  const scene = scenes.get(content) ?? new PageScene(page, content)
  scenes.set(content, scene)
  return scene
}

function follow(replica: Replica): void {
  if (followed.has(replica)) return
  followed.add(replica)
  replica.subscribe(change => {
    for (const pageId of change.outline ? replica.contents.keys() : change.items.keys()) {
      const content = replica.contents.get(pageId)
      const scene = content && scenes.get(content)
      if (!scene) continue
      scene.update(change.items.get(pageId) ?? [])
      scene.setPage(replica.outline.pages.get(pageId) ?? scene.page)
    }
  })
}
