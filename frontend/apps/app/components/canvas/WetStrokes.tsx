import type { OpenNote } from "@sitenote/client/notes/open-note"
import type { PageLook } from "@sitenote/notebook/draw/page-look"
import type { PageScene } from "@sitenote/notebook/scene/page-scene"
import { type ReactElement, useCallback, useRef, useSyncExternalStore } from "react"
import { useStore } from "zustand"

import type { Viewport } from "@/lib/canvas/viewport"
import type { WetInk } from "@/lib/canvas/wet-ink"

import { type WetStrokeHandle, WetStrokeView } from "./WetStrokeView"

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
  const view = useRef<WetStrokeHandle>(null)
  // Most moves of the pen only change the path, and never reach React.
  const subscribe = useCallback(
    (render: () => void) =>
      wetInk.stroke.subscribe(stroke => {
        if (!stroke || !view.current?.extend(stroke)) render()
      }),
    [wetInk]
  )
  const stroke = useSyncExternalStore(subscribe, wetInk.stroke.getState)
  return stroke && <WetStrokeView key={stroke.id} ref={view} stroke={stroke} {...surface} />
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
