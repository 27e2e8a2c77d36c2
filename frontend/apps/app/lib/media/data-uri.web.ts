export async function dataUriOf(uri: string): Promise<string> {
  const blob = new Blob([await (await fetch(uri)).blob()], { type: "image/jpeg" })
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}
