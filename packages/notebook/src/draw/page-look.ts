export interface LayerLook {
  id: string
  opacity: number
  /** Replaces the colour of the layer's ink. */
  tint: string | null
}

/** What of a page one reader sees, on a screen or in an export. */
export interface PageLook {
  /** Bottom first. Layers that are not listed are not drawn. */
  layers: readonly LayerLook[]
  /** Only this person's items, if set. */
  authorId: string | null
  background: boolean
}
