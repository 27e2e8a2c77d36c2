import { contentOf, type PageSnapshot } from "@sitenote/notebook/protocol/snapshot"
import { createContent, type PageContent } from "@sitenote/notebook/state/content"
import type { Replica } from "@sitenote/notebook/state/replica"
import { offlineError } from "../api/api-error"
import type { Device } from "../device"
import { catchUp, type NoteCopy } from "./note-copy"
import { covers } from "./seqs"

type PageState = "loading" | "loaded" | "partial"

export interface LoaderHost {
  /** Resolves once `holds` does, the link is down, or the note has been reloaded. */
  whenOrOffline(holds: () => boolean): Promise<void>
  onPageState(pageId: string, state: PageState): void
  /** The copy has a page for the cache. */
  onPageGained(): void
  /** Another tab took the cache past this copy, and there is no signal to follow it with. */
  onOvertaken(): Promise<void>
}

/** Brings one copy's pages from the cache or the server, each exactly as of the copy's position. */
export class PageLoader {
  /** Pages in the replica that lack some of their content. */
  readonly partial = new Set<string>()
  private readonly loads = new Map<string, Promise<void>>()
  private readonly fetches = new Map<string, Promise<void>>()

  constructor(
    private readonly device: Device,
    private readonly copy: NoteCopy,
    private readonly replica: Replica,
    private readonly host: LoaderHost
  ) {}

  /** Puts the page in the replica, in part if nothing better can be had. */
  load(pageId: string): Promise<void> {
    return shared(this.loads, pageId, async () => {
      if (!this.replica.contents.has(pageId)) {
        this.host.onPageState(pageId, "loading")
        await this.loadFromDevice(pageId)
      }
      if (this.partial.has(pageId)) await this.fetch(pageId).catch(() => undefined)
      this.host.onPageState(pageId, this.partial.has(pageId) ? "partial" : "loaded")
    })
  }

  /** Gets the whole page from the server, for the cache, and for the replica if it lacks some. */
  fetch(pageId: string): Promise<void> {
    const { copy, device, host } = this
    return shared(this.fetches, pageId, async () => {
      const tap = copy.tap()
      try {
        const url = `/notes/${copy.note.id}/pages/${pageId}`
        const page = await device.link.download<PageSnapshot>(url)
        if (page.epoch !== copy.epoch || !covers(page.seqs, tap.from)) throw offlineError()
        await host.whenOrOffline(() => covers(copy.seqs, page.seqs))
        if (!covers(copy.seqs, page.seqs)) throw offlineError()
        const content = catchUp(pageId, contentOf(page), page.seqs, tap)
        copy.uncachedPages.set(pageId, content)
        if (this.partial.has(pageId)) {
          this.show(pageId, content, true)
          host.onPageState(pageId, "loaded")
        }
        host.onPageGained()
      } finally {
        tap.close()
      }
    })
  }

  private async loadFromDevice(pageId: string): Promise<void> {
    const { copy, device, host } = this
    // A page that is yet to be added will be seen from its first event.
    const atHand = copy.outline.pages.has(pageId) ? copy.uncachedPages.get(pageId) : createContent()
    if (atHand) return this.show(pageId, atHand, true)

    const tap = copy.tap()
    try {
      const read = await device.cache.readPage(copy.note.id, pageId).catch(() => undefined)
      let stored = read?.epoch === copy.epoch ? read : undefined
      const isReached = (): boolean => !stored || covers(copy.seqs, stored.seqs)
      await host.whenOrOffline(isReached)
      if (!isReached()) {
        await host.onOvertaken()
        stored = undefined
      }
      const content = stored?.content ?? createContent()
      catchUp(pageId, content, stored?.seqs ?? tap.from, tap)
      const whole = !!stored?.whole && covers(stored.seqs, tap.from)
      this.show(pageId, content, whole)
      if (whole && stored?.worn) {
        copy.uncachedPages.set(pageId, content)
        host.onPageGained()
      }
    } finally {
      tap.close()
    }
  }

  private show(pageId: string, content: PageContent, whole: boolean): void {
    if (whole) this.partial.delete(pageId)
    else this.partial.add(pageId)
    this.replica.loadPage(pageId, content.items.values())
  }
}

/** Callers that ask for the same thing at once share one run. */
function shared(
  runs: Map<string, Promise<void>>,
  key: string,
  run: () => Promise<void>
): Promise<void> {
  const running = runs.get(key) ?? run().finally(() => runs.delete(key))
  runs.set(key, running)
  return running
}
