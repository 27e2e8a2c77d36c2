import type { ReactElement } from "react"
import { useStore } from "zustand"

import { Banner } from "@/components/kit/Banner"
import { useNameOf } from "@/lib/account/people"
import { useEditor, usePageId } from "@/lib/editor/context"
import { useT } from "@/lib/editor/strings"
import { useT as useLayersT } from "@/lib/layers/strings"
import { useT as usePresenceT } from "@/lib/presence/strings"
import { usePeerValues } from "@/lib/presence/use-peers"

/** Lasting states that change what the page shows or takes. */
export function EditorNotices(): ReactElement {
  const t = useT()
  const layersT = useLayersT()
  const presenceT = usePresenceT()
  const { note, store, myView } = useEditor()
  const nameOf = useNameOf()
  const pageId = usePageId()
  const isPartial = useStore(note.state, state => state.pages[pageId] === "partial")
  const readOnly = useStore(note.state, state => state.readOnly)
  const authorId = useStore(myView, view => view.authorId)
  const following = useStore(store, state => state.following)
  const [followed] = usePeerValues(peers =>
    peers.filter(peer => peer.connectionId === following).map(peer => peer.displayName)
  )
  return (
    <>
      {readOnly && <Banner tone="warning" icon="lock-outline" message={t("readOnly")} />}
      {isPartial && <Banner tone="warning" icon="cloud-outline" message={t("partial")} />}
      {authorId && (
        <Banner
          icon="filter-outline"
          message={layersT("filtered", { name: nameOf(authorId) })}
          action={{ label: layersT("showAll"), onPress: () => myView.setState({ authorId: null }) }}
        />
      )}
      {followed && (
        <Banner
          icon="eye-outline"
          message={presenceT("following", { name: followed })}
          action={{ label: presenceT("stop"), onPress: () => store.setState({ following: null }) }}
        />
      )}
    </>
  )
}
