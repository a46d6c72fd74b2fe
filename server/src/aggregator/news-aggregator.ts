/** A source that publishes records in files, at most one for each UTC minute. */
export interface NewsAggregator {
  /**
   * Streams the records of the file for the minute `fileTime` to `onRecord`.
   * @returns undefined if the aggregator has no such file.
   */
  readFile(
    fileTime: Date,
    onRecord: (record: unknown) => void,
    signal: AbortSignal,
  ): Promise<{ invalidLineCount: number } | undefined>;
}
