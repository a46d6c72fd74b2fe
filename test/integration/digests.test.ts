import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';

import {
  AFTERNOON_BATCH_TIME,
  createWatchRegistration,
  EVENING_BATCH_TIME,
  MORNING_BATCH_TIME,
  setUpNotificationFixture,
} from '../support/notification-fixture';
import { createSources } from '../support/story-factory';

const createFixture = setUpNotificationFixture();

/** In order of importance. At the morning batch, only the first two are main stories. */
const STORIES = [
  { id: 'merger', category: 'mna', headline: 'Acme buys Northwind', sources: createSources(9) },
  { id: 'lab', category: 'healthcare', headline: 'Lab owner sentenced', sources: createSources(4) },
  { id: 'toll', category: 'scam_alerts', headline: 'Toll text scam' },
  {
    id: 'jury',
    category: 'scam_alerts',
    headline: 'Jury duty scam',
    publishedAt: '2027-01-07T10:00:00.000Z',
  },
];

async function createDigestFixture(registration = { mode: 'all' }) {
  const fixture = await createFixture();
  await fixture.ingestStories(...STORIES);
  return { ...fixture, device: await fixture.registerDevice(registration) };
}

function listStoryIds(messages) {
  return messages.map((message) => message.stories.map((story) => story.id));
}

test('sends the three most important headlines at 08:00 in New York', async () => {
  const { device, sendDueMessages } = await createDigestFixture();

  await sendDueMessages(MORNING_BATCH_TIME);

  expect(await device.listMessages()).toMatchObject([
    {
      messageType: 'digest',
      title: 'Morning digest',
      body: '• Acme buys Northwind\n• Lab owner sentenced\n• Toll text scam',
      watchId: null,
    },
  ]);
});

test.each([
  [{ mode: 'off' }, []],
  [{ mode: 'main' }, [['merger', 'lab']]],
  [{ mode: 'categories', categories: ['scam_alerts'] }, [['toll', 'jury']]],
  [{ mode: 'categories', categories: ['crypto'] }, []],
])('a device with %j receives %j', async (registration, expectedStoryIds) => {
  const { device, sendDueMessages } = await createDigestFixture(registration);

  await sendDueMessages(MORNING_BATCH_TIME);

  expect(listStoryIds(await device.listMessages())).toEqual(expectedStoryIds);
});

test.each([
  [-1, 0],
  [59, 1],
  [60, 0],
])('a first run %i minutes after the batch time sends %i', async (delayMinutes, expectedCount) => {
  const { device, sendDueMessages } = await createDigestFixture();

  await sendDueMessages(addMinutes(MORNING_BATCH_TIME, delayMinutes));

  expect(await device.listMessages()).toHaveLength(expectedCount);
});

test('sends no second digest for a batch after the first is acknowledged', async () => {
  const { device, sendDueMessages } = await createDigestFixture();
  await sendDueMessages(MORNING_BATCH_TIME);
  await device.collectMessages();

  await sendDueMessages(addMinutes(MORNING_BATCH_TIME, 1));

  expect(await device.listMessages()).toEqual([]);
});

test('a story that ranks first at all three batches is in one digest', async () => {
  const { device, sendDueMessages } = await createDigestFixture();
  const messages = [];

  for (const batchTime of [MORNING_BATCH_TIME, AFTERNOON_BATCH_TIME, EVENING_BATCH_TIME]) {
    await sendDueMessages(batchTime);
    messages.push(...(await device.collectMessages()));
  }

  expect(listStoryIds(messages)).toEqual([['merger', 'lab', 'toll'], ['jury']]);
});

test('an uncollected digest expires at the next batch, which offers its stories again', async () => {
  const { device, sendDueMessages } = await createDigestFixture();
  await sendDueMessages(MORNING_BATCH_TIME);

  await sendDueMessages(AFTERNOON_BATCH_TIME);

  const messages = await device.listMessages();
  expect(messages).toMatchObject([{ title: 'Afternoon digest' }]);
  expect(listStoryIds(messages)).toEqual([['merger', 'lab', 'toll']]);
});

test('a batch without stories is sent when ingestion catches up within the hour', async () => {
  const { registerDevice, ingestStories, sendDueMessages } = await createFixture();
  const device = await registerDevice({ mode: 'all' });
  await ingestStories({ id: 'old', publishedAt: '2027-01-06T12:59:00.000Z' });
  await sendDueMessages(MORNING_BATCH_TIME);

  await ingestStories({ id: 'new' });
  await sendDueMessages(addMinutes(MORNING_BATCH_TIME, 5));

  expect(listStoryIds(await device.listMessages())).toEqual([['new']]);
});

test.each([
  ['mode', { mode: 'categories' }, 0],
  ['categories', { categories: ['scam_alerts'] }, 0],
  ['watches', { watches: [createWatchRegistration('Acme')] }, 1],
])(
  'a change of %s leaves the expected uncollected digests',
  async (_fieldName, changes, expectedCount) => {
    const { device, sendDueMessages } = await createDigestFixture();
    await sendDueMessages(MORNING_BATCH_TIME);

    await device.putRegistration(changes);

    expect(await device.listMessages()).toHaveLength(expectedCount);
  },
);
