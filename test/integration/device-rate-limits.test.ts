import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { setUpNotificationFixture } from '../support/notification-fixture';

const createFixture = setUpNotificationFixture();

// The rate limiter reads Date.now, so a frozen date keeps a slow run within one window.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

/** Returns the number of responses per status code. */
async function sendRequests(requestCount, sendRequest) {
  const countsByStatusCode = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { statusCode } = await sendRequest();
    countsByStatusCode[statusCode] = (countsByStatusCode[statusCode] ?? 0) + 1;
  }
  return countsByStatusCode;
}

function requestMessages(device) {
  return device.sendRequest('GET', '/device/messages');
}

test('limits a registered token to 120 requests a minute', async () => {
  const { registerDevice } = await createFixture();
  const device = await registerDevice();

  expect(await sendRequests(121, () => requestMessages(device))).toEqual({ 200: 120, 429: 1 });
  expect((await device.putRegistration()).headers['retry-after']).toBe('60');
  vi.advanceTimersByTime(60_000);
  expect((await requestMessages(device)).statusCode).toBe(200);
});

test('limits unknown tokens together to 120 requests a minute per address', async () => {
  const { createDevice } = await createFixture();

  const counts = await sendRequests(121, () => requestMessages(createDevice()));

  expect(counts).toEqual({ 401: 120, 429: 1 });
});

test('limits new registrations to 300 an hour per address', async () => {
  const { createDevice } = await createFixture();

  const counts = await sendRequests(301, () => createDevice().putRegistration());

  expect(counts).toEqual({ 204: 300, 429: 1 });
});

test('counts each change of deviceId as a new registration', async () => {
  const { createDevice } = await createFixture();
  const device = createDevice();

  const counts = await sendRequests(301, () => device.putRegistration({ deviceId: randomUUID() }));

  expect(counts).toEqual({ 204: 300, 429: 1 });
});

test('serves a registered device after other clients at its address exceed every limit', async () => {
  const { registerDevice, createDevice } = await createFixture();
  const device = await registerDevice();
  const otherDevice = await registerDevice();

  await sendRequests(121, () => requestMessages(otherDevice));
  await sendRequests(121, () => requestMessages(createDevice()));
  await sendRequests(301, () => createDevice().putRegistration());

  expect((await requestMessages(device)).statusCode).toBe(200);
  expect((await device.putRegistration({ mode: 'main' })).statusCode).toBe(204);
});
