import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { createSources, createStory } from '../support/story-factory';
import { setStorageFailure } from './support/fake-async-storage';
import { advanceTime, launchApp, relaunchApp, syncStories } from './support/launch-app';
import {
  addWatch,
  enterText,
  getStoryRow,
  getTab,
  listVisibleHeadlines,
  openTab,
  pressButton,
  selectOption,
} from './support/user-actions';

const TERM_LABEL = 'Word, name or company';
const stories = [
  createStory({
    headline: 'Acme is sued',
    importance: 90,
    publishedAt: subHours(Date.now(), 5).toISOString(),
  }),
  createStory({ headline: 'Acme settles' }),
  createStory({ headline: 'Northwind settles' }),
];
let services;

beforeEach(async () => {
  services = await launchApp({ stories, initialUrl: '/watches' });
});

async function runRowAction(actionName) {
  fireEvent(screen.getByRole('button', { name: /^Acme,/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

test('without watches, shows the empty state', () => {
  expect(screen.getByText('Add a word, name or company to follow.')).toBeOnTheScreen();
});

describe('the form', () => {
  beforeEach(() => pressButton('Add watch'));

  test('counts the matching stories as the user types', async () => {
    await enterText(TERM_LABEL, 'acme');
    expect(screen.getByText('Matches 2 stories in the feed now')).toBeOnTheScreen();
  });

  test('shows the error of a short term', async () => {
    await enterText(TERM_LABEL, 'a');
    await pressButton('Save watch');
    expect(screen.getByRole('alert', { name: 'Enter at least 2 characters' })).toBeOnTheScreen();
  });

  test('labels the watch with the selected type', async () => {
    await enterText(TERM_LABEL, '  Acme ');
    await selectOption('Company');
    await pressButton('Save watch');
    expect(screen.getByLabelText('Acme, Company · 2 stories')).toBeOnTheScreen();
  });

  test('keeps the term when saving fails', async () => {
    await enterText(TERM_LABEL, 'Acme');
    setStorageFailure((operation) => operation === 'write');
    await pressButton('Save watch');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TERM_LABEL)).toHaveDisplayValue('Acme');
  });

  test.each([
    [false, '/watch-form'],
    [true, '/watches'],
  ])(
    'closing with changes and answering %s to "Discard" leads to %s',
    async (isConfirmed, expected) => {
      services.systemUi.confirmAction.mockResolvedValue(isConfirmed);
      await enterText(TERM_LABEL, 'Acme');
      await pressButton('Close');
      expect(screen).toHavePathname(expected);
    },
  );
});

describe('a watch for "Acme"', () => {
  beforeEach(() => addWatch('Acme'));

  test('is listed after a relaunch, with its existing matches read', async () => {
    await relaunchApp({ services, initialUrl: '/watches' });
    expect(screen.getByLabelText('Acme, Word · 2 stories')).toBeOnTheScreen();
  });

  test('tags only the matching stories in the feed', async () => {
    await openTab('Feed');
    expect(getStoryRow('Acme settles').getByText('Acme')).toBeOnTheScreen();
    expect(getStoryRow('Northwind settles').queryByTestId('watch-tag')).toBeNull();
  });

  test('lists its matches newest first', async () => {
    await pressButton(/^Acme,/);
    expect(listVisibleHeadlines()).toEqual(['Acme settles', 'Acme is sued']);
  });

  test('makes "acme" a duplicate that is not saved', async () => {
    await addWatch('acme');
    expect(screen.getByText('Already watching')).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByText(/1 of 50 watches/)).toBeOnTheScreen();
  });

  test('collects other stories after its term is edited', async () => {
    await runRowAction('Edit');
    await enterText(TERM_LABEL, 'Northwind');
    await pressButton('Save watch');
    expect(listVisibleHeadlines()).toEqual(['Northwind settles']);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('answering %s to the deletion prompt leaves %d rows', async (isConfirmed, expected) => {
    services.systemUi.confirmAction.mockResolvedValue(isConfirmed);
    await runRowAction('Delete');
    expect(screen.queryAllByRole('button', { name: /^Acme,/ })).toHaveLength(expected);
  });

  describe('after a sync replaces the feed with one story that names it in a second outlet', () => {
    beforeEach(() => {
      const sources = createSources(2);
      sources[1].headline = 'Acme chief charged';
      return syncStories(services, [createStory({ headline: 'Trucking chief charged', sources })]);
    });

    test('has one unread story in its row and on the tab', () => {
      expect(screen.getByLabelText('Acme, Word · 3 stories, 1 new story')).toBeOnTheScreen();
      expect(getTab('Watches')).toHaveAccessibleName(/^Watches, 1 new story/);
    });

    test('lists the headline that matched, before the evicted stories', async () => {
      await pressButton(/^Acme,/);
      expect(listVisibleHeadlines()).toEqual([
        'Acme chief charged',
        'Acme settles',
        'Acme is sued',
      ]);
    });

    test('has no unread story once its detail screen was opened', async () => {
      await pressButton(/^Acme,/);
      await pressButton('Back');
      expect(screen.getByLabelText('Acme, Word · 3 stories')).toBeOnTheScreen();
    });
  });
});
