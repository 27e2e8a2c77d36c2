import type { SourceSize } from "@sitenote/notebook/drawing/tiles"
import { Image } from "expo-image"

/** Enough to fix a picture's proportions to a fraction of a point, without decoding all of it. */
const MEASURED_PIXELS = 2048

/** A picture's upright proportions, or null when this device cannot read it. */
export async function measurePicture(uri: string): Promise<SourceSize | null> {
  try {
    const image = await Image.loadAsync(uri, {
      maxWidth: MEASURED_PIXELS,
      maxHeight: MEASURED_PIXELS,
    })
    const { width, height } = image
    image.release()
    return { width, height }
  } catch {
    return null
  }
}
