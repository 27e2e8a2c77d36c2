import { type Logger, pino } from "pino"
import type { Settings } from "./settings"

/** Logs go to standard error, which leaves standard output to what a command prints. */
export function createLogger(settings: Settings): Logger {
  return pino(
    {
      level: settings.logLevel,
      serializers: { err: error => pino.stdSerializers.err(scrub(error)) },
    },
    process.stderr
  )
}

/** drizzle puts a failed query's parameters, which are people's notes, in its own message. */
function scrub(error: Error): Error {
  return error instanceof Error && "params" in error && error.cause instanceof Error
    ? error.cause
    : error
}
