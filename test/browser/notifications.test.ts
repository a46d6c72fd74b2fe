import { addHours } from 'date-fns';
import { expect } from 'vitest';

import { findDueDigestBatch } from '../../server/src/notifications/digest-schedule';
import { outboxPushSender } from '../../server/src/notifications/outbox-push-sender';
import { sendDigests } from '../../server/src/notifications/send-digests';
import { test } from './support/browser-test';

const POLL_OPTIONS = { timeout: 30_000 };

test.beforeEach(async ({ backend }) => {
  await backend.database.deleteFrom('devices').execute();
});

async function selectMode(page, modeName, promptAnswer) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: modeName }).click();
  await page.getByRole('button', { name: promptAnswer, exact: true }).click();
}

function expectRegistrations({ database }, expectedRegistrations) {
  const query = database.selectFrom('devices').select(['mode', 'categories']);
  return expect.poll(() => query.execute(), POLL_OPTIONS).toEqual(expectedRegistrations);
}

/** Runs the server's next digest batch ahead of its time. */
async function sendNextDigests({ database }) {
  let now = addHours(Date.now(), 1);
  while (!findDueDigestBatch(now)) now = addHours(now, 1);
  await sendDigests({
    database,
    pushSender: outboxPushSender,
    now,
    signal: new AbortController().signal,
  });
}

async function listNotifiedHeadlines(page) {
  const body = await page.getByTestId('notification-body').innerText();
  return body.replaceAll('• ', '').split('\n');
}

test('with only Scam alerts selected, the next digest has only scam alerts', async ({
  page,
  backend,
}) => {
  await selectMode(page, 'Categories', 'Allow');
  await page.getByRole('checkbox', { name: 'Scam alerts', exact: true }).click();
  await expectRegistrations(backend, [{ mode: 'categories', categories: ['scam_alerts'] }]);

  await sendNextDigests(backend);
  await page.reload();

  const { stories } = await (await fetch(`${backend.apiUrl}/feed`)).json();
  const categories = (await listNotifiedHeadlines(page)).map(
    (headline) => stories.find((story) => story.headline === headline).category,
  );
  expect(new Set(categories)).toEqual(new Set(['scam_alerts']));
});

test('fireDigest() presents three headlines, and a tap opens the feed', async ({
  page,
  backend,
}) => {
  await selectMode(page, 'All stories', 'Allow');
  await expectRegistrations(backend, [{ mode: 'all', categories: [] }]);

  // The app confirms the registration slightly after the server stores it.
  await expect
    .poll(
      () => page.evaluate('fireDigest()').then(() => page.getByTestId('notification').count()),
      POLL_OPTIONS,
    )
    .toBe(1);

  expect(await listNotifiedHeadlines(page)).toHaveLength(3);
  await page.getByTestId('notification').click();
  await expect.poll(() => new URL(page.url()).pathname, POLL_OPTIONS).toBe('/');
});

test('a denied permission shows the banner until the system settings grant it', async ({
  page,
  backend,
}) => {
  const systemSettingsButton = page.getByRole('button', { name: 'Open system settings' });
  await selectMode(page, 'Main stories', 'Don’t allow');
  await systemSettingsButton.waitFor();
  await page.reload();

  await systemSettingsButton.click();
  await expectRegistrations(backend, []);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await systemSettingsButton.waitFor({ state: 'detached' });
  await expectRegistrations(backend, [{ mode: 'main', categories: [] }]);
});

test('turning digests off deletes the registration', async ({ page, backend }) => {
  await selectMode(page, 'All stories', 'Allow');
  await expectRegistrations(backend, [{ mode: 'all', categories: [] }]);

  await page.getByRole('radio', { name: 'Off' }).click();

  await expectRegistrations(backend, []);
});
