import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect } from 'vitest';

import { createNotificationScheduler } from '../../server/src/notifications/notification-scheduler';
import { outboxPushSender } from '../../server/src/notifications/outbox-push-sender';
import { storeStories } from './database-fixtures';
import { FakeClock } from './fake-clock';
import { createStory } from './story-factory';
import { createTestDatabase, type TestDatabase } from './test-database';
import { createTestServer } from './test-server';

/** The batches of January 7, 2027 in New York. A fixture starts two hours before the first. */
export const MORNING_BATCH_TIME = '2027-01-07T13:00:00.000Z';
export const AFTERNOON_BATCH_TIME = '2027-01-07T18:00:00.000Z';
export const EVENING_BATCH_TIME = '2027-01-08T00:00:00.000Z';
const START_TIME = '2027-01-07T11:00:00.000Z';

export function createWatchRegistration(term, matchField = 'headline') {
  return { id: randomUUID(), term, matchField };
}

export function createRegistration(overrides = {}) {
  return {
    deviceId: randomUUID(),
    pushToken: randomUUID(),
    mode: 'off',
    categories: [],
    watches: [],
    ...overrides,
  };
}

function createTestDevice(server, registration) {
  const headers = { authorization: `Bearer ${registration.pushToken}` };
  const sendRequest = (method, url) => server.inject({ method, url, headers });
  const listMessages = async () => (await sendRequest('GET', '/device/messages')).json().messages;
  return {
    registration,
    sendRequest,
    listMessages,
    putRegistration: (changes = {}) =>
      server.inject({ method: 'PUT', url: '/device', body: { ...registration, ...changes } }),
    /** Returns the pending messages and acknowledges them. */
    async collectMessages() {
      const messages = await listMessages();
      for (const message of messages) await sendRequest('DELETE', `/device/messages/${message.id}`);
      return messages;
    },
  };
}

/**
 * Creates one database for the calling test file. The returned function empties it and creates a
 * server whose notification jobs run only on `sendDueMessages`.
 */
export function setUpNotificationFixture() {
  let testDatabase: TestDatabase;
  beforeAll(async () => {
    testDatabase = await createTestDatabase();
  });
  afterAll(() => testDatabase.dropDatabase());

  return async function createFixture({ pushSender = outboxPushSender } = {}) {
    const { database, databaseUrl } = testDatabase;
    await sql`delete from devices; delete from stories; delete from digest_batches`.execute(
      database,
    );
    const clock = new FakeClock(START_TIME);
    const { server, logLines } = createTestServer({ database, clock, pushSender });
    const scheduler = createNotificationScheduler({
      database,
      pushSender,
      clock,
      logger: server.log,
    });
    return {
      database,
      databaseUrl,
      clock,
      server,
      logLines,
      createDevice: (overrides) => createTestDevice(server, createRegistration(overrides)),
      async registerDevice(overrides) {
        const device = createTestDevice(server, createRegistration(overrides));
        expect((await device.putRegistration()).statusCode).toBe(204);
        return device;
      },
      /** Stores one story per element of `storyOverrides`, published at the current time. */
      ingestStories(...storyOverrides) {
        const now = clock.getCurrentTime();
        const stories = storyOverrides.map((overrides) =>
          createStory({ publishedAt: now.toISOString(), ...overrides }),
        );
        return storeStories(database, stories, now);
      },
      sendDueMessages(time: Date | string = clock.getCurrentTime()) {
        clock.setTime(time);
        return scheduler.sendDueMessages(new AbortController().signal);
      },
      async countRows(tableName) {
        const { rows } = await sql`select count(*) from ${sql.table(tableName)}`.execute(database);
        return rows[0].count;
      },
    };
  };
}
