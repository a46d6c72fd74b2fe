/** A `fetch` implementation that never receives a response, and rejects when its signal aborts. */
export function waitForAbort(_url: unknown, { signal }: RequestInit) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}
