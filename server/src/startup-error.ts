/** A failure that the operator can correct. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Prints the message of a `StartupError` without a stack and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
