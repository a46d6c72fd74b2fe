import { gzipSync } from 'node:zlib';

/** A line of an Article List file. The stub does not validate it, so any field can be invalid. */
export type StubRecord = Partial<
  Record<'date' | 'url' | 'domain' | 'outletName' | 'title' | 'lang', unknown>
>;

/** Close to the size of a file of the real aggregator. */
const TYPICAL_FILE_RECORD_COUNT = 2000;
/** At one file per minute, this many files fit inside a backfill window of one hour. */
const MAX_FILE_COUNT = 50;

/** Returns the request path of the file for the UTC minute that contains `minute`. */
export function getFilePath(minute: Date): string {
  const timestamp = minute.toISOString().slice(0, 16).replace(/\D/g, '');
  return `/gdeltv3/gal/${timestamp}00.gal.json.gz`;
}

/** Returns gzipped JSON Lines. A string is written verbatim, so it can be a malformed line. */
export function encodeFile(lines: readonly (StubRecord | string)[]): Buffer {
  return gzipSync(
    lines.map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`).join(''),
  );
}

/** Returns `record.date` in epoch milliseconds, or null if it is missing or unparseable. */
export function parseRecordTime(record: StubRecord): number | null {
  const time = typeof record.date === 'string' ? Date.parse(record.date) : NaN;
  return Number.isNaN(time) ? null : time;
}

/** Returns the records of each file, in date order. Records without a valid date come first. */
export function partitionRecords(records: readonly StubRecord[]): StubRecord[][] {
  const sortedRecords = records
    .map((record) => ({ record, time: parseRecordTime(record) ?? 0 }))
    .sort((left, right) => left.time - right.time)
    .map(({ record }) => record);
  const recordsPerFile = Math.max(
    TYPICAL_FILE_RECORD_COUNT,
    Math.ceil(records.length / MAX_FILE_COUNT),
  );
  return Array.from({ length: Math.ceil(records.length / recordsPerFile) }, (_, index) =>
    sortedRecords.slice(index * recordsPerFile, (index + 1) * recordsPerFile),
  );
}
