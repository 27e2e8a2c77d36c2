import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"

const READ_BYTES = 4 * 1024 * 1024
const STEP_BYTES = 16 * 1024
const LONGEST_TURN_MS = 6

type ReadRange = (start: number, length: number) => Promise<ArrayBuffer>

/** Hashes a file of any size in little memory, and gives way to the pen every few milliseconds. */
export async function streamedSha256(sizeBytes: number, read: ReadRange): Promise<string> {
  const hash = sha256.create()
  let turnStart = Date.now()
  for (let start = 0; start < sizeBytes; start += READ_BYTES) {
    const bytes = new Uint8Array(await read(start, Math.min(READ_BYTES, sizeBytes - start)))
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      hash.update(bytes.subarray(at, at + STEP_BYTES))
      if (Date.now() - turnStart < LONGEST_TURN_MS) continue
      await new Promise(resolve => setTimeout(resolve))
      turnStart = Date.now()
    }
  }
  return bytesToHex(hash.digest())
}
