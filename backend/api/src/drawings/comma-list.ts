import { z } from "zod"

/** A list in a query string. Elysia splits `a,b` itself, but not `a%2Cb` or a single value. */
export const commaList = z.union([z.string(), z.array(z.string())])

export function splitList(list: z.infer<typeof commaList>): string[] {
  return [list].flat().flatMap(part => part.split(",").filter(Boolean))
}
