/** An error whose `message` is written for the user and is safe to display. */
export class UserFacingError extends Error {}

/** Returns the message of a UserFacingError, and `defaultMessage` for any other error. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
