import { devNull } from 'node:os';
import { expect, test } from 'vitest';

import { StartupError } from '../../server/src/startup-error';
import { loadReplayRecords, shiftRecordDates } from './replay-records';

const NOW = new Date('2027-03-04T12:00:00Z');

test('moves the newest date to now and keeps the intervals', () => {
  const records = [
    { date: '2020-01-03T06:00:00Z', title: 'Newest' },
    { date: '2020-01-01T00:00:00Z' },
  ];

  expect(shiftRecordDates(records, NOW)).toEqual([
    { date: '2027-03-04T12:00:00.000Z', title: 'Newest' },
    { date: '2027-03-02T06:00:00.000Z' },
  ]);
});

test('leaves missing and unparseable dates unchanged', () => {
  expect(shiftRecordDates([{}, { date: 'unknown' }], NOW)).toEqual([{}, { date: 'unknown' }]);
});

test('reports an unreadable file as a startup error', async () => {
  await expect(loadReplayRecords('missing.jsonl', NOW)).rejects.toThrow(StartupError);
});

test('rejects a file without records', async () => {
  await expect(loadReplayRecords(devNull, NOW)).rejects.toThrow('has no records');
});
