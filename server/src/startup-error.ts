/** A failure that the operator can correct. Entry points print its message without a stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}
