import { drawPage } from "@sitenote/notebook/draw/draw-page"
import { fitPixels, PREVIEW_PIXELS } from "@sitenote/notebook/drawing/tiles"
import { createContent } from "@sitenote/notebook/state/content"
import sharp from "sharp"
import { fileFault } from "../drawings/faults"
import type { DrawingLibrary } from "../drawings/library"
import { ApiError } from "../http/errors"
import type { MediaRow } from "../media/tables"
import { embedPicture } from "./embed-picture"
import { type ExportJob, type PageState, pictureKey, type PictureUse, UNCROPPED } from "./job"
import type { ExportSources } from "./sources"

const MOST_EXPORT_MB = 1000

/**
 * Gathers the originals and pictures of some pages. One that is missing is an error, never a gap.
 * With `longSide`, the job is for a raster of that size, and a small one is drawn from previews.
 */
export async function prepareJob(
  drawings: DrawingLibrary,
  title: string,
  pages: PageState[],
  { media, signal, longSide }: ExportSources & { longSide?: number }
): Promise<ExportJob> {
  const job: ExportJob = { title, pages, pdfs: new Map(), pictures: new Map() }
  const coarse = longSide !== undefined && longSide <= PREVIEW_PIXELS
  const files = new Map<string, MediaRow>()
  let pictureBytes = 0

  for (const use of pages.flatMap(usesOf)) {
    signal?.throwIfAborted()
    const key = pictureKey(use)
    if (job.pictures.has(key)) continue
    const file = files.get(use.mediaId) ?? (await media(use.mediaId))
    files.set(file.id, file)
    const source = await drawings.source(file, use.pageIndex ?? 0)
    const { crop } = use

    if (coarse) {
      const preview = sharp((await drawings.renderer.preview(source, { signal })).bytes)
      const pixels = fitPixels(source.size, PREVIEW_PIXELS)
      job.pictures.set(key, await embedPicture(preview, { pixels, crop, lossy: true, longSide }))
    } else if (source.pixels) {
      const lossy = !/png|tiff|gif/.test(source.contentType)
      const cutting = { pixels: source.pixels, crop, lossy, longSide }
      const picture = await embedPicture(await drawings.renderer.picture(source), cutting)
      job.pictures.set(key, picture)
      pictureBytes += picture.bytes.length
      if (pictureBytes > MOST_EXPORT_MB * 2 ** 20) throw tooLarge()
    } else if (use.pageIndex === undefined) {
      throw fileFault("file_unsupported", `"${file.name}" is placed as a picture, but is a PDF`)
    } else if (!job.pdfs.has(file.id)) {
      const path = await source.localPath()
      job.pdfs.set(file.id, { path, password: source.password, name: file.name })
    }
  }
  return job
}

function tooLarge(): ApiError {
  const message = `An export holds at most ${MOST_EXPORT_MB} MB of pictures; choose fewer pages`
  return new ApiError(413, "export_too_large", message)
}

function usesOf({ page, look, items }: PageState): PictureUse[] {
  // Strokes hold no pictures, and their geometry is the worker's job.
  const others = createContent(items.filter(item => item.kind !== "stroke"))
  const placed = drawPage(page, others, look)
    .layers.flatMap(layer => layer.drawables)
    .filter(drawable => drawable.type === "picture")
  const { background } = page
  if (!look.background || background.type === "blank") return placed
  return [{ ...background, crop: UNCROPPED }, ...placed]
}
