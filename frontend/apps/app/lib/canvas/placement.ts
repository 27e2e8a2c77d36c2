import type { Matrix } from "@sitenote/notebook/geometry/matrix"
import type { ViewStyle } from "react-native"

type Step =
  | { translateX: number }
  | { translateY: number }
  | { rotate: string }
  | { scaleX: number }
  | { scaleY: number }

/** A matrix as the steps that every platform's views can take. Android's cannot be skewed. */
export function transformSteps(matrix: Matrix): Step[] {
  "worklet"
  const [a, b, c, d, e, f] = matrix
  const scaleX = Math.sqrt(a * a + b * b)
  return [
    { translateX: e },
    { translateY: f },
    { rotate: `${((Math.atan2(b, a) * 180) / Math.PI).toFixed(5)}deg` },
    { scaleX },
    { scaleY: scaleX === 0 ? 0 : (a * d - b * c) / scaleX },
  ]
}

/** Lays a view at its parent's origin, then moves it by `matrix`, free of layout's rounding. */
export const placedBy = (matrix: Matrix): ViewStyle => ({
  position: "absolute",
  left: 0,
  top: 0,
  transformOrigin: "0px 0px",
  transform: transformSteps(matrix),
})
