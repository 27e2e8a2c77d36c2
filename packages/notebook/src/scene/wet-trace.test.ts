import { expect, it } from "vitest"
import { scaling } from "../geometry/matrix"
import { colorAt, pointsAt } from "../testing/drawing"
import { createLens, PIXEL } from "./lens"
import { WetTrace } from "./wet-trace"

const lens = createLens(scaling(1), { width: 800, height: 800 }, 1)
const style = { id: "s", pageId: "p", layerId: "l", color: "#000000", width: 3 }
const row = (y: number) => pointsAt(...Array.from({ length: 700 }, (_, x) => [x, y]))

it("@ink a long stroke stays whole as it grows, and is replaced when it snaps to a shape", () => {
  const tracer = new WetTrace()
  const inkedAt = (points: ReturnType<typeof row>, y: number) => {
    const { drawable } = tracer.trace({ ...style, pen: "pressure", points }, lens)!
    return [0, 128, 256, 400, 699].filter(x => colorAt([drawable], x * PIXEL, y * PIXEL))
  }
  const points = row(50)
  expect(inkedAt(points.slice(0, 300), 50)).toEqual([0, 128, 256])
  expect(inkedAt(points, 50)).toEqual([0, 128, 256, 400, 699])
  expect(inkedAt(row(90), 50)).toEqual([])
})
