import { describe, expect, test } from 'vitest';

import { createArticle } from '../../../../test/support/article-factory';
import type { Article } from '../articles/article';
import type { CategoryKey } from '../categories/category';
import { StoryIndex } from './story-index';

type HeadlinePair = [description: string, CategoryKey, string, string];

/** Returns, for each article, the index of the first article of its story. */
function clusterArticles(articles: Article[]) {
  const index = new StoryIndex((text) => text);
  const storyIds = articles.map((article) => index.assignArticleToStory(article).storyId);
  return storyIds.map((storyId) => storyIds.indexOf(storyId));
}

/** Publishes `headlines` one hour apart, each at its own outlet. */
function clusterHeadlines(category: CategoryKey, headlines: string[]) {
  return clusterArticles(
    headlines.map((headline, hour) => createArticle(headline, { category, hour })),
  );
}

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

describe('blocking rules', () => {
  // The second headline has the form "{compatible|conflicting}", so the rule alone decides each case.
  describe.each<HeadlinePair>([
    [
      'amount',
      'healthcare',
      'Acme settles Medicare fraud case for $40M',
      'Acme to pay {$44|$90} million over Medicare fraud',
    ],
    [
      'state',
      'healthcare',
      'Ohio doctor sentenced in $2M Medicare fraud',
      '{Ohio|Texas} physician sentenced for $2 million Medicare scheme',
    ],
    [
      'city',
      'healthcare',
      'Dayton doctor sentenced in $2M Medicare fraud',
      '{Ohio|Toledo} physician sentenced for $2 million Medicare scheme',
    ],
    [
      'country',
      'laundering_sanctions',
      'Treasury sanctions Iranian oil tankers',
      'US blacklists ships carrying oil from {Iran|Venezuela}',
    ],
    [
      'company',
      'tech_ai',
      'Harbor Raises $25 Million for AI Payroll Software',
      '{Harbor|Orbit} raises $25M to automate payroll with AI',
    ],
    [
      'takeover target',
      'mna',
      'Acme to buy Northwind for $2 billion',
      'Acme agrees to acquire {Northwind|Contoso} in $2B deal',
    ],
    [
      'co-defendant',
      'benefits',
      'Okafor sentenced in Bright Meals nutrition fraud',
      '{Okafor|Lindqvist} sentenced for role in Bright Meals scheme',
    ],
    [
      'sole name',
      'investment_ponzi',
      'SEC charges Acme with accounting fraud',
      '{Acme|Northwind} accused of accounting fraud by the SEC',
    ],
    [
      'legal stage',
      'tax_customs',
      'Acme founder charged with payroll tax evasion',
      'Founder of Acme {indicted for|pleads guilty to} evading payroll taxes',
    ],
    [
      'prison term',
      'bribery',
      'Acme executive sentenced to 30 months for bribery',
      'Former Acme executive gets {three|nine} years over bribes',
    ],
    [
      'defendant gender',
      'benefits',
      'Ohio man charged with SNAP fraud',
      'Ohio {man|woman} indicted in food stamp fraud case',
    ],
    [
      'defendant title',
      'tax_customs',
      'Acme CFO charged with tax fraud',
      'Acme {CFO|CEO} indicted over fraudulent taxes',
    ],
    [
      'defendant occupation',
      'healthcare',
      'Ohio doctor convicted of hospice fraud',
      'Ohio {physician|nurse} found guilty in hospice scheme',
    ],
    [
      'deal stage',
      'mna',
      'Acme in talks to buy Northwind',
      'Acme {weighs|agrees to} takeover of Northwind',
    ],
    [
      'sanction direction',
      'laundering_sanctions',
      'US imposes sanctions on Belarus potash exporter',
      'Treasury {slaps|lifts} sanctions on Belarusian potash firm',
    ],
    [
      'rate direction',
      'rates',
      'Mortgage rates rise for third straight week',
      'Average mortgage rate {climbs|falls} for a third week',
    ],
    [
      'rate',
      'rates',
      'Average mortgage rate reaches 6.38% this week',
      'Mortgage rates average {6.4|6.7} percent',
    ],
    [
      'rate product',
      'rates',
      'Best CD rates from online banks',
      'Online banks offer the best {CD|savings} rates',
    ],
    [
      'price index',
      'rates',
      'Inflation cooled in February as energy costs fell',
      '{Consumer|Producer} prices cooled in February on cheaper energy',
    ],
    [
      'edition date',
      'rates',
      'Mortgage rates hold steady on March 3, 2026',
      'Mortgage rates for Mar. {3|4}, 2026: steady again',
    ],
  ])('%s', (_description, category, first, template) => {
    const ALTERNATIVES = /\{(.*)\|(.*)\}/;

    test('merges a compatible value', () => {
      expect(clusterHeadlines(category, [first, template.replace(ALTERNATIVES, '$1')])).toEqual([
        0, 0,
      ]);
    });

    test('separates a conflicting value', () => {
      expect(clusterHeadlines(category, [first, template.replace(ALTERNATIVES, '$2')])).toEqual([
        0, 1,
      ]);
    });
  });

  test('separates cases with different cities and amounts', () => {
    const headlines = [
      'Dayton preparer sentenced in $2 million tax fraud',
      'Tulsa preparer sentenced in $9 million tax fraud',
    ];

    expect(clusterHeadlines('tax_customs', headlines)).toEqual([0, 1]);
  });

  test('does not connect conflicting headlines through one that omits the attribute', () => {
    const headlines = [
      'Acme founder charged with payroll tax evasion',
      'Payroll tax evasion case ensnares founder of Acme',
      'Founder of Acme admits evading payroll taxes',
    ];

    expect(clusterHeadlines('tax_customs', headlines)).toEqual([0, 0, 2]);
  });

  test('separates a crime from a deal that involves the same companies', () => {
    const articles = [
      createArticle('Acme announces takeover of Northwind', { category: 'mna' }),
      createArticle('Insider trading preceded Acme takeover of Northwind', {
        category: 'investment_ponzi',
      }),
    ];

    expect(clusterArticles(articles)).toEqual([0, 1]);
  });

  test('reads "today" in a rate report as the day of publication in Eastern time', () => {
    const articles = [
      createArticle('Mortgage rates today: 30-year loans hold steady', { category: 'rates' }),
      createArticle("Today's 30-year mortgage rate is steady", { category: 'rates', hour: 12 }),
      createArticle('30-year mortgage holds steady today', { category: 'rates', hour: 20 }),
    ];

    expect(clusterArticles(articles)).toEqual([0, 0, 2]);
  });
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
