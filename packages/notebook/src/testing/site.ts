import { writeStroke } from "../edit/items"
import { firstPage } from "../edit/pages"
import { UndoStack } from "../edit/undo-stack"
import { type Batch, type LoggedEvent, noteEventSchema } from "../model/events"
import { newId } from "../model/values"
import { admit } from "../state/admit"
import { liveItems } from "../state/content"
import { createOutline, liveLayers, livePages } from "../state/outline"
import { Refusal } from "../state/refusal"
import { Replica } from "../state/replica"

/** One note with its log, and devices that exchange events with it only when told to. */
export class Site {
  outline = createOutline()
  log: LoggedEvent[] = []

  constructor() {
    this.take({ events: firstPage() }, { id: newId(), unlocksAnyLayer: true })
  }

  take(batch: Batch, writer) {
    const events = JSON.parse(JSON.stringify(batch.events)).map(e => noteEventSchema.parse(e))
    this.log.push(...admit(this.outline, { ...batch, events }, writer, 1).events)
  }

  device(unlocksAnyLayer = false) {
    return new Device(this, { id: newId(), unlocksAnyLayer })
  }
}

export class Device {
  replica: Replica
  history: UndoStack
  outbox: { id: string; batch: Batch }[] = []
  refused: { code: string; batch: Batch }[] = []

  constructor(
    readonly site: Site,
    readonly writer
  ) {
    this.replica = new Replica(writer)
    this.history = new UndoStack(this.replica, events => {
      const entry = { id: newId(), batch: { events, seenSeq: this.replica.confirmedSeq() } }
      this.replica.propose(entry.id, entry.batch)
      this.outbox.push(entry)
    })
    this.sync()
  }

  get pages() {
    return livePages(this.replica.outline)
  }

  layers(page = this.pages[0]) {
    return liveLayers(this.replica.outline, page.id, this.writer.id)
  }

  items(layer?) {
    const layers = layer ? [layer] : this.pages.flatMap(page => this.layers(page))
    return layers.flatMap(({ id, pageId }) => liveItems(this.replica.contents.get(pageId), id))
  }

  ids(layer?) {
    return this.items(layer).map(item => item.id)
  }

  commit(...events) {
    this.history.commit(events.flat())
    return this
  }

  write(layer = this.layers()[0]) {
    const points = [0, 1, 2, 3].map(i => [i * 10, 0, 0.5, i] as [number, number, number, number])
    const target = { pageId: layer.pageId, layerId: layer.layerId ?? layer.id }
    const events = writeStroke(target, points, { color: "#000000", width: 1 })
    this.commit(events)
    return events[0].id
  }

  sync() {
    const refusedIds = new Set<string>()
    for (const { id, batch } of this.outbox.splice(0)) {
      try {
        this.site.take(batch, this.writer)
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        this.refused.push({ code: error.code, batch })
        refusedIds.add(id)
      }
    }
    this.replica.withdraw(refusedIds)
    this.replica.confirm(this.site.log.filter(e => !e.private || e.authorId === this.writer.id))
    return this
  }
}

export function syncAll(...devices: Device[]) {
  for (const device of [...devices, ...devices]) device.sync()
}

export function pair() {
  const site = new Site()
  return { site, a: site.device(), b: site.device() }
}
