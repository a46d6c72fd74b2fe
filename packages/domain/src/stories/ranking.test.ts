import { describe, expect, test } from 'vitest';

import { createSources, createStory } from '../../../../test/support/story-factory';
import { sortByImportance, sortByTime } from './ranking';

const EARLY_TIME = '2027-01-07T08:00:00Z';
const LATE_TIME = '2027-01-07T08:00:00.500Z';

function createTwoSourceStory(secondHeadline, overrides = {}) {
  const [firstSource, secondSource] = createSources(2);
  const sources = [firstSource, { ...secondSource, headline: secondHeadline }];
  return createStory({ headline: 'Acme settles', sources, ...overrides });
}

describe('sortByImportance', () => {
  test.each([
    [
      'a higher score',
      createStory({ importance: 61 }),
      createStory({ importance: 60, amountUsd: 1e9 }),
    ],
    [
      'more distinct normalized headlines',
      createTwoSourceStory('Acme pays'),
      createTwoSourceStory('ACME SETTLES!', { amountUsd: 1e9 }),
    ],
    [
      'a larger amount',
      createStory({ amountUsd: 2, publishedAt: EARLY_TIME }),
      createStory({ publishedAt: LATE_TIME }),
    ],
    [
      'a later time',
      createStory({ publishedAt: LATE_TIME }),
      createStory({ publishedAt: EARLY_TIME }),
    ],
  ])('ranks %s first', (_, firstStory, secondStory) => {
    expect(sortByImportance([secondStory, firstStory])).toEqual([firstStory, secondStory]);
  });
});

test('sortByTime compares instants, not the text of timestamps', () => {
  const stories = [
    createStory({ publishedAt: EARLY_TIME }),
    createStory({ publishedAt: LATE_TIME }),
  ];
  expect(sortByTime(stories).map((story) => story.publishedAt)).toEqual([LATE_TIME, EARLY_TIME]);
});
