import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { createArticle, FIRST_PUBLISHED_AT } from '../../../../test/support/article-factory';
import type { Article } from '../articles/article';
import { normalizeHeadline } from '../headlines/normalize-headline';
import { calculateJaccardSimilarity } from './near-duplicates/jaccard-similarity';
import { StoryIndex, type StoryAssignment } from './story-index';

const PROPERTY_OPTIONS = { seed: 20260303, numRuns: 50 };
const WINDOW_MS = 48 * millisecondsInHour;

/** A small vocabulary makes equal, near-duplicate, matching and conflicting headlines frequent. */
const headlineArbitrary = fastCheck
  .tuple(
    fastCheck.constantFrom('Acme', 'Northwind', 'Ohio', 'Tulsa'),
    fastCheck.constantFrom('charged', 'sentenced', 'named'),
    fastCheck.constantFrom('$2M', '$9M', ''),
    // Usually a token that the index has not seen.
    fastCheck.oneof(fastCheck.constant(''), fastCheck.nat()),
    fastCheck.subarray(
      'in a large federal hospice Medicare billing fraud and kickback case'.split(' '),
      {
        minLength: 5,
      },
    ),
  )
  .map((parts) => parts.flat().join(' '));

const articleArbitrary = fastCheck
  .tuple(
    headlineArbitrary,
    fastCheck.integer({ min: 0, max: 150 }),
    fastCheck.constantFrom('a.example', 'b.example'),
  )
  .map(([headline, hour, outletDomain]) => createArticle(headline, { hour, outletDomain }));

const articlesArbitrary = fastCheck.array(articleArbitrary, { minLength: 20, maxLength: 50 });

/** Reuses URLs, so some articles correct earlier ones. */
const articlesWithCorrectionsArbitrary = fastCheck.array(
  fastCheck
    .tuple(articleArbitrary, fastCheck.nat(50))
    .map(([article, pageNumber]) => ({ ...article, url: `https://a.example/${pageNumber}` })),
  { minLength: 40, maxLength: 80 },
);

function createIndex() {
  return new StoryIndex((text) => text);
}

function assignArticles(index: StoryIndex, articles: Article[]) {
  return articles.map((article) => index.assignArticleToStory(article));
}

/**
 * Restores what a database would hold: the latest version of each unexpired article, in its first
 * position.
 */
function restoreIndex(original: StoryIndex, assignments: StoryAssignment[]) {
  const restored = createIndex();
  const rowsByUrl = new Map(assignments.map((assignment) => [assignment.article.url, assignment]));
  for (const { article, storyId } of rowsByUrl.values()) {
    if (original.listStoryArticles(storyId).length > 0) restored.restoreArticle(article, storyId);
  }
  return restored;
}

function calculateSpanMs(articles: Article[]) {
  const times = articles.map((article) => article.publishedAt.getTime());
  return Math.max(...times) - Math.min(...times);
}

function isNearDuplicate(left: Article, right: Article) {
  return (
    calculateJaccardSimilarity(
      normalizeHeadline(left.headline),
      normalizeHeadline(right.headline),
    ) >= 0.8
  );
}

test('joins a story with a near duplicate whenever a linear scan finds one in the window', () => {
  let matchCount = 0;
  const property = fastCheck.property(articlesArbitrary, (articles) => {
    const index = createIndex();
    const storyIds = new Set<string>();
    for (const article of articles) {
      const expectedIds = [...storyIds].filter((storyId) => {
        const members = index.listStoryArticles(storyId);
        return (
          calculateSpanMs([...members, article]) <= WINDOW_MS &&
          members.some((member) => isNearDuplicate(member, article))
        );
      });
      const { storyId } = index.assignArticleToStory(article);
      storyIds.add(storyId);
      if (expectedIds.length === 0) continue;
      matchCount += 1;
      expect(expectedIds).toContain(storyId);
    }
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
  expect(matchCount).toBeGreaterThan(30);
});

test('keeps every story within 48 hours in any arrival order', () => {
  const property = fastCheck.property(articlesWithCorrectionsArbitrary, (articles) => {
    const index = createIndex();
    for (const { storyId } of assignArticles(index, articles)) {
      expect(calculateSpanMs(index.listStoryArticles(storyId))).toBeLessThanOrEqual(WINDOW_MS);
    }
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test('never moves a URL to another story', () => {
  const property = fastCheck.property(articlesWithCorrectionsArbitrary, (articles) => {
    const index = createIndex();
    for (const { storyId, article } of assignArticles(index, articles)) {
      expect(index.listStoryArticles(storyId).map(({ url }) => url)).toContain(article.url);
    }
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test('changes nothing when the same articles are ingested again', () => {
  const property = fastCheck.property(articlesArbitrary, (articles) => {
    const index = createIndex();
    const assignments = assignArticles(index, articles);

    expect(assignArticles(index, articles)).toEqual(
      assignments.map((assignment) => ({ ...assignment, status: 'unchanged' })),
    );
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test('assigns identically after a restart at any point, following corrections and evictions', () => {
  const property = fastCheck.property(
    articlesWithCorrectionsArbitrary,
    fastCheck.nat(60),
    fastCheck.nat(80),
    (articles, restartIndex, expiredHours) => {
      const original = createIndex();
      const assignments = assignArticles(original, articles.slice(0, restartIndex));
      original.evictExpiredStories(addHours(FIRST_PUBLISHED_AT, 30 * 24 + expiredHours));
      const restored = restoreIndex(original, assignments);
      const laterArticles = articles.slice(restartIndex);

      expect(assignArticles(restored, laterArticles)).toEqual(
        assignArticles(original, laterArticles),
      );
    },
  );

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test('merges two copies of arbitrary text', () => {
  const property = fastCheck.property(
    fastCheck.string({ unit: 'grapheme', maxLength: 200 }),
    (headline) => {
      const [first, second] = assignArticles(createIndex(), [
        createArticle(headline),
        createArticle(headline),
      ]);

      expect(second.storyId).toBe(first.storyId);
    },
  );

  fastCheck.assert(property, PROPERTY_OPTIONS);
});
