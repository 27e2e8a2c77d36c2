import { isRejection } from "@sitenote/notebook/protocol/frames"
import { type Spot, strokesOn } from "../../log/testing/writing"
import type { ServerProcess } from "../../testing/process"
import { RawSocket } from "./raw-socket"

export interface Interrupted {
  acknowledgedIds: string[]
  /** Sends every stroke again, as a device would, and waits for all the verdicts. */
  resend(socket: RawSocket): Promise<string[]>
}

/** Streams strokes to a node, and kills it with SIGKILL while many are on their way. */
export async function killMidWrite(
  node: ServerProcess,
  token: string,
  spot: Spot
): Promise<Interrupted> {
  const batches = strokesOn(spot, 3000).map(stroke => ({
    id: stroke.id,
    noteId: spot.noteId,
    events: [stroke],
  }))
  const socket = await RawSocket.open(node.url, token)
  for (let sent = 0; sent < 600;) {
    for (const batch of batches.slice(sent, (sent += 100)))
      socket.send({ type: "stroke.append", batches: [batch] })
    await socket.until(() => socket.verdicts.size >= sent - 150)
  }
  await node.kill("SIGKILL")
  await socket.closed

  return {
    acknowledgedIds: [...socket.verdicts.values()]
      .filter(verdict => !isRejection(verdict))
      .map(({ id }) => id),
    async resend(to) {
      for (let i = 0; i < batches.length; i += 500)
        to.send({ type: "stroke.append", batches: batches.slice(i, i + 500) })
      await to.until(() => to.verdicts.size >= batches.length)
      return batches.map(({ id }) => id)
    },
  }
}
