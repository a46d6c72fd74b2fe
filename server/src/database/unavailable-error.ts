import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
/** The driver and the pool report lost connections and timeouts as errors without a code. */
const DRIVER_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^Query read timeout|^timeout exceeded when trying/;

/** Distinguishes an outage, which a later request can outlast, from a rejected statement. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailableError);
  return error instanceof Error && ('syscall' in error || DRIVER_ERROR_MESSAGE.test(error.message));
}
