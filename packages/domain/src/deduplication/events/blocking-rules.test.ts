import { describe, expect, test } from 'vitest';

import { createArticle } from '../../../../../test/support/article-factory';
import {
  clusterArticles,
  clusterHeadlines,
  type HeadlinePair,
} from '../../../../../test/support/cluster-articles';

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
