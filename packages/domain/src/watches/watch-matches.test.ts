import { addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { createSources, createStory } from '../../../../test/support/story-factory';
import { listUnreadMatches, mergeWatchMatches } from './watch-matches';

const CRITERIA = { term: 'Acme', matchField: 'headline' };
const FIRST_SYNC_TIME = '2027-01-06T12:00:00.000Z';
const SECOND_SYNC_TIME = '2027-01-07T12:00:00.000Z';
const previousMatch = {
  story: createStory({ headline: 'Acme settles' }),
  matchedAt: FIRST_SYNC_TIME,
};

describe('mergeWatchMatches', () => {
  test('keeps a match after its story leaves the feed', () => {
    expect(mergeWatchMatches(CRITERIA, [previousMatch], [], SECOND_SYNC_TIME)).toEqual([
      previousMatch,
    ]);
  });

  test('updates a known story without changing matchedAt', () => {
    const story = { ...previousMatch.story, sources: createSources(3) };
    expect(mergeWatchMatches(CRITERIA, [previousMatch], [story], SECOND_SYNC_TIME)).toEqual([
      { story, matchedAt: FIRST_SYNC_TIME },
    ]);
  });

  test('drops the matches of a previous term', () => {
    expect(
      mergeWatchMatches({ ...CRITERIA, term: 'Northwind' }, [previousMatch], [], SECOND_SYNC_TIME),
    ).toEqual([]);
  });

  test('keeps the newest 100 matches', () => {
    const stories = Array.from({ length: 120 }, (_, index) =>
      createStory({
        headline: 'Acme settles',
        publishedAt: addMinutes(FIRST_SYNC_TIME, index).toISOString(),
      }),
    );
    const matches = mergeWatchMatches(CRITERIA, [], stories, SECOND_SYNC_TIME);
    expect(matches.map((match) => match.story)).toEqual(stories.slice(20).reverse());
  });
});

test('listUnreadMatches returns the matches first seen after lastViewedAt', () => {
  const newMatch = { story: createStory(), matchedAt: SECOND_SYNC_TIME };
  expect(listUnreadMatches({ lastViewedAt: FIRST_SYNC_TIME }, [newMatch, previousMatch])).toEqual([
    newMatch,
  ]);
});
