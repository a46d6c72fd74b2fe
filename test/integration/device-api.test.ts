import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import {
  createWatchRegistration,
  MORNING_BATCH_TIME,
  setUpNotificationFixture,
} from '../support/notification-fixture';

const createFixture = setUpNotificationFixture();
const ACME_WATCH = createWatchRegistration('Acme');

function createWatches(watchCount, term = 'Acme') {
  return Array.from({ length: watchCount }, () => createWatchRegistration(term));
}

async function createFixtureWithAlert() {
  const fixture = await createFixture();
  const device = await fixture.registerDevice({ mode: 'all', watches: [ACME_WATCH] });
  await fixture.ingestStories({ id: 'acme', headline: 'Acme fined for bribery' });
  await fixture.sendDueMessages();
  const [message] = await device.listMessages();
  return { ...fixture, device, message };
}

describe('PUT /device', () => {
  test.each([
    ['deviceId', { deviceId: 'not-a-uuid' }],
    ['pushToken', { pushToken: 'short' }],
    ['pushToken', { pushToken: undefined }],
    ['mode', { mode: 'hourly' }],
    ['categories[0]', { categories: ['sports'] }],
    ['watches', { watches: createWatches(51) }],
    ['watches', { watches: [ACME_WATCH, { ...ACME_WATCH, id: ACME_WATCH.id.toUpperCase() }] }],
    ['watches[0].term', { watches: createWatches(1, ' a ') }],
    ['watches[0].term', { watches: createWatches(1, 'a'.repeat(61)) }],
    ['watches[0].matchField', { watches: [createWatchRegistration('Acme', 'url')] }],
  ])('responds 400 and names the invalid field %s', async (fieldPath, changes) => {
    const { createDevice } = await createFixture();

    const response = await createDevice().putRegistration(changes);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(`${fieldPath}: `);
  });

  test.each([
    ['truncated JSON', '{"deviceId":', 400],
    ['null', 'null', 400],
    ['deeply nested arrays', '['.repeat(10_000) + ']'.repeat(10_000), 400],
    ['over 32 KiB', JSON.stringify({ padding: 'a'.repeat(32 * 1024) }), 413],
  ])('rejects a body that is %s', async (_description, body, expectedStatusCode) => {
    const { server } = await createFixture();
    const headers = { 'content-type': 'application/json' };

    const response = await server.inject({ method: 'PUT', url: '/device', headers, body });

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  test.each(['中'.repeat(60), "'; drop table watches; --", 'Ac\0me', '{"a",\\b}', 'Acme\ud83d'])(
    'stores 50 watches with the term %j',
    async (term) => {
      const { registerDevice, countRows } = await createFixture();

      await registerDevice({ watches: createWatches(50, term) });

      expect(await countRows('watches')).toBe(50);
    },
  );

  test('responds 403 and changes nothing if deviceId has another token', async () => {
    const { device, message } = await createFixtureWithAlert();

    const response = await device.putRegistration({ pushToken: randomUUID(), watches: [] });

    expect(response.statusCode).toBe(403);
    expect(await device.listMessages()).toEqual([message]);
  });

  test('replaces the registration of the same token under another deviceId', async () => {
    const { device, database } = await createFixtureWithAlert();
    const deviceId = randomUUID();

    await device.putRegistration({ deviceId });

    expect(await database.selectFrom('devices').select('id').execute()).toEqual([{ id: deviceId }]);
  });

  test('accepts one of two concurrent first registrations of a deviceId', async () => {
    const { createDevice } = await createFixture();
    const deviceId = randomUUID();

    const responses = await Promise.all([
      createDevice({ deviceId }).putRegistration(),
      createDevice({ deviceId }).putRegistration(),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 403]);
  });

  test('does not store the token', async () => {
    const { device, database } = await createFixtureWithAlert();

    const storedDevice = await database.selectFrom('devices').selectAll().executeTakeFirstOrThrow();

    expect(JSON.stringify(storedDevice)).not.toContain(device.registration.pushToken);
  });

  test('deletes the messages of a removed watch', async () => {
    const { device } = await createFixtureWithAlert();

    await device.putRegistration({ watches: [] });

    expect(await device.listMessages()).toEqual([]);
  });
});

describe('GET /device/messages', () => {
  test('returns each message with its complete stories', async () => {
    const { message, clock } = await createFixtureWithAlert();

    expect(message).toEqual({
      id: expect.any(String),
      messageType: 'watch',
      title: 'Watch: Acme',
      body: 'Acme fined for bribery',
      watchId: ACME_WATCH.id,
      stories: [
        expect.objectContaining({ id: 'acme', sourceName: 'Harbor Ledger', importance: 50 }),
      ],
      createdAt: clock.getCurrentTime().toISOString(),
    });
  });

  test('forbids caching', async () => {
    const { device } = await createFixtureWithAlert();

    const response = await device.sendRequest('GET', '/device/messages');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('returns at most 1,000 stories, and the remainder after acknowledgement', async () => {
    const { registerDevice, ingestStories, sendDueMessages } = await createFixture();
    const device = await registerDevice({ watches: createWatches(12) });
    await ingestStories(...Array(100).fill({ headline: 'Acme fined for bribery' }));
    await sendDueMessages();

    expect(await device.collectMessages()).toHaveLength(10);
    expect(await device.collectMessages()).toHaveLength(2);
  });
});

describe('DELETE /device/messages/:id', () => {
  test('removes the message, and responds 204 when repeated', async () => {
    const { device, message } = await createFixtureWithAlert();
    await device.sendRequest('DELETE', `/device/messages/${message.id}`);

    const response = await device.sendRequest('DELETE', `/device/messages/${message.id}`);

    expect(response.statusCode).toBe(204);
    expect(await device.listMessages()).toEqual([]);
  });

  test('does not remove the message of another device', async () => {
    const { device, message, registerDevice } = await createFixtureWithAlert();
    const otherDevice = await registerDevice();

    await otherDevice.sendRequest('DELETE', `/device/messages/${message.id}`);

    expect(await otherDevice.listMessages()).toEqual([]);
    expect(await device.listMessages()).toEqual([message]);
  });

  test('responds 400 if id is not a UUID', async () => {
    const { device } = await createFixtureWithAlert();

    expect((await device.sendRequest('DELETE', '/device/messages/1')).statusCode).toBe(400);
  });
});

test('DELETE /device deletes every row of the device', async () => {
  const { device, sendDueMessages, countRows } = await createFixtureWithAlert();
  await sendDueMessages(MORNING_BATCH_TIME);
  const [, digest] = await device.listMessages();
  await device.sendRequest('DELETE', `/device/messages/${digest.id}`);

  const response = await device.sendRequest('DELETE', '/device');

  expect(response.statusCode).toBe(204);
  for (const tableName of [
    'devices',
    'watches',
    'watchAlertQueues',
    'outboxMessages',
    'acknowledgedDigests',
  ]) {
    expect(await countRows(tableName), tableName).toBe(0);
  }
});

test.each([
  ['GET', '/device/messages'],
  ['DELETE', '/device/messages/1'],
  ['DELETE', '/device'],
])('%s %s responds 401 to a missing or unknown token', async (method, url) => {
  const { server, createDevice } = await createFixture();

  expect((await server.inject({ method, url })).statusCode).toBe(401);
  expect((await createDevice().sendRequest(method, url)).statusCode).toBe(401);
});
