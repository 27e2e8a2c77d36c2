import { fileURLToPath } from "node:url"

/** A path in this package. This module lies one level down, in `src` and in `dist` alike. */
export function packagePath(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url))
}
