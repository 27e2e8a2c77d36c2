import { File } from "expo-file-system"

/** A stored picture as an address that holds its bytes. Readers tell its format from those. */
export async function dataUriOf(uri: string): Promise<string> {
  return `data:image/jpeg;base64,${await new File(uri).base64()}`
}
