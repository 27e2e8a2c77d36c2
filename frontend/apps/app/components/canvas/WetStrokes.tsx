import type { OpenNote } from "@sitenote/client/notes/open-note"
import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import type { Viewport } from "@/lib/canvas/viewport"
import type { WetInk } from "@/lib/canvas/wet-ink"

import { WetStrokeView } from "./WetStrokeView"

export type Colleagues = Pick<OpenNote, "peers" | "wetStrokes">

interface Surface {
  scene: PageScene
  look: PageLook
  viewport: Viewport
}

export function MyWetStroke({
  wetInk,
  ...surface
}: Surface & { wetInk: WetInk }): ReactElement | null {
  const stroke = useStore(wetInk.stroke)
  return stroke && <WetStrokeView key={stroke.id} stroke={stroke} {...surface} />
}

export function ColleaguesWetStrokes({
  note,
  ...surface
}: Surface & { note: Colleagues }): ReactElement[] {
  const strokes = useStore(note.wetStrokes)
  const peers = useStore(note.peers)
  const { authorId } = surface.look
  return [...strokes].flatMap(([connectionId, stroke]) => {
    const writer = peers.find(peer => peer.connectionId === connectionId)
    if (authorId !== null && writer?.userId !== authorId) return []
    const name = writer?.displayName
    return <WetStrokeView key={stroke.id} stroke={stroke} writerName={name} {...surface} />
  })
}
