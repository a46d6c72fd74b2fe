import { describe, expect, test } from 'vitest';

import { createWatchRegistration, setUpNotificationFixture } from '../support/notification-fixture';
import { RecordingPushSender } from '../support/recording-push-sender';
import { createSources } from '../support/story-factory';

const createFixture = setUpNotificationFixture();
const ACME_WATCH = createWatchRegistration('Acme');
const ACME_STORY = { id: 'acme', headline: 'Acme fined for bribery' };
const UNNAMED_STORY = { id: 'acme', headline: 'Supplier fined for bribery' };

async function createAlertFixture(watches = [ACME_WATCH]) {
  const pushSender = new RecordingPushSender();
  const fixture = await createFixture({ pushSender });
  return {
    ...fixture,
    pushSender,
    device: await fixture.registerDevice({ watches }),
    /** Advances the clock, ingests `stories`, and returns the bodies of the resulting alerts. */
    async runIngestion(elapsedMinutes, ...stories) {
      const previousCount = pushSender.messages.length;
      fixture.clock.advanceTime({ minutes: elapsedMinutes });
      if (stories.length > 0) await fixture.ingestStories(...stories);
      await fixture.sendDueMessages();
      expect(fixture.logLines.join()).not.toContain('failed');
      return pushSender.messages.slice(previousCount).map((message) => message.body);
    },
  };
}

function addSource(story, headline) {
  const source = { name: 'The Gulf Dispatch', url: 'https://gulf.example/article', headline };
  return { ...story, sources: [...createSources(1), source] };
}

describe('matching', () => {
  test.each([
    ['AT&T', 'AT&T to pay $9M in refunds', true],
    ['C++', 'C++ startup raises $5M', true],
    ['C++', 'Acme raises $5M in Series C', false],
    ['401(k)', 'IRS raises 401(k) limit', true],
    ['.*', 'Acme settles fraud case', false],
    ['%%', 'Acme settles fraud case', false],
    ['(Acme', 'Acme settles fraud case', false],
    ['$$$', 'Scam texts promise $$$ for surveys', true],
    ['Meta', 'Metal dealer admits tax fraud', false],
    ["O'Neil", 'Acme’s O’Neil charged with bribery', true],
    ['Ren', 'Renée Fox and José Ruiz charged', false],
    ['jose  RUIZ', 'Renée Fox and José Ruiz charged', true],
  ])('the term %j alerts for %j: %s', async (term, headline, isExpected) => {
    const { runIngestion } = await createAlertFixture([createWatchRegistration(term)]);

    expect(await runIngestion(1, { headline })).toEqual(isExpected ? [headline] : []);
  });

  test('a source watch alerts when its outlet joins a story', async () => {
    const watch = createWatchRegistration('Gulf Dispatch', 'source');
    const { runIngestion } = await createAlertFixture([watch]);
    expect(await runIngestion(1, ACME_STORY, { headline: 'Gulf Dispatch sold' })).toEqual([]);

    expect(await runIngestion(1, addSource(ACME_STORY, 'Acme pays'))).toEqual(['Acme pays']);
  });

  test('every device that watches a term receives its own alert', async () => {
    const { runIngestion, registerDevice, device, pushSender } = await createAlertFixture();
    const otherDevice = await registerDevice({ watches: [createWatchRegistration('ACME')] });

    await runIngestion(1, ACME_STORY);

    expect(
      Object.fromEntries(pushSender.messages.map(({ deviceId, title }) => [deviceId, title])),
    ).toEqual({
      [device.registration.deviceId]: 'Watch: Acme',
      [otherDevice.registration.deviceId]: 'Watch: ACME',
    });
  });
});

describe('stories from before the registration', () => {
  test('a new watch that already matches 40 unscanned stories sends nothing', async () => {
    const { runIngestion, ingestStories, clock, device } = await createAlertFixture([]);
    await ingestStories(...Array(40).fill({ headline: ACME_STORY.headline }));
    clock.advanceTime({ seconds: 1 });

    await device.putRegistration({ watches: [ACME_WATCH] });

    expect(await runIngestion(1)).toEqual([]);
  });

  test('one scan of an earlier and a later story alerts only for the later', async () => {
    const { runIngestion, ingestStories, clock, device } = await createAlertFixture([]);
    await ingestStories(ACME_STORY);
    clock.advanceTime({ seconds: 1 });

    await device.putRegistration({ watches: [ACME_WATCH] });

    expect(await runIngestion(1, { headline: 'Acme sold' })).toEqual(['Acme sold']);
  });

  test('a story that already matched sends nothing when it gains a matching source', async () => {
    const { runIngestion, device } = await createAlertFixture([]);
    await runIngestion(1, ACME_STORY);
    await device.putRegistration({ watches: [ACME_WATCH] });

    expect(await runIngestion(1, addSource(ACME_STORY, 'Acme pays'))).toEqual([]);
  });

  test('a story alerts with the headline of the first source that names the term', async () => {
    const { runIngestion, device } = await createAlertFixture([]);
    await runIngestion(1, UNNAMED_STORY);
    await device.putRegistration({ watches: [ACME_WATCH] });

    expect(await runIngestion(1, addSource(UNNAMED_STORY, 'Acme pays'))).toEqual(['Acme pays']);
  });
});

describe('one alert per story', () => {
  test('a notified story that gains a source sends nothing', async () => {
    const { runIngestion } = await createAlertFixture();
    await runIngestion(1, ACME_STORY);

    expect(await runIngestion(61, addSource(ACME_STORY, 'Acme pays'))).toEqual([]);
  });

  test('a notified story that loses and regains the term sends nothing', async () => {
    const { runIngestion } = await createAlertFixture();
    await runIngestion(1, ACME_STORY);
    await runIngestion(1, UNNAMED_STORY);

    expect(await runIngestion(61, { ...ACME_STORY, headline: 'Acme pays' })).toEqual([]);
  });
});

describe('hourly limit', () => {
  test('holds matches and sends them together when the hour ends', async () => {
    const { runIngestion } = await createAlertFixture();
    await runIngestion(1, ACME_STORY);

    expect(await runIngestion(10, { headline: 'Acme sued' })).toEqual([]);
    expect(await runIngestion(49, { headline: 'Acme sold' })).toEqual([]);
    expect(await runIngestion(1)).toEqual(['• Acme sold\n• Acme sued']);
    expect(await runIngestion(59, { headline: 'Acme pays' })).toEqual([]);
  });

  test('applies to each watch separately', async () => {
    const watches = [ACME_WATCH, createWatchRegistration('Northwind')];
    const { runIngestion } = await createAlertFixture(watches);
    await runIngestion(1, ACME_STORY);

    expect(await runIngestion(1, { headline: 'Northwind sued' })).toEqual(['Northwind sued']);
  });

  test.each([
    ['Acme', ['Acme sued']],
    ['ACME', ['Acme sued']],
    ['Acme sued', []],
  ])(
    'after registering the watch again as %j, the held alerts are %j',
    async (term, expectedBodies) => {
      const { runIngestion, device } = await createAlertFixture();
      await runIngestion(1, ACME_STORY);
      await runIngestion(10, { headline: 'Acme sued' });

      await device.putRegistration({ watches: [{ ...ACME_WATCH, term }] });

      expect(await runIngestion(49)).toEqual([]);
      expect(await runIngestion(1)).toEqual(expectedBodies);
    },
  );

  test('omits a held story whose corrected headline no longer matches', async () => {
    const { runIngestion } = await createAlertFixture();
    await runIngestion(1, { headline: 'Acme sued' });
    await runIngestion(1, ACME_STORY, { headline: 'Acme sold' });

    expect(await runIngestion(60, UNNAMED_STORY)).toEqual(['Acme sold']);
  });

  test('an alert holds the 100 newest matches', async () => {
    const { runIngestion, pushSender } = await createAlertFixture();
    await runIngestion(1, ACME_STORY);
    await runIngestion(1, ...Array(250).fill({ headline: 'Acme sued' }));

    const bodies = await runIngestion(60, { headline: 'Acme sold' });

    expect(bodies).toEqual(['• Acme sold\n• Acme sued\n• Acme sued\nand 97 more']);
    expect(pushSender.messages.at(-1).storyIds).toHaveLength(100);
  });
});
