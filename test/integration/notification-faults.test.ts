import { execaNode } from 'execa';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { connectDatabase } from '../../server/src/database/connect-database';
import { RECIPIENT_PAGE_SIZE } from '../../server/src/notifications/notification-job';
import { outboxPushSender } from '../../server/src/notifications/outbox-push-sender';
import { insertDevices } from '../support/database-fixtures';
import {
  createWatchRegistration,
  MORNING_BATCH_TIME,
  setUpNotificationFixture,
} from '../support/notification-fixture';
import { createTestServer } from '../support/test-server';

const DEVICE_COUNT = RECIPIENT_PAGE_SIZE + 100;
const STALLED_PROCESS_URL = new URL('../support/stalled-notification-process.ts', import.meta.url);
const POLL_OPTIONS = { timeout: 45_000 };

const createFixture = setUpNotificationFixture();

describe.each(['digest', 'watch'])('%s messages', (messageType) => {
  /** Makes one message of `messageType` due for each device. */
  async function createDueFixture(options) {
    const fixture = await createFixture(options);
    const { database, clock } = fixture;
    await insertDevices(database, DEVICE_COUNT, clock.getCurrentTime());
    if (messageType === 'watch') {
      await sql`
        update devices set mode = 'off';
        insert into watches (device_id, id, term, match_field, index_token, registered_at)
        select id, gen_random_uuid(), 'Acme', 'headline', 'acme', last_seen_at from devices
      `.execute(database);
    }
    await fixture.ingestStories({ headline: 'Acme fined for bribery' });
    clock.setTime(MORNING_BATCH_TIME);
    return fixture;
  }

  async function startInstance({ databaseUrl, clock }) {
    const database = await connectDatabase(databaseUrl);
    onTestFinished(() => database.destroy());
    const { server } = createTestServer({ database, clock });
    await server.listen({ host: '127.0.0.1', port: 0 });
    return server;
  }

  async function expectOneMessagePerDevice({ database, countRows }, servers) {
    await expect.poll(() => countRows('outboxMessages'), POLL_OPTIONS).toBe(DEVICE_COUNT);
    await Promise.all(servers.map((server) => server.close()));
    const messages = await database.selectFrom('outboxMessages').select('deviceId').execute();
    expect(messages).toHaveLength(DEVICE_COUNT);
    expect(new Set(messages.map((message) => message.deviceId)).size).toBe(DEVICE_COUNT);
  }

  test('a restart after SIGKILL in the middle of a batch sends exactly the remainder', async () => {
    const fixture = await createDueFixture();
    const subprocess = execaNode(STALLED_PROCESS_URL, [fixture.databaseUrl, MORNING_BATCH_TIME], {
      nodeOptions: ['--import', 'tsx'],
      reject: false,
    });
    await subprocess.getOneMessage();
    subprocess.kill('SIGKILL');
    await subprocess;
    expect(await fixture.countRows('outboxMessages')).toBe(RECIPIENT_PAGE_SIZE);

    const server = await startInstance(fixture);

    await expectOneMessagePerDevice(fixture, [server]);
  });

  test('two instances send one message per device', async () => {
    const fixture = await createDueFixture();

    const servers = await Promise.all([startInstance(fixture), startInstance(fixture)]);

    await expectOneMessagePerDevice(fixture, servers);
  });

  test('the run after a sender failure sends one message per device', async () => {
    const sendMessages = vi.fn(outboxPushSender.sendMessages);
    sendMessages.mockRejectedValueOnce(new Error('sender failed'));
    const fixture = await createDueFixture({ pushSender: { sendMessages } });
    await fixture.sendDueMessages();
    expect(await fixture.countRows('outboxMessages')).toBe(0);

    await fixture.sendDueMessages();

    await expectOneMessagePerDevice(fixture, []);
  });
});

test('an alert waits for a registration that is being written, without delaying others', async () => {
  const { database, registerDevice, ingestStories, sendDueMessages } = await createFixture();
  const lockedDevice = await registerDevice({ watches: [createWatchRegistration('Acme')] });
  const otherDevice = await registerDevice({ watches: [createWatchRegistration('Acme')] });
  await ingestStories({ headline: 'Acme fined for bribery' });

  await database.transaction().execute(async (transaction) => {
    const { deviceId } = lockedDevice.registration;
    await sql`select from devices where id = ${deviceId} for update`.execute(transaction);
    await sendDueMessages();
    expect(await otherDevice.listMessages()).toHaveLength(1);
  });
  await sendDueMessages();

  expect(await lockedDevice.listMessages()).toHaveLength(1);
});
