import type { Drawable } from "./drawable"
import type { LayerLook } from "./page-look"

/** White stays white under a tint: it is the ground of a label or a pin, not ink. */
const tinted = (color: string, tint: string): string => (/^#f{6}$/i.test(color) ? color : tint)

/** A layer's look goes on each drawable, since group opacity costs a bitmap on Android. */
export function restyle<Of extends Drawable>(drawable: Of, look: Omit<LayerLook, "id">): Of {
  const { opacity, tint } = look
  if (opacity === 1 && tint === null) return drawable
  const styled: Drawable = { ...drawable }
  if (opacity < 1) styled.opacity = (drawable.opacity ?? 1) * opacity
  if (tint !== null && styled.type === "text") styled.color = tinted(styled.color, tint)
  if (tint !== null && styled.type === "path") {
    styled.fill &&= tinted(styled.fill, tint)
    styled.stroke &&= tinted(styled.stroke, tint)
  }
  return styled as Of
}
