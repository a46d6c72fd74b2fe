/** A source that publishes records in files, at most one file for each UTC minute. */
export interface NewsAggregator {
  /**
   * Streams the file for the minute `fileTime` to `onRecord`, without validating its records.
   * An unparseable record arrives as undefined. An absent file has no records.
   * @throws {ThrottledError} If the aggregator asks for a pause.
   */
  readFile(fileTime: Date, onRecord: (record: unknown) => void, signal: AbortSignal): Promise<void>;
}

export class ThrottledError extends Error {
  /** Is 0 if the aggregator named no duration. */
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super(`aggregator throttled the request: retryAfterMs=${retryAfterMs}`);
    this.retryAfterMs = retryAfterMs;
  }
}
