import dayjs, { type ConfigType } from "dayjs"
import "dayjs/locale/ja"

import { common } from "./common"
import { useLanguage, type Language } from "./strings"

export interface Formats {
  date: (when: ConfigType) => string
  time: (when: ConfigType) => string
  dateTime: (when: ConfigType) => string
  /** As short as it can be: "Today 14:05", "Mar 3", "Mar 3, 2025". */
  recent: (when: ConfigType) => string
  bytes: (size: number) => string
}

function bytes(size: number): string {
  if (size < 1e6) return `${Math.ceil(size / 1e3)} KB`
  return size < 1e9 ? `${(size / 1e6).toFixed(1)} MB` : `${(size / 1e9).toFixed(1)} GB`
}

function formatsIn(language: Language, fullDate: string, dayOfYear: string): Formats {
  const as = (pattern: string) => (when: ConfigType) => dayjs(when).locale(language).format(pattern)
  const time = as("H:mm")
  return {
    date: as(fullDate),
    time,
    dateTime: as(`${fullDate} H:mm`),
    recent(when) {
      const now = dayjs()
      if (now.isSame(when, "day")) return common("today", { time: time(when) })
      if (now.subtract(1, "day").isSame(when, "day"))
        return common("yesterday", { time: time(when) })
      return as(now.isSame(when, "year") ? dayOfYear : fullDate)(when)
    },
    bytes,
  }
}

export const formats: Record<Language, Formats> = {
  en: formatsIn("en", "MMM D, YYYY", "MMM D"),
  ja: formatsIn("ja", "YYYY年M月D日", "M月D日(ddd)"),
}

export function useFormats(): Formats {
  return formats[useLanguage()]
}
