import type { SourceSize } from "@sitenote/notebook/drawing/tiles"

/** expo-image would hold a second copy of the file for as long as the tab lives. */
export function measurePicture(uri: string): Promise<SourceSize | null> {
  return new Promise(resolve => {
    const image = new Image()
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight })
    image.onerror = () => resolve(null)
    image.src = uri
  })
}
