import { type DeviceOutlet, type PrintLayout, safeFileName } from "./outgoing-file"

/** A download or a print dialog says nothing when it is done, so each is cleared by the next. */
let clearLast = (): void => {}

function addressOf(part: BlobPart, type: string, element: HTMLElement): string {
  clearLast()
  const address = URL.createObjectURL(new Blob([part], { type }))
  clearLast = () => {
    element.remove()
    URL.revokeObjectURL(address)
  }
  return address
}

/** expo-print would print the app's own window, so the pages get a frame of their own. */
async function printFrame(part: BlobPart, type: string): Promise<void> {
  const frame = document.createElement("iframe")
  frame.setAttribute("aria-hidden", "true")
  frame.style.cssText = "position:fixed;width:0;height:0;border:0"
  frame.src = addressOf(part, type, frame)
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  await frame.contentDocument?.fonts.ready
  frame.contentWindow?.print()
}

const printLayout = ({ html }: PrintLayout): Promise<void> => printFrame(html, "text/html")

export const deviceOutlet: DeviceOutlet = {
  async share(file) {
    const link = document.createElement("a")
    link.download = safeFileName(file.name)
    link.href = "url" in file ? file.url : addressOf(file.bytes, file.mimeType, link)
    link.click()
  },
  printPdf: bytes => printFrame(bytes, "application/pdf"),
  printLayout,
  // A browser makes a PDF through its print dialog.
  shareLayoutAsPdf: printLayout,
}
