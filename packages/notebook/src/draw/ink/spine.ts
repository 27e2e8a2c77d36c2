import type { InkPoint } from "../../ink/codec"
import type { Pen } from "../../items/stroke"
import { between, distance, handleOf, type Sample, splitAt, turnCosine } from "./samples"

export interface Nib {
  pen?: Pen
  width: number
}

/** At full pressure a pen is this much wider than its setting. Half pressure gives the setting. */
export const WIDEST = 1.5

/** A sharper turn than 62° is meant: a corner or a hook, never rounded off. */
const CORNER_COSINE = Math.cos((62 * Math.PI) / 180)

// Lengths in pen widths, since people choose a pen to suit the size of their writing.
const LEAST_STEP = 0.2
const CORNER_ARM = 0.75
const MOST_NUDGE = 0.12
const FLATNESS = 0.02

/** A highlighter is broad, but the hand that moves it is as steady as with a pen. */
const BROADEST_GAUGE_PT = 4
const MOST_SWELL = 0.3
const MOST_SUBDIVISIONS = 16

/**
 * A stroke's centre line: tremor evened out, corners left where they were written, and curves
 * through sparse points. It begins and ends exactly where the pen did.
 */
export function spineOf(points: readonly InkPoint[], nib: Nib): Sample[] {
  const gauge = Math.min(nib.width, BROADEST_GAUGE_PT)
  const knots = knotsOf(points, nib, gauge * LEAST_STEP)
  if (knots.length < 2) {
    return knots.map(dot => ({ ...dot, radius: Math.max(dot.radius, nib.width / 2) }))
  }
  evenOutRadii(knots)
  const corners = cornersOf(knots, gauge * CORNER_ARM)
  const spine = [knots[0]!]
  for (const run of splitAt(knots, (_before, _knot, _after, index) => corners.has(index))) {
    const steady = steadied(steadied(run, gauge * MOST_NUDGE), gauge * MOST_NUDGE)
    appendCurve(spine, steady, gauge * FLATNESS)
  }
  return spine
}

function knotsOf(points: readonly InkPoint[], nib: Nib, leastStep: number): Sample[] {
  // Some digitisers report no pressure at all.
  const pressed = (nib.pen ?? "pressure") === "pressure" && points.some(point => point[2] > 0)
  const knots: Sample[] = []
  points.forEach(([x, y, pressure], at) => {
    const knot = { x, y, at, radius: (nib.width / 2) * (pressed ? WIDEST - 1 + pressure : 1) }
    const previous = knots[knots.length - 1]
    if (!previous || distance(previous, knot) >= leastStep) knots.push(knot)
    else if (at === points.length - 1 && knots.length > 1) knots[knots.length - 1] = knot
    else previous.radius = Math.max(previous.radius, knot.radius)
  })
  return knots
}

/** Pressure jumps as the pen lands and lifts; ink can only swell so fast. */
function evenOutRadii(knots: Sample[]): void {
  const limit = (from: Sample, to: Sample): void => {
    to.radius = Math.min(to.radius, from.radius + distance(from, to) * MOST_SWELL)
  }
  let before = knots[0]!.radius
  for (let i = 1; i < knots.length - 1; i++) {
    const { radius } = knots[i]!
    knots[i]!.radius = (before + knots[i + 1]!.radius) / 4 + radius / 2
    before = radius
  }
  for (let i = 1; i < knots.length; i++) limit(knots[i - 1]!, knots[i]!)
  for (let i = knots.length - 1; i > 0; i--) limit(knots[i]!, knots[i - 1]!)
}

/** Turns are measured over an arm's length, so that the steps of a pixel grid are not corners. */
function cornersOf(knots: readonly Sample[], arm: number): Set<number> {
  const reach = (from: number, step: number): Sample => {
    let to = from + step
    const most = Math.ceil(CORNER_ARM / LEAST_STEP)
    for (let i = 0; i < most && knots[to + step]; i++) {
      if (distance(knots[from]!, knots[to]!) >= arm) break
      to += step
    }
    return knots[to]!
  }
  const turns = knots.map((knot, i) =>
    i === 0 || i === knots.length - 1 ? 1 : turnCosine(reach(i, -1), knot, reach(i, 1))
  )
  const corners = new Set<number>()
  turns.forEach((turn, i) => {
    if (turn >= CORNER_COSINE) return
    const yieldsTo = (j: number): boolean =>
      turns[j]! < turn && distance(knots[i]!, knots[j]!) < arm
    if (!yieldsTo(i - 1) && !yieldsTo(i + 1)) corners.add(i)
  })
  return corners
}

/** Pulls each inner knot halfway to the chord of its neighbours, but no further than `most`. */
function steadied(run: readonly Sample[], most: number): Sample[] {
  return run.map((knot, i) => {
    const before = run[i - 1]
    const after = run[i + 1]
    if (!before || !after) return knot
    const behind = distance(before, knot)
    const target = between(before, after, behind / (behind + distance(knot, after) || 1))
    const pull = Math.min(0.5, most / distance(knot, target))
    const x = knot.x + (target.x - knot.x) * pull
    const y = knot.y + (target.y - knot.y) * pull
    return { x, y, radius: knot.radius, at: knot.at }
  })
}

function appendCurve(spine: Sample[], run: readonly Sample[], flatness: number): void {
  for (let i = 1; i < run.length; i++) {
    const from = run[i - 1]!
    const to = run[i]!
    const out = handleOf(run[i - 2], from, to)
    const back = handleOf(run[i + 1], to, from)
    const offChord = (x: number, y: number): number =>
      Math.abs((x - from.x) * (to.y - from.y) - (y - from.y) * (to.x - from.x))
    const bulge = (offChord(out.x, out.y) + offChord(back.x, back.y)) / (distance(from, to) || 1)
    const steps = Math.min(MOST_SUBDIVISIONS, Math.ceil(Math.sqrt(bulge / 2 / flatness)))
    for (let step = 1; step < steps; step++) {
      const t = step / steps
      const u = 1 - t
      const sample = between(from, to, t)
      sample.x = u * u * (u * from.x + 3 * t * out.x) + t * t * (3 * u * back.x + t * to.x)
      sample.y = u * u * (u * from.y + 3 * t * out.y) + t * t * (3 * u * back.y + t * to.y)
      spine.push(sample)
    }
    spine.push(to)
  }
}
