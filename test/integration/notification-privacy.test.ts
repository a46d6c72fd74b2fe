import { add } from 'date-fns';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { hashToken } from '../../server/src/devices/device-repository';
import { deleteExpiredNotificationRows } from '../../server/src/notifications/notification-retention';
import {
  createWatchRegistration,
  MORNING_BATCH_TIME,
  setUpNotificationFixture,
} from '../support/notification-fixture';

const createFixture = setUpNotificationFixture();
const WATCH = createWatchRegistration('Zephyrine');

async function createMatchFixture() {
  const fixture = await createFixture();
  fixture.clock.setTime(MORNING_BATCH_TIME);
  const device = await fixture.registerDevice({ mode: 'all', watches: [WATCH] });
  await fixture.ingestStories({ headline: 'Zephyrine fined for bribery' });
  return { ...fixture, device };
}

test('logs hold no term, token, device id or address, even when statements fail', async () => {
  const { device, database, logLines, sendDueMessages } = await createMatchFixture();
  const { deviceId, pushToken } = device.registration;
  // PostgreSQL quotes the whole row in the error for a violated check constraint.
  await sql`
    alter table watches add constraint reject_rows check (false) not valid;
    alter table outbox_messages add constraint reject_rows check (false)
  `.execute(database);
  onTestFinished(() => sql`alter table watches drop constraint reject_rows`.execute(database));

  await device.putRegistration();
  await device.putRegistration({ mode: WATCH.term });
  await device.putRegistration({ pushToken: `${pushToken}-other` });
  await device.sendRequest('GET', `/device/${deviceId}?term=${WATCH.term}`);
  await sendDueMessages();
  await sql`alter table outbox_messages drop constraint reject_rows`.execute(database);
  await sendDueMessages();
  await device.collectMessages();
  await device.sendRequest('DELETE', '/device');
  await device.sendRequest('GET', '/device/messages');

  expect(new Set(logLines.map((line) => JSON.parse(line).msg))).toEqual(
    new Set(['request failed', 'notification job failed', 'messages sent']),
  );
  for (const value of [
    WATCH.term,
    WATCH.id,
    pushToken,
    hashToken(pushToken),
    deviceId,
    '127.0.0.1',
  ]) {
    expect(logLines.join().toLowerCase()).not.toContain(value.toLowerCase());
  }
});

describe('retention', () => {
  test.each([
    ['watchAlertQueues', { hours: 1 }],
    ['acknowledgedDigests', { hours: 24 }],
    ['digestBatches', { hours: 24 }],
    ['outboxMessages', { days: 7 }],
    ['watches', { days: 90 }],
    ['devices', { days: 90 }],
  ])('a row of %s lasts %j', async (tableName, duration) => {
    const { device, database, sendDueMessages, countRows } = await createMatchFixture();
    await sendDueMessages();
    const digest = (await device.listMessages()).find((message) => message.watchId === null);
    await device.sendRequest('DELETE', `/device/messages/${digest.id}`);
    const expiresAt = add(MORNING_BATCH_TIME, duration);

    await deleteExpiredNotificationRows(database, add(expiresAt, { seconds: -1 }));
    expect(await countRows(tableName)).toBe(1);
    await deleteExpiredNotificationRows(database, add(expiresAt, { seconds: 1 }));
    expect(await countRows(tableName)).toBe(0);
  });

  test('a row of scannedStories lasts as long as its story', async () => {
    const { database, sendDueMessages, countRows } = await createMatchFixture();
    await sendDueMessages();
    expect(await countRows('scannedStories')).toBe(1);

    await database.deleteFrom('stories').execute();

    expect(await countRows('scannedStories')).toBe(0);
  });

  test('collecting messages restarts the 90 days of a registration', async () => {
    const { device, database, clock, countRows } = await createMatchFixture();
    clock.advanceTime({ days: 89 });
    await device.collectMessages();
    clock.advanceTime({ days: 89 });

    await deleteExpiredNotificationRows(database, clock.getCurrentTime());

    expect(await countRows('devices')).toBe(1);
  });

  test('a held match outlasts the hour of its queue', async () => {
    const { device, database, clock, ingestStories, sendDueMessages } = await createMatchFixture();
    await sendDueMessages();
    await device.collectMessages();
    await ingestStories({ headline: 'Zephyrine sold' });
    await sendDueMessages();
    clock.advanceTime({ hours: 2 });

    await deleteExpiredNotificationRows(database, clock.getCurrentTime());
    await sendDueMessages();

    expect(await device.listMessages()).toMatchObject([{ body: 'Zephyrine sold' }]);
  });
});
