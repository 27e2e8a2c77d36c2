/** The part of expo-file-system that the app uses, in memory: `jest.mock` it with this module. */
export const disk = new Map<string, Uint8Array<ArrayBuffer>>()

type Part = string | { uri: string }

class Entry {
  uri: string
  constructor(...parts: Part[]) {
    this.uri = parts.map(part => (typeof part === "string" ? part : part.uri)).join("/")
  }
  get name(): string {
    return this.uri.split("/").pop()!
  }
}

export class File extends Entry {
  private get content(): Uint8Array<ArrayBuffer> {
    const bytes = disk.get(this.uri)
    if (!bytes) throw new Error(`No file at ${this.uri}`)
    return bytes
  }
  get exists(): boolean {
    return disk.has(this.uri)
  }
  get size(): number {
    return this.content.length
  }
  bytes = async () => this.content
  base64 = async () => btoa(String.fromCharCode(...this.content))
  write = (bytes: Uint8Array) => void disk.set(this.uri, new Uint8Array(bytes))
  delete = () => void disk.delete(this.uri)
  copy(to: File): void {
    if (to.exists) throw new Error(`${to.uri} exists`)
    to.write(this.content)
  }
  move(to: File): void {
    this.copy(to)
    this.delete()
    this.uri = to.uri
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.content.slice(handle.offset, handle.offset + length),
      close() {},
    }
    return handle
  }
}

export class Directory extends Entry {
  list = () =>
    [...disk.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri))
  get exists(): boolean {
    return this.list().length > 0
  }
  create(): void {}
  delete = () => this.list().forEach(file => file.delete())
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
}
