import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

let font: Buffer | undefined

/** BIZ UDGothic: the typeface of text on a page, and the stand-in for fonts that a PDF lacks. */
export function japaneseFont(): Buffer {
  const file = "@expo-google-fonts/biz-udgothic/400Regular/BIZUDGothic_400Regular.ttf"
  return (font ??= readFileSync(createRequire(import.meta.url).resolve(file)))
}
