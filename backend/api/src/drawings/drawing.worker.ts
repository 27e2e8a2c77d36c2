import { handOver } from "../workers/hand-over"
import { type Comparison, tintChanges } from "./compare"
import { OpenPages, type PageLocation } from "./pdf/open-pages"
import * as heic from "./pictures/heic"
import type { Raster, Region } from "./raster"

export { inspectPdf } from "./pdf/inspect"

const pages = new OpenPages()
const moved = (raster: Raster) => handOver(raster, raster.pixels)

/** Parses a page ahead of its tiles, and tells how many objects it draws. */
export function loadPage(location: PageLocation): Promise<number> {
  return pages.use(location, page => page.objectCount)
}

export async function drawPage(job: { location: PageLocation; region: Region }): Promise<Raster> {
  return moved(await pages.use(job.location, page => page.draw(job.region)))
}

export function readText(location: PageLocation): Promise<string> {
  return pages.use(location, page => page.text())
}

export async function decodeHeic(path: string): Promise<Raster> {
  return moved(await heic.decodeHeic(path))
}

export function compare(comparison: Comparison): Raster {
  return moved(tintChanges(comparison))
}
