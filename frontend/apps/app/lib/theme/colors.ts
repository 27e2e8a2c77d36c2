import { useMemo } from "react"
import { useCSSVariable } from "uniwind"

const variables = {
  background: "--color-background",
  foreground: "--color-foreground",
  primary: "--color-primary",
  primaryForeground: "--color-primary-foreground",
  muted: "--color-muted",
  mutedForeground: "--color-muted-foreground",
  border: "--color-border",
  outline: "--color-outline",
  desk: "--color-desk",
  paper: "--color-paper",
  guide: "--color-guide",
  destructive: "--color-destructive",
  warning: "--color-warning",
  success: "--color-success",
}
const tokens = Object.keys(variables)
const names = Object.values(variables)

export type ThemeColors = Record<keyof typeof variables, string>

/** The tokens of global.css as values, for SVG and other props that take no class name. */
export function useThemeColors(): ThemeColors {
  const values = useCSSVariable(names)
  return useMemo(
    () => Object.fromEntries(tokens.map((token, index) => [token, values[index]])) as ThemeColors,
    [values]
  )
}
