import { prepareArticle } from '@dollar-docket/domain/articles/prepare-article';
import { buildStory } from '@dollar-docket/domain/deduplication/build-story';
import { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';
import { buildBrief } from '@dollar-docket/domain/stories/brief';
import { scoreStory } from '@dollar-docket/domain/stories/importance';
import { sortByImportance } from '@dollar-docket/domain/stories/ranking';
import { listStoryHeadlines } from '@dollar-docket/domain/stories/story';
import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';

import { createFeed } from '../../test/support/story-factory';
import { partitionRecords } from '../stub-aggregator/article-list-file';
import { createSampleRecords, createUpcomingRecords } from './sample-records';
import { SAMPLE_STORIES } from './sample-stories';

const NOW = new Date('2031-08-15T09:30:00Z');
const OPTIONS = { now: NOW, articleOrigin: 'http://127.0.0.1:4000' };

function buildRankedStories(records, now) {
  const storyIndex = new StoryIndex((text) => text);
  const articlesByStoryId = new Map();
  for (const record of partitionRecords(records).flat()) {
    const { article } = prepareArticle(record, now);
    if (!article) continue;
    const { storyId } = storyIndex.assignArticleToStory(article);
    articlesByStoryId.set(storyId, [...(articlesByStoryId.get(storyId) ?? []), article]);
  }
  return sortByImportance(
    [...articlesByStoryId].map(([storyId, articles]) =>
      scoreStory(buildStory(storyId, articles), now),
    ),
  );
}

function formatHeadlines(headlines) {
  return headlines.toSorted().join(' | ');
}

const initialStories = buildRankedStories(createSampleRecords(OPTIONS), NOW);
const initialBrief = buildBrief(createFeed(initialStories, { generatedAt: NOW.toISOString() }));
const finalStories = buildRankedStories(
  [...createSampleRecords(OPTIONS), ...createUpcomingRecords(OPTIONS)],
  addHours(NOW, 12),
);

test.each(Object.entries(SAMPLE_STORIES))(
  'yields exactly one %s story per event',
  (category, events) => {
    const stories = finalStories.filter((story) => story.category === category);

    expect(stories.map((story) => formatHeadlines(listStoryHeadlines(story))).sort()).toEqual(
      events.map((event) => formatHeadlines(event.headlines)).sort(),
    );
  },
);

test('yields at least 250 stories at startup', () => {
  expect(initialStories.length).toBeGreaterThanOrEqual(250);
});

test('yields at least 60 stories in the last 24 hours', () => {
  expect(initialBrief.storyCount).toBeGreaterThanOrEqual(60);
});

test('leads the brief with three stories that have many sources', () => {
  expect(initialBrief.topStories.map((story) => [story.headline, story.sources.length])).toEqual([
    ['Lab owner sentenced to 18 years in $412 million Medicare testing scheme', 12],
    ['Acme agrees to buy Northwind Freight for $6.2 billion', 5],
    ['FTC sends $27.6 million in refunds to Brightline Fitness members', 7],
  ]);
});
