/** Runs an entry point, and reports its failure as a message instead of a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error))
    process.exit(1)
  })
}

/** A refused connection to a host with several addresses is an AggregateError with no message. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ')
  return error instanceof Error ? error.message : String(error)
}
