/** A problem that the operator can fix. The command prints its message alone, as one line. */
export class OperatorError extends Error {}
