/** Caches the result of `computeResult` for the lifetime of its immutable argument. */
export function memoizeByIdentity<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
