import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createArticle, FIRST_PUBLISHED_AT } from '../../../../test/support/article-factory';
import { prepareArticle } from '../articles/prepare-article';
import { buildStory } from './build-story';

const HEADLINE = 'Acme settles Medicare fraud claims';

function selectHeadline(headlines: string[]) {
  return buildStory(
    'story',
    headlines.map((headline, hour) => createArticle(headline, { hour })),
  ).headline;
}

describe('the lead article', () => {
  test('supplies the headline, link, source, category, keywords and amount', () => {
    const leadArticle = createArticle('Acme to refund $40M in Medicare case', {
      hour: 1,
      category: 'refunds',
      matchedKeywords: ['refund'],
    });

    expect(buildStory('story', [createArticle(HEADLINE), leadArticle])).toMatchObject({
      id: 'story',
      headline: leadArticle.headline,
      url: leadArticle.url,
      sourceName: leadArticle.outletName,
      category: 'refunds',
      matchedKeywords: ['refund'],
      amountText: '$40M',
      amountUsd: 40e6,
    });
  });

  test('has the most in common with the other headlines', () => {
    expect(
      selectHeadline([
        'Acme shares slide after settlement',
        HEADLINE,
        'Whistleblower raised Medicare fraud claims at Acme',
      ]),
    ).toBe(HEADLINE);
  });

  test.each([
    ['an explainer', 'Why Acme settled Medicare fraud claims'],
    ['a truncated headline', 'Acme settles Medicare fraud claims in...'],
    [
      'a very long headline',
      `${HEADLINE} that ${'followed years of complaints and '.repeat(3)}audits`,
    ],
  ])('is not %s', (_description, headline) => {
    expect(selectHeadline([headline, HEADLINE])).toBe(HEADLINE);
  });

  test('is not a reaction from the next day', () => {
    const articles = [
      createArticle(HEADLINE),
      createArticle('Acme settles hospice fraud case'),
      createArticle('Staff leave as Acme settles hospice Medicare fraud claims', { hour: 24 }),
    ];

    expect(buildStory('story', articles).headline).toBe(HEADLINE);
  });

  test('need not state an amount that fewer than one headline in ten mentions', () => {
    const headlines = Array.from(
      { length: 10 },
      (_value, index) => `${HEADLINE} at ${index + 20} sites`,
    );

    expect(headlines).toContain(selectHeadline(['Acme shares fall to $31', ...headlines]));
  });

  test('comes from a named outlet among copies of one headline', () => {
    const articles = [
      createArticle(HEADLINE, { outletDomain: 'radio.example', outletName: 'radio.example' }),
      createArticle(HEADLINE, { outletName: 'Harbor Ledger', hour: 1 }),
    ];

    expect(buildStory('story', articles).sourceName).toBe('Harbor Ledger');
  });
});

describe('sources', () => {
  test('starts with the lead outlet and has a headline only where the wording differs', () => {
    const rewordedArticle = createArticle(HEADLINE);
    const leadArticle = createArticle('Acme pays $40M over Medicare fraud', { hour: 1 });
    const titleCaseArticle = createArticle('Acme Pays $40M Over Medicare Fraud', { hour: 2 });

    expect(
      buildStory('story', [rewordedArticle, leadArticle, titleCaseArticle]).sources,
    ).toStrictEqual([
      { name: leadArticle.outletName, url: leadArticle.url },
      { name: rewordedArticle.outletName, url: rewordedArticle.url, headline: HEADLINE },
      { name: titleCaseArticle.outletName, url: titleCaseArticle.url },
    ]);
  });

  test('counts an outlet once when its headline returns under a new link', () => {
    const articles = [0, 1].map((hour) =>
      createArticle(HEADLINE, { outletDomain: 'ledger.example', hour }),
    );

    expect(buildStory('story', articles).sources).toEqual([
      { name: articles[0].outletName, url: articles[0].url },
    ]);
  });

  test('counts two names and hostnames of one domain once', () => {
    const articles = [
      ['example.com', 'Example Times'],
      ['www.example.com', 'The Example Times'],
    ].flatMap(([domain, outletName]) => {
      const record = {
        url: `https://${domain}/acme`,
        domain,
        outletName,
        title: HEADLINE,
        lang: 'en',
      };
      const prepared = prepareArticle(record, FIRST_PUBLISHED_AT);
      return prepared.status === 'accepted' ? prepared.article : [];
    });

    expect(articles).toHaveLength(2);
    expect(buildStory('story', articles).sources).toHaveLength(1);
  });

  test("takes an outlet's name from another of its articles instead of showing the domain", () => {
    const outletDomain = 'ledger.example';
    const story = buildStory('story', [
      createArticle('Acme pays $40M over Medicare fraud', {
        outletDomain,
        outletName: outletDomain,
      }),
      createArticle(HEADLINE, { outletDomain, outletName: 'Harbor Ledger' }),
    ]);

    expect(story).toMatchObject({
      sourceName: 'Harbor Ledger',
      sources: [{ name: 'Harbor Ledger' }],
    });
  });

  test('lists all 300 outlets of a wire story', () => {
    const articles = Array.from({ length: 300 }, () => createArticle(HEADLINE));

    expect(buildStory('story', articles).sources).toHaveLength(300);
  });
});

test('takes the earliest publishedAt and the earliest firstSeenAt', () => {
  const story = buildStory('story', [
    createArticle(HEADLINE, { hour: 2 }),
    createArticle(HEADLINE, { firstSeenAt: new Date('2026-03-04T09:00:00Z') }),
  ]);

  expect(story).toMatchObject({
    publishedAt: '2026-03-03T14:00:00.000Z',
    firstSeenAt: '2026-03-03T16:00:00.000Z',
  });
});

test('does not depend on the order of the articles', () => {
  const articles = [HEADLINE, HEADLINE, 'Acme resolves Medicare fraud claims', 'Acme settles'].map(
    (headline) => createArticle(headline),
  );
  const property = fastCheck.property(
    fastCheck.shuffledSubarray(articles, { minLength: articles.length }),
    (shuffledArticles) => {
      expect(buildStory('story', shuffledArticles)).toEqual(buildStory('story', articles));
    },
  );

  fastCheck.assert(property, { seed: 20260303 });
});

test('throws for a story without articles', () => {
  expect(() => buildStory('a1b2', [])).toThrow('story has no articles: storyId=a1b2');
});
