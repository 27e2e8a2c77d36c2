import { expect, test } from "vitest"
import { liveItems } from "../state/content"
import { pair, syncAll } from "../testing/site"
import { momentsOf, replay, restoreRemoved } from "./history"
import { eraseItems } from "./items"
import { addLayer, removeLayer } from "./layers"

test("@ink history shows the page as it was, and restores what a colleague erased or deleted", () => {
  const { site, a, b } = pair()
  const pageId = a.pages[0].id
  a.commit(addLayer(a.replica, pageId, {}))
  const ids = a.layers().map(layer => a.write(layer))
  syncAll(a, b)
  b.commit(eraseItems(pageId, b.items(b.layers()[0]))).commit(removeLayer(b.layers()[1]))
  const later = b.write()
  syncAll(b, a)

  const moments = momentsOf(site.log)
  const kinds = moments.map(moment => moment.kind)
  expect(kinds).toEqual(["arranged", "arranged", "wrote", "erased", "removedLayer", "wrote"])
  expect(liveItems(replay(moments.slice(0, 3)).content).map(item => item.id)).toEqual(ids)

  syncAll(a.commit(restoreRemoved(a.replica, pageId, moments.slice(3))), b)
  expect(b.ids()).toEqual([ids[0], later, ids[1]])
  expect(restoreRemoved(a.replica, pageId, moments)).toEqual([])
})
