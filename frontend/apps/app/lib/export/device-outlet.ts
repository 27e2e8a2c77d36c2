import { Directory, File, Paths } from "expo-file-system"
import { printAsync, printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import { type DeviceOutlet, type PrintLayout, safeFileName } from "./outgoing-file"

/** Another app may still be reading the last export, so it is cleared only by the next. */
function outgoing(name: string): File {
  const directory = new Directory(Paths.cache, "outgoing")
  if (directory.exists) directory.delete()
  directory.create()
  return new File(directory, safeFileName(name))
}

async function pdfOf({ name, html, widthPt, heightPt }: PrintLayout): Promise<string> {
  const margins = { top: 0, right: 0, bottom: 0, left: 0 }
  const size = { width: Math.round(widthPt), height: Math.round(heightPt) }
  const { uri } = await printToFileAsync({ html, margins, ...size })
  const file = outgoing(name)
  new File(uri).move(file)
  return file.uri
}

/** iOS reports closing the print dialog as an error. */
async function print(uri: string): Promise<void> {
  await printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error
  })
}

export const deviceOutlet: DeviceOutlet = {
  async share(source) {
    const file = outgoing(source.name)
    if ("url" in source) await File.downloadFileAsync(source.url, file)
    else file.write(source.bytes)
    await shareAsync(file.uri, { mimeType: source.mimeType, dialogTitle: source.name })
  },
  async printPdf(bytes) {
    const file = outgoing("print.pdf")
    file.write(bytes)
    await print(file.uri)
  },
  printLayout: async layout => print(await pdfOf(layout)),
  shareLayoutAsPdf: async layout =>
    shareAsync(await pdfOf(layout), { mimeType: "application/pdf", dialogTitle: layout.name }),
}
