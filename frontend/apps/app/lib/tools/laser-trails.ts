import type { Vec } from "@sitenote/notebook/geometry/matrix"

/** How long a spot that the laser has passed goes on glowing. */
export const GLOW_MS = 900

export interface Pointing {
  id: string
  /** Absent for my own. */
  name?: string
  at: Vec
}

export interface Trail extends Pointing {
  /** Whether the pointer is still down. */
  lit: boolean
  /** Oldest first. */
  spots: readonly (Vec & { time: number })[]
}

/** The trails a moment later: longer where someone has pointed on, and shorter at their faded ends. */
export function advanceTrails(
  trails: readonly Trail[],
  pointings: readonly Pointing[],
  now: number
): Trail[] {
  const glowing = ({ spots }: Trail) => spots.filter(({ time }) => now - time < GLOW_MS)
  const lit = pointings.map((pointing): Trail => {
    const before = trails.find(trail => trail.lit && trail.id === pointing.id)
    const spots = before ? glowing(before) : []
    const isStill = before?.at.x === pointing.at.x && before.at.y === pointing.at.y
    if (!isStill || spots.length === 0) spots.push({ ...pointing.at, time: now })
    return { ...pointing, lit: true, spots }
  })
  const fading = trails
    .filter(trail => !trail.lit || !pointings.some(({ id }) => id === trail.id))
    .map(trail => ({ ...trail, lit: false, spots: glowing(trail) }))
  return [...fading.filter(trail => trail.spots.length > 0), ...lit]
}
