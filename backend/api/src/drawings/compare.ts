import { grow, transformBox } from "@sitenote/notebook/geometry/box"
import {
  invert,
  type Matrix,
  multiply,
  scaling,
  translation,
} from "@sitenote/notebook/geometry/matrix"
import type { Raster, Region } from "./raster"

/** Red and blue stay apart for people who confuse red and green. */
const REMOVED = [220, 38, 38]
const ADDED = [37, 99, 235]
const UNCHANGED = [150, 150, 150]
/** Differences in darkness below this are scanner noise or anti-aliasing. */
const NOISE = 0.2
const MOST_EARLIER_PIXELS = 2048

export interface Comparison {
  current: Raster
  /** Absent where the earlier sheet does not reach. */
  earlier?: { raster: Raster; fromCurrent: Matrix }
}

const toUnitSquare = ({ whole, rect }: Region): Matrix =>
  multiply(scaling(1 / whole.width, 1 / whole.height), translation(rect.x, rect.y))

/**
 * The part of the earlier revision that lies under a region of the current one, at the same
 * sharpness. `matrix` takes the earlier page's unit square to the current one's.
 */
export function earlierRegion(
  current: Region,
  matrix: Matrix
): { region: Region; fromCurrent: Matrix } | undefined {
  const [a, b, c, d] = multiply(scaling(current.whole.width, current.whole.height), matrix)
  const whole = {
    width: Math.max(1, Math.round(Math.hypot(a, b))),
    height: Math.max(1, Math.round(Math.hypot(c, d))),
  }
  const toEarlier = multiply(
    scaling(whole.width, whole.height),
    multiply(invert(matrix), toUnitSquare(current))
  )
  const tile = { minX: 0, minY: 0, maxX: current.rect.width, maxY: current.rect.height }
  const box = grow(transformBox(toEarlier, tile), 1)
  const x = Math.max(0, Math.floor(box.minX))
  const y = Math.max(0, Math.floor(box.minY))
  const width = Math.min(whole.width - x, Math.ceil(box.maxX) - x, MOST_EARLIER_PIXELS)
  const height = Math.min(whole.height - y, Math.ceil(box.maxY) - y, MOST_EARLIER_PIXELS)
  if (!(width > 0 && height > 0)) return undefined
  return {
    region: { whole, rect: { x, y, width, height } },
    fromCurrent: multiply(translation(-x, -y), toEarlier),
  }
}

/** Tints the lines that only one revision has. A shift of one pixel is not a change. */
export function tintChanges({ current, earlier }: Comparison): Raster {
  const { width, height } = current
  const now = darknessOf(current)
  const before = earlier ? resample(earlier, current) : new Float32Array(now.length)
  const nearNow = darkestNearby(now, width)
  const nearBefore = darkestNearby(before, width)
  const pixels = new Uint8Array(now.length * 4).fill(255)
  for (let at = 0; at < now.length; at++) {
    const added = isChange(now[at]!, nearBefore[at]!)
    const removed = isChange(before[at]!, nearNow[at]!)
    const color = added ? ADDED : removed ? REMOVED : UNCHANGED
    const strength = removed ? before[at]! : now[at]!
    for (let channel = 0; channel < 3; channel++) {
      pixels[at * 4 + channel] = 255 - (255 - color[channel]!) * strength
    }
  }
  return { width, height, pixels }
}

/** Resampling can halve a hairline's darkness, so the other revision must have less than that. */
const isChange = (darkness: number, otherNearby: number) => darkness - 2 * otherNearby > NOISE

function darknessOf({ pixels }: Raster): Float32Array {
  const darkness = new Float32Array(pixels.length / 4)
  for (let at = 0; at < darkness.length; at++) {
    const darkest = Math.min(pixels[at * 4]!, pixels[at * 4 + 1]!, pixels[at * 4 + 2]!)
    darkness[at] = (1 - darkest / 255) * (pixels[at * 4 + 3]! / 255)
  }
  return darkness
}

function resample(
  { raster, fromCurrent: [a, b, c, d, e, f] }: NonNullable<Comparison["earlier"]>,
  { width, height }: Raster
): Float32Array {
  const source = darknessOf(raster)
  const read = (x: number, y: number) =>
    x < 0 || x >= raster.width ? 0 : (source[y * raster.width + x] ?? 0)
  const result = new Float32Array(width * height)
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const u = a * (column + 0.5) + c * (row + 0.5) + e - 0.5
      const v = b * (column + 0.5) + d * (row + 0.5) + f - 0.5
      const x = Math.floor(u)
      const y = Math.floor(v)
      const top = read(x, y) * (x + 1 - u) + read(x + 1, y) * (u - x)
      const bottom = read(x, y + 1) * (x + 1 - u) + read(x + 1, y + 1) * (u - x)
      result[row * width + column] = top * (y + 1 - v) + bottom * (v - y)
    }
  }
  return result
}

function darkestNearby(darkness: Float32Array, width: number): Float32Array {
  const across = darkness.map((value, at) =>
    Math.max(value, at % width ? darkness[at - 1]! : 0, (at + 1) % width ? darkness[at + 1]! : 0)
  )
  return across.map((value, at) =>
    Math.max(value, across[at - width] ?? 0, across[at + width] ?? 0)
  )
}
