import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { findDueDigestBatch } from './digest-schedule';

// In 2027, daylight saving time starts on March 14 and ends on November 7.
test.each([
  ['2027-01-07T13:00Z', 'Morning digest', '2027-01-07T18:00Z'],
  ['2027-01-07T18:00Z', 'Afternoon digest', '2027-01-08T00:00Z'],
  ['2027-01-08T00:00Z', 'Evening digest', '2027-01-08T13:00Z'],
  ['2027-03-14T00:00Z', 'Evening digest', '2027-03-14T12:00Z'],
  ['2027-03-14T12:00Z', 'Morning digest', '2027-03-14T17:00Z'],
  ['2027-11-06T23:00Z', 'Evening digest', '2027-11-07T13:00Z'],
  ['2027-11-07T13:00Z', 'Morning digest', '2027-11-07T18:00Z'],
])('%s is the %s, which expires at %s', (scheduledAt, title, expiresAt) => {
  expect(findDueDigestBatch(new Date(scheduledAt))).toEqual({
    title,
    scheduledAt: new Date(scheduledAt),
    expiresAt: new Date(expiresAt),
  });
});

test('a batch is still due one millisecond before it is an hour late', () => {
  expect(findDueDigestBatch(new Date('2027-01-07T13:59:59.999Z')).scheduledAt).toEqual(
    new Date('2027-01-07T13:00Z'),
  );
});

test.each(['2027-01-07T12:59:59.999Z', '2027-01-07T14:00:00.000Z'])(
  'no batch is due at %s',
  (now) => {
    expect(findDueDigestBatch(new Date(now))).toBeNull();
  },
);

test('a batch is due exactly when the hour in New York is 8, 13 or 19', () => {
  const hourFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/New_York',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const dates = fastCheck.date({
    min: new Date('2027'),
    max: new Date('2030'),
    noInvalidDate: true,
  });

  fastCheck.assert(
    fastCheck.property(dates, (now) => {
      const isBatchHour = [8, 13, 19].includes(Number(hourFormat.format(now)));
      expect(findDueDigestBatch(now) !== null).toBe(isBatchHour);
    }),
    { seed: 1, numRuns: 200 },
  );
});
