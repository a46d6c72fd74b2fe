import { Cron } from 'croner';
import { subHours } from 'date-fns/subHours';

/** A batch that is this late is skipped. */
const MAX_BATCH_DELAY_HOURS = 1;

const DAILY_BATCHES = [
  { hour: 8, title: 'Morning digest' },
  { hour: 13, title: 'Afternoon digest' },
  { hour: 19, title: 'Evening digest' },
].map(({ hour, title }) => ({
  title,
  schedule: new Cron(`0 ${hour} * * *`, { timezone: 'America/New_York' }),
}));

export interface DigestBatch {
  title: string;
  scheduledAt: Date;
  /** The `scheduledAt` of the following batch. */
  expiresAt: Date;
}

function findFirstBatchAfter(time: Date): Omit<DigestBatch, 'expiresAt'> {
  return DAILY_BATCHES.flatMap(({ title, schedule }) =>
    schedule.nextRuns(1, time).map((scheduledAt) => ({ title, scheduledAt })),
  ).reduce((earliest, batch) => (batch.scheduledAt < earliest.scheduledAt ? batch : earliest));
}

/** Returns the batch scheduled at `now` or less than an hour before it, or null. */
export function findDueDigestBatch(now: Date): DigestBatch | null {
  const batch = findFirstBatchAfter(subHours(now, MAX_BATCH_DELAY_HOURS));
  if (batch.scheduledAt > now) return null;
  return { ...batch, expiresAt: findFirstBatchAfter(batch.scheduledAt).scheduledAt };
}
