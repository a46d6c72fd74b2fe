import { StartupError } from '../../server/src/startup-error';
import { readRecordFile } from '../read-record-file';
import { parseRecordTime, type StubRecord } from '../stub-aggregator/article-list-file';

/** Adds one offset to every valid date, so that the newest equals `now`. */
export function shiftRecordDates(records: readonly StubRecord[], now: Date): StubRecord[] {
  const newestTime = records.reduce(
    (maxTime, record) => Math.max(maxTime, parseRecordTime(record) ?? -Infinity),
    -Infinity,
  );
  const offsetMs = now.getTime() - newestTime;
  return records.map((record) => {
    const time = parseRecordTime(record);
    return time === null ? record : { ...record, date: new Date(time + offsetMs).toJSON() };
  });
}

/** @throws {StartupError} If the file is unreadable, invalid or empty. */
export async function loadReplayRecords(filePath: string, now: Date): Promise<StubRecord[]> {
  const records = await readRecordFile(filePath).catch((error: Error) => {
    throw new StartupError(`--replay: ${error.message}`);
  });
  if (records.length === 0) throw new StartupError(`--replay: ${filePath} has no records`);
  return shiftRecordDates(records, now);
}
