import { readFile } from "node:fs/promises"
import { fileFault } from "../faults"
import type { Raster } from "../raster"

/** sharp's build has no HEVC decoder. What comes out is already upright. */
export async function decodeHeic(path: string): Promise<Raster> {
  const { default: decode } = await import("heic-decode")
  const buffer = await readFile(path)
  try {
    const { width, height, data } = await decode({ buffer })
    return { width, height, pixels: new Uint8Array(data.buffer) }
  } catch {
    throw fileFault("file_damaged", "The HEIC picture is damaged or cut short")
  }
}
