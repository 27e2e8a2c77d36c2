import sharp, { type Sharp } from "sharp"
import { expect } from "vitest"
import type { Raster } from "../raster"

export type Colour = (red: number, green: number, blue: number) => boolean

export const GREEN: Colour = (red, green, blue) => green - Math.max(red, blue) > 100
export const RED: Colour = (red, green, blue) => red - Math.max(green, blue) > 100
export const BLUE: Colour = (red, green, blue) => blue - Math.max(red, green) > 100

export async function decode(image: Uint8Array | Response): Promise<Raster> {
  if (image instanceof Response && !image.ok) throw new Error(await image.text())
  const bytes = image instanceof Response ? new Uint8Array(await image.arrayBuffer()) : image
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: data }
}

/** How many pixels have a colour, and their centre, divided by `scale`. */
export function find({ width, pixels }: Raster, colour: Colour, scale = 1) {
  let [count, x, y] = [0, 0, 0]
  for (let at = 0; at < pixels.length / 4; at++) {
    if (!colour(pixels[at * 4]!, pixels[at * 4 + 1]!, pixels[at * 4 + 2]!)) continue
    count++
    x += (at % width) + 0.5
    y += Math.floor(at / width) + 0.5
  }
  return { count, x: x / count / scale, y: y / count / scale }
}

export function expectNear(found: { x: number; y: number }, [x, y]: number[], within = 1): void {
  const miss = Math.hypot(found.x - x!, found.y - y!)
  expect(miss, `found at ${found.x}, ${found.y}; wanted ${x}, ${y}`).toBeLessThan(within)
}

export function colourAt({ width, pixels }: Raster, x: number, y: number): number[] {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4
  return [...pixels.subarray(at, at + 4)]
}

/** 600 × 400 and white, with a green square about (150, 100) and a blue one about (450, 300). */
export function testPhoto(): Sharp {
  const square = (x: number, y: number, fill: string) =>
    `<rect x="${x - 20}" y="${y - 20}" width="40" height="40" fill="${fill}"/>`
  const shapes = square(150, 100, "#0f0") + square(450, 300, "#00f")
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">${shapes}</svg>`
  return sharp(Buffer.from(svg)).flatten({ background: "#fff" })
}

/** The test photo as a camera stores it under an EXIF orientation. */
export function orientedPhoto(orientation: number): Promise<Buffer> {
  const turn = [0, 0, 180, 180, 90, 270, 270, 90][orientation - 1]
  const mirrored = [2, 4, 5, 7].includes(orientation)
  return testPhoto()
    .rotate(turn)
    .toBuffer()
    .then(turned => sharp(turned).flop(mirrored).withMetadata({ orientation }).jpeg().toBuffer())
}
