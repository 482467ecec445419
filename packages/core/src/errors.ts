/** An expected failure. `message` is in the user's words; `cause` holds the technical detail. */
export class UserFacingError extends Error {}

/** Returns the text to show for `error`, or `fallbackMessage` when it was not written for users. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage
}
