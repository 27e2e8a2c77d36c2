export interface ServerAddress {
  serverUrl: string
  /** The demo directory's key, if the text was the link that the server prints. */
  demoKey: string | null
}

const localHost =
  /^(localhost|.+\.local|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/

/**
 * Reads what someone typed or pasted as the server's address. A token never crosses the internet
 * unencrypted, so plain HTTP is accepted on a local network only.
 */
export function parseServerAddress(typed: string): ServerAddress | "invalid" | "insecure" {
  const text = typed.normalize("NFKC").replaceAll("。", ".").trim()
  const hasScheme = /^[a-z]+:\/\//i.test(text)
  let url: URL
  try {
    url = new URL(hasScheme ? text : `http://${text}`)
  } catch {
    return "invalid"
  }
  if (!["http:", "https:"].includes(url.protocol) || url.username) return "invalid"

  const local = localHost.test(url.hostname)
  if (hasScheme && url.protocol === "http:" && !local) return "insecure"
  const protocol = hasScheme || local ? url.protocol : "https:"
  return {
    serverUrl: new URL(`${protocol}//${url.host}`).origin,
    demoKey: url.searchParams.get("key"),
  }
}
