import { describe, expect, test, vi } from 'vitest';

import { createDeviceClient } from '../../apps/mobile/src/services/device-client';
import { createPushGateway } from '../../apps/mobile/src/services/push-gateway';
import { GdeltAggregator } from '../../server/src/aggregator/gdelt-aggregator';
import {
  createRecord,
  MEDICARE_HEADLINE,
  setUpIngestionFixture,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';
import {
  createRegistration,
  createWatchRegistration,
  MORNING_BATCH_TIME,
} from '../support/notification-fixture';
import { createTestServer } from '../support/test-server';

const createIngestionFixture = setUpIngestionFixture();

async function createFixture() {
  const fixture = await createIngestionFixture();
  await fixture.database.deleteFrom('digestBatches').execute();
  return fixture;
}

async function startServer({ database, clock, aggregator }) {
  const { server } = createTestServer({
    database,
    clock,
    aggregator: new GdeltAggregator(aggregator.url),
  });
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, deviceClient: createDeviceClient(apiUrl) };
}

/** Collects with the app's gateway until it presents something, and returns the notifications. */
async function collectNotifications(deviceClient, { pushToken }) {
  const notifications = [];
  const pushGateway = createPushGateway({
    deviceClient,
    notificationCenter: {
      getPermission: async () => 'granted',
      presentNotification: async (notification) => void notifications.push(notification),
    },
    storage: {
      loadToken: async () => pushToken,
      isPresented: async () => false,
      markPresented: vi.fn(),
    },
  });
  await vi.waitUntil(() => pushGateway.collectMessages().then(() => notifications.length > 0), {
    timeout: 45_000,
    // Stays within the rate limit of the token.
    interval: 600,
  });
  return notifications;
}

describe('from the aggregator to a notification', () => {
  async function createNotifiedFixture() {
    const fixture = await createFixture();
    const { server, deviceClient } = await startServer(fixture);
    const registration = createRegistration({ watches: [createWatchRegistration('Acme')] });
    await deviceClient.putRegistration(registration);
    fixture.publishFile(2, [createRecord(TAX_HEADLINE), createRecord(MEDICARE_HEADLINE)]);
    const notifications = await collectNotifications(deviceClient, registration);
    return { fixture, server, deviceClient, registration, notifications };
  }

  test('a matching article becomes one notification that opens its story', async () => {
    const { fixture, deviceClient, registration, notifications } = await createNotifiedFixture();

    const { stories } = await fixture.fetchJson('/feed');
    const story = stories.find(({ headline }) => headline === MEDICARE_HEADLINE);
    expect(notifications).toEqual([
      {
        id: expect.any(String),
        messageType: 'watch',
        title: 'Watch: Acme',
        body: MEDICARE_HEADLINE,
        target: { screen: 'story', id: story.id },
      },
    ]);
    expect(await deviceClient.listMessages(registration.pushToken)).toEqual([]);
  });

  test('after a restart, the next alert omits a notified story that gained a source', async () => {
    const { fixture, server, registration } = await createNotifiedFixture();
    const newHeadline = 'Acme founder charged with running a Ponzi scheme in Boise';
    await server.close();
    fixture.clock.advanceTime({ hours: 1 });
    fixture.publishFile(2, [
      createRecord(MEDICARE_HEADLINE, { domain: 'gulf-dispatch.example' }),
      createRecord(newHeadline),
    ]);

    const { deviceClient } = await startServer(fixture);

    expect(await collectNotifications(deviceClient, registration)).toMatchObject([
      { body: newHeadline },
    ]);
  });

  test('the morning batch becomes one digest of the selected category', async () => {
    const fixture = await createFixture();
    fixture.publishFile(2, [createRecord(TAX_HEADLINE), createRecord(MEDICARE_HEADLINE)]);
    await fixture.ingestFiles();
    const { deviceClient } = await startServer(fixture);
    const registration = createRegistration({ mode: 'categories', categories: ['tax_customs'] });
    await deviceClient.putRegistration(registration);

    fixture.clock.setTime(MORNING_BATCH_TIME);

    expect(await collectNotifications(deviceClient, registration)).toMatchObject([
      { messageType: 'digest', title: 'Morning digest', body: TAX_HEADLINE },
    ]);
  });
});

test("the app's client reports the status of a rejected request", async () => {
  const { deviceClient } = await startServer(await createFixture());
  const registration = createRegistration();
  await deviceClient.putRegistration(registration);

  await deviceClient.deleteRegistration(registration.pushToken);

  await expect(deviceClient.listMessages(registration.pushToken)).rejects.toMatchObject({
    status: 401,
  });
});
