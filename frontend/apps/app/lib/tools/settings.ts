import type { Pen } from "@sitenote/notebook/items/stroke"

export interface PenStyle {
  pen: Pen
  color: string
  /** In page points. */
  width: number
}

/** What the tools remember for each person. */
export interface ToolSettings {
  pen: PenStyle
  highlighter: PenStyle
  favourites: PenStyle[]
  snapsShapes: boolean
  eraserMode: "whole" | "partial"
  /** In screen points, so that zooming in erases finely. */
  eraserRadius: number
  eraserReturns: boolean
  textColor: string
  fontSize: number
  drawsWithFinger: boolean
  /** Until the user has set the switch, the first pen turns it off. */
  fingerChosen: boolean
}

export const INK_COLORS = {
  black: "#18181b",
  red: "#dc2626",
  blue: "#1d4ed8",
  green: "#15803d",
  orange: "#ea580c",
  purple: "#9333ea",
  grey: "#71717a",
  pink: "#db2777",
  sky: "#0891b2",
  brown: "#854d0e",
  yellow: "#facc15",
  white: "#ffffff",
} as const

export const HIGHLIGHTER_COLORS = {
  yellow: "#fde047",
  green: "#4ade80",
  sky: "#38bdf8",
  pink: "#f472b6",
  orange: "#fb923c",
  purple: "#c084fc",
} as const

export type ColorName = keyof typeof INK_COLORS

const PT_PER_MM = 72 / 25.4
const fromMm = (mm: number): number => Math.round(mm * PT_PER_MM * 100) / 100

/** Pens are sold by the millimetre. */
export const widthInMm = (width: number): number => Math.round((width / PT_PER_MM) * 10) / 10

export const PEN_WIDTHS = [0.1, 0.3, 0.5, 0.7, 1.5, 3].map(fromMm)
export const HIGHLIGHTER_WIDTHS = [1, 2, 3.5, 5, 10, 20].map(fromMm)
export const ERASER_RADII = { small: 5, medium: 12, large: 28 } as const
export const FONT_SIZES = [8, 11, 14, 18, 28, 48]
export const MAX_FAVOURITES = 5

const pen = (color: string): PenStyle => ({ pen: "pressure", color, width: fromMm(0.7) })

export const DEFAULT_SETTINGS: ToolSettings = {
  pen: pen(INK_COLORS.black),
  highlighter: { pen: "highlighter", color: HIGHLIGHTER_COLORS.yellow, width: fromMm(5) },
  favourites: [INK_COLORS.black, INK_COLORS.red, INK_COLORS.blue].map(pen),
  snapsShapes: true,
  eraserMode: "whole",
  eraserRadius: ERASER_RADII.medium,
  eraserReturns: false,
  textColor: INK_COLORS.black,
  fontSize: 14,
  drawsWithFinger: true,
  fingerChosen: false,
}

export const isSameStyle = (a: PenStyle, b: PenStyle): boolean =>
  a.pen === b.pen && a.color === b.color && a.width === b.width

/** The tool, and the setting, that holds a style. */
export const holderOf = ({ pen }: PenStyle): "pen" | "highlighter" =>
  pen === "highlighter" ? "highlighter" : "pen"

export function toggleFavourite(favourites: readonly PenStyle[], style: PenStyle): PenStyle[] {
  const others = favourites.filter(favourite => !isSameStyle(favourite, style))
  const hasRoom = favourites.length < MAX_FAVOURITES
  return others.length === favourites.length && hasRoom ? [...others, style] : others
}

export const colorNameOf = (color: string): ColorName | undefined =>
  [...Object.entries(INK_COLORS), ...Object.entries(HIGHLIGHTER_COLORS)].find(
    ([, value]) => value === color
  )?.[0] as ColorName | undefined
