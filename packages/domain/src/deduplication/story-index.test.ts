import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { beforeEach, describe, expect, test } from 'vitest';

import { createArticle, FIRST_PUBLISHED_AT } from '../../../../test/support/article-factory';
import { StoryIndex } from './story-index';

const HEADLINE = 'Acme CFO charged with tax fraud';
const MISSPELLED_HEADLINE = 'Acme CFO chraged with tax fraud';

let index: StoryIndex;

beforeEach(() => {
  index = new StoryIndex((text) => `hash(${text})`);
});

function assignHeadline(...articleArguments: Parameters<typeof createArticle>) {
  return index.assignArticleToStory(createArticle(...articleArguments)).storyId;
}

describe('story ids', () => {
  test('hashes the first normalized headline', () => {
    expect(assignHeadline('Acme CFO Charged, With Tax Fraud!')).toBe(
      'hash(acme cfo charged with tax fraud)',
    );
  });

  test('also hashes the UTC date when the same headline returns three weeks later', () => {
    assignHeadline(HEADLINE);

    expect(assignHeadline(HEADLINE, { hour: 21 * 24 })).toBe(
      'hash(acme cfo charged with tax fraud\n2026-03-24)',
    );
  });

  test('stays unique when a corrected story already has the dated id', () => {
    assignHeadline(HEADLINE);
    const article = createArticle(HEADLINE, { hour: 240 });
    const { storyId } = index.assignArticleToStory(article);
    assignHeadline('Northwind settles kickback lawsuit', { url: article.url });

    expect(assignHeadline(HEADLINE, { hour: 241 })).not.toBe(storyId);
  });

  test('does not change when an earlier article with other wording joins', () => {
    const storyId = assignHeadline(HEADLINE, { hour: 5 });

    expect(assignHeadline('Finance chief of Acme indicted in $4M tax fraud')).toBe(storyId);
  });
});

describe('a known URL', () => {
  test('changes nothing with the same headline, even with a later date', () => {
    const article = createArticle(HEADLINE);
    const { storyId } = index.assignArticleToStory(article);

    const assignment = index.assignArticleToStory(
      createArticle(HEADLINE, { url: article.url, hour: 100 }),
    );

    expect(assignment).toEqual({ storyId, status: 'unchanged', article });
  });

  test('corrects the headline and keeps the story id and the times', () => {
    const article = createArticle(MISSPELLED_HEADLINE);
    const { storyId } = index.assignArticleToStory(article);
    const correctedArticle = { ...article, headline: HEADLINE };
    const correctedAt = addHours(FIRST_PUBLISHED_AT, 3);

    const assignment = index.assignArticleToStory({
      ...correctedArticle,
      publishedAt: correctedAt,
      firstSeenAt: correctedAt,
    });

    expect(assignment).toEqual({ storyId, status: 'corrected', article: correctedArticle });
    expect(index.listStoryArticles(storyId)).toEqual([correctedArticle]);
  });

  test('matches later articles by the corrected headline only', () => {
    const url = 'https://harbor-ledger.example/article';
    const storyId = assignHeadline('Northwind settles kickback lawsuit', { url });
    assignHeadline(HEADLINE, { url });

    expect(assignHeadline(HEADLINE)).toBe(storyId);
    expect(assignHeadline('Northwind settles kickback lawsuit')).not.toBe(storyId);
  });
});

describe('near duplicates', () => {
  const DAYTON_HEADLINE = 'Dayton preparer sentenced for filing false federal tax returns';
  const TULSA_HEADLINE = 'Tulsa preparer sentenced for filing false federal tax returns';

  test('merges at a Jaccard similarity of exactly 0.8, despite a blocking rule', () => {
    expect(assignHeadline(DAYTON_HEADLINE)).toBe(assignHeadline(TULSA_HEADLINE));
  });

  test('applies the blocking rules below 0.8', () => {
    expect(assignHeadline(DAYTON_HEADLINE.replace(' federal', ''))).not.toBe(
      assignHeadline(TULSA_HEADLINE.replace(' federal', '')),
    );
  });

  test('keeps "$3.5 million" distinct from "$35 million"', () => {
    expect(assignHeadline('Acme fined $3.5 million')).not.toBe(
      assignHeadline('Acme fined $35 million'),
    );
  });

  test('joins the story with the most similar headline', () => {
    index.restoreArticle(createArticle(TULSA_HEADLINE), 'less-similar');
    index.restoreArticle(createArticle(`${DAYTON_HEADLINE} online`), 'more-similar');

    expect(assignHeadline(DAYTON_HEADLINE)).toBe('more-similar');
  });

  test('finds a near duplicate of any headline in a large story', () => {
    for (let caseNumber = 0; caseNumber < 50; caseNumber += 1) {
      index.restoreArticle(createArticle(`Fraud case ${caseNumber}`), 'large');
    }
    index.restoreArticle(createArticle(TULSA_HEADLINE), 'large');

    expect(assignHeadline(DAYTON_HEADLINE)).toBe('large');
  });
});

describe('the 48-hour window', () => {
  test.each([48, -48])('includes an equal headline at %d hours', (hour) => {
    expect(assignHeadline(HEADLINE)).toBe(assignHeadline(HEADLINE, { hour }));
  });

  test.each([48.001, -48.001])('excludes an equal headline at %d hours', (hour) => {
    expect(assignHeadline(HEADLINE)).not.toBe(assignHeadline(HEADLINE, { hour }));
  });

  test.each([
    ['oldest', [0, 30, 60]],
    ['newest', [60, 30, 0]],
  ])('does not chain editions that arrive %s first', (_order, hours) => {
    const [firstId, secondId, thirdId] = hours.map((hour) => assignHeadline(HEADLINE, { hour }));

    expect(secondId).toBe(firstId);
    expect(thirdId).not.toBe(firstId);
  });
});

describe('evictExpiredStories', () => {
  const EXPIRY_TIME = addHours(FIRST_PUBLISHED_AT, 30 * 24);

  test('keeps a story that is exactly 30 days old', () => {
    const storyId = assignHeadline(HEADLINE);

    index.evictExpiredStories(EXPIRY_TIME);

    expect(index.listStoryArticles(storyId)).toHaveLength(1);
  });

  test('removes an older story with its later articles, and keeps newer stories', () => {
    const expiredId = assignHeadline(HEADLINE);
    assignHeadline(HEADLINE, { hour: 40 });
    const newerId = assignHeadline('Northwind settles kickback lawsuit', { hour: 40 });

    index.evictExpiredStories(addHours(EXPIRY_TIME, 1));

    expect(index.listStoryArticles(expiredId)).toEqual([]);
    expect(index.listStoryArticles(newerId)).toHaveLength(1);
  });

  test('releases the URLs and the id of a removed story', () => {
    const article = createArticle(HEADLINE);
    const { storyId } = index.assignArticleToStory(article);
    index.evictExpiredStories(addDays(EXPIRY_TIME, 1));

    const assignment = index.assignArticleToStory(
      createArticle(HEADLINE, { url: article.url, hour: 31 * 24 }),
    );

    expect(assignment).toMatchObject({ storyId, status: 'added' });
  });
});
