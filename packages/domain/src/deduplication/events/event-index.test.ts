import { describe, expect, test } from 'vitest';

import { createArticle } from '../../../../../test/support/article-factory';
import {
  clusterArticles,
  clusterHeadlines,
  type HeadlinePair,
} from '../../../../../test/support/cluster-articles';
import { StoryIndex } from '../story-index';

test.each<HeadlinePair>([
  [
    'amount spellings',
    'healthcare',
    'Acme to pay $40 million to settle Medicare fraud claims',
    'Acme settles Medicare fraud allegations for $40M',
  ],
  [
    'a rounded amount',
    'bribery',
    'Bookkeeper admits embezzling $11.6M from credit union',
    'Woman pleads guilty to embezzling nearly $12 million',
  ],
  [
    'legal synonyms',
    'bribery',
    'Okafor indicted over paving kickbacks',
    'Prosecutors accuse Okafor of bribery',
  ],
  [
    'deal synonyms',
    'mna',
    'Acme weighs takeover of Northwind',
    'Acme in Talks to Buy Northwind, Sources Say',
  ],
  [
    'an abbreviated agency',
    'refunds',
    'Federal Trade Commission mails refunds to Contoso customers',
    'FTC sends Contoso payouts',
  ],
  [
    'a city and its state',
    'healthcare',
    'Dayton dentist sentenced for Medicaid fraud',
    'Ohio dentist gets three years for defrauding Medicaid',
  ],
  [
    'a description and a name',
    'healthcare',
    'Insurer to Pay $75 Million Over Medicare Billing',
    'Contoso settles Medicare billing case for $75M',
  ],
  [
    'a sum raised and a valuation',
    'tech_ai',
    'Quillon raises $400 million for warehouse robots',
    'Robot maker Quillon valued at $6 billion',
  ],
  [
    'a prison term in months and in years',
    'investment_ponzi',
    'Okafor sentenced to 46 months for cattle Ponzi scheme',
    'Cattle Ponzi operator Okafor gets nearly four years',
  ],
  [
    'two states in one joint settlement',
    'refunds',
    'Ohio joins $400M Contoso overdraft settlement',
    'Texas gets share of $400 million multistate deal with Contoso',
  ],
])('merges reports with %s, in either order', (_description, category, first, second) => {
  expect(clusterHeadlines(category, [first, second])).toEqual([0, 0]);
  expect(clusterHeadlines(category, [second, first])).toEqual([0, 0]);
});

describe('context', () => {
  test.each([
    ['merges', 'another outlet', 'gazette.example', [0, 0]],
    ['separates', 'the same outlet', 'justice.example', [0, 1]],
  ])(
    '%s a formulaic release and a similar one from %s',
    (_action, _origin, outletDomain, expected) => {
      const articles = [
        createArticle('Ohio Resident Sentenced for Pandemic Loan Fraud', {
          outletDomain: 'justice.example',
        }),
        createArticle('Ohio Restaurant Owner Sentenced in Pandemic Relief Case', { outletDomain }),
      ];

      expect(clusterArticles(articles)).toEqual(expected);
    },
  );

  test('separates cases that share only an offense and a stage', () => {
    const headlines = [
      'Postal carrier sentenced for unemployment fraud',
      'Landscaper sentenced in unemployment fraud ring',
    ];

    expect(clusterHeadlines('benefits', headlines)).toEqual([0, 1]);
  });

  test.each([
    ['merges', 2, [0, 0]],
    ['separates', 46, [0, 1]],
  ])('%s loosely related headlines %d hours apart', (_action, hour, expected) => {
    const articles = [
      createArticle('Hackers drain wallets at crypto exchange Coinvale'),
      createArticle('Coinvale customers locked out following hack', { hour }),
    ];

    expect(clusterArticles(articles)).toEqual(expected);
  });

  test('merges closely related headlines until the end of the 48 hours', () => {
    const articles = [
      createArticle('Acme to pay $40 million to settle Medicare fraud claims'),
      createArticle('Acme settles Medicare fraud allegations for $40M', { hour: 48 }),
      createArticle('Medicare fraud settlement costs Acme $40 million', { hour: 49 }),
    ];

    expect(clusterArticles(articles)).toEqual([0, 0, 2]);
  });

  test.each([
    ['merges', 'reeling', [0, 0]],
    ['separates', 'sued', [0, 1]],
  ])('%s a loosely related headline that says "%s"', (_action, verb, expected) => {
    const headlines = [
      'Hackers drain customer wallets at crypto exchange Coinvale',
      `Coinvale directors ${verb} after weekend hack locks accounts`,
    ];

    expect(clusterHeadlines('crypto', headlines)).toEqual(expected);
  });

  test('joins the closer of two matching stories', () => {
    const headlines = [
      'Acme to buy Northwind',
      'Acme to buy Contoso freight unit',
      'Acme acquires freight unit',
    ];

    expect(clusterHeadlines('mna', headlines)).toEqual([0, 1, 1]);
  });
});

describe('word statistics', () => {
  const HEADLINES = [
    'Drivers warned about toll scam texts',
    'Toll scam texts flood phones this spring',
  ];

  /** Returns whether `headlines` merge after 200 stories about toll texts from `backgroundHour`. */
  function isMergedAfterBackground(headlines: string[], backgroundHour: number) {
    const index = new StoryIndex((text) => text);
    for (let storyNumber = 0; storyNumber < 200; storyNumber += 1) {
      const article = createArticle(`Toll scam texts reach route ${storyNumber}`, {
        hour: backgroundHour,
      });
      index.restoreArticle(article, `story-${storyNumber}`);
    }
    const storyIds = headlines.map(
      (headline) => index.assignArticleToStory(createArticle(headline)).storyId,
    );
    return new Set(storyIds).size === 1;
  }

  test('discounts words that many stories of the last four days use', () => {
    expect(isMergedAfterBackground(HEADLINES, -4 * 24)).toBe(false);
  });

  test('ignores older stories', () => {
    expect(isMergedAfterBackground(HEADLINES, -5 * 24)).toBe(true);
  });

  test('finds a story by its rare words among many with the same common words', () => {
    const headlines = [
      'Toll scam texts impersonate Zephyr Turnpike',
      'Zephyr Turnpike warns of toll scam texts',
    ];

    expect(isMergedAfterBackground(headlines, 0)).toBe(true);
  });
});
