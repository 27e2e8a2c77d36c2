import { ApiError } from "@sitenote/client/api/api-error"
import { create } from "zustand"

import { deviceOutlet } from "./device-outlet"
import type { OutgoingFile, PrintLayout } from "./outgoing-file"

/**
 * The one way by which anything leaves the app. While this holds a reason, nothing does: buttons
 * show the reason, and every function below refuses.
 */
export const useOutletBlock = create<string | null>(() => null)

function gated<Input>(send: (input: Input) => Promise<void>): (input: Input) => Promise<void> {
  return async input => {
    const reason = useOutletBlock.getState()
    if (reason !== null) throw new ApiError(0, "export_blocked", reason)
    await send(input)
  }
}

/** Through the share sheet on a phone, and as a download in a browser. */
export const handOver = gated<OutgoingFile>(deviceOutlet.share)
export const printPdf = gated<Uint8Array<ArrayBuffer>>(deviceOutlet.printPdf)
export const printLayout = gated<PrintLayout>(deviceOutlet.printLayout)
export const handOverLayout = gated<PrintLayout>(deviceOutlet.shareLayoutAsPdf)
