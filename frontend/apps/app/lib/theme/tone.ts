/** What a piece of text or an icon means, and so which colour it takes. */
export type Tone = "default" | "muted" | "inverse" | "destructive" | "warning" | "success"

export type StatusTone = Exclude<Tone, "inverse">

export const textTones: Record<Tone, string> = {
  default: "text-foreground",
  muted: "text-muted-foreground",
  inverse: "text-primary-foreground",
  destructive: "text-destructive",
  warning: "text-warning",
  success: "text-success",
}

export const surfaceTones: Record<StatusTone, string> = {
  default: "bg-muted",
  muted: "bg-muted",
  destructive: "bg-destructive-surface",
  warning: "bg-warning-surface",
  success: "bg-success-surface",
}
