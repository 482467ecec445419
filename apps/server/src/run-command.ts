/** Runs an entry point, and reports its failure as a message instead of a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(formatErrorMessage(error))
    process.exit(1)
  })
}

/** A refused connection to a host with several addresses is an AggregateError with no message. */
function formatErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  return error instanceof AggregateError
    ? error.errors.map(formatErrorMessage).join('; ')
    : error.message
}
