import { useState } from "react"

import { createPreferences } from "@/lib/preferences/store"
import { useIsWide } from "@/lib/ui/layout"

const useDocked = createPreferences("docks", { pages: false, layers: false })

/** Whether a panel is open. Docked beside the page, that is remembered; over it on a phone, not. */
export function usePanel(name: "pages" | "layers"): [open: boolean, toggle: () => void] {
  const docked = useDocked(panels => panels[name])
  const [shown, setShown] = useState(false)
  return useIsWide()
    ? [docked, () => useDocked.setState({ [name]: !docked })]
    : [shown, () => setShown(!shown)]
}
