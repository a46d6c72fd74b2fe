import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `getResult` until its result is truthy, and returns that result. */
export async function waitUntil<Result>(
  getResult: () => Result | Promise<Result>,
  timeoutMs = 45_000,
): Promise<NonNullable<Result>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition is false after timeoutMs=${timeoutMs}: ${getResult.toString()}`);
}
