export interface WorkerEntry {
  filename: string
  execArgv: string[]
}

/**
 * Finds `NAME.worker.ts` beside the calling module. The build puts every worker beside the bundle
 * as `NAME.worker.js`, so names are unique across the server.
 */
export function workerEntry(callerUrl: string, name: string): WorkerEntry {
  if (!callerUrl.endsWith(".ts")) {
    return { filename: new URL(`./${name}.worker.js`, callerUrl).href, execArgv: [] }
  }
  return {
    filename: new URL(`./${name}.worker.ts`, callerUrl).href,
    execArgv: ["--import", new URL("./register-tsx.js", import.meta.url).href],
  }
}
