import { PointerArbiter } from "@/lib/input/arbiter"
import type { ViewMover } from "@/lib/input/view-gesture"

/** An arbiter for which every pointer moves the page: a pen and a mouse as well as fingers. */
export function viewOnlyArbiter(view: ViewMover): PointerArbiter {
  return new PointerArbiter({
    view,
    fingerWorks: () => false,
    begin(contact) {
      let last = { x: contact.x, y: contact.y }
      const end = () => view.release({ x: 0, y: 0 })
      return {
        move(samples) {
          const to = samples[samples.length - 1]!
          view.drag(last, to, 1)
          last = to
        },
        end,
        cancel: end,
      }
    },
    tap() {},
    penSeen() {},
  })
}
