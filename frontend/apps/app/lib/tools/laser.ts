import type { Vec } from "@sitenote/notebook/geometry/matrix"

import type { Tool } from "./tool"

/** Points at the page for colleagues to see, and stores nothing. */
export const laser: Tool = {
  begin({ editor, guides }, start) {
    function point(at: Vec | undefined): void {
      const spot = at ? { x: at.x, y: at.y } : null
      guides.setState({ laser: spot })
      editor.note.setPresence({ laser: spot })
    }
    point(start)
    return {
      move: points => point(points[points.length - 1]),
      commit() {},
      exit: () => point(undefined),
    }
  },
}
