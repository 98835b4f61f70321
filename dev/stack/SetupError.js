/** A problem that the developer can fix. It is printed without a stack trace. */
export class SetupError extends Error {}

export function printError(error) {
  console.error(error instanceof SetupError ? error.message : error);
}
