import { expect, test } from 'vitest';

import { categorizeHeadline } from './categorize-headline';

test.each([
  ['a country', 'Mayor in Spain charged with bribery', 'ledger.example'],
  ['an institution', 'HMRC widens tax fraud inquiry', 'ledger.example'],
  ['a currency', 'Builder admits £2m tax fraud', 'ledger.example'],
  ['a one-letter currency', 'Banker denies N2.5bn money laundering', 'ledger.example'],
  ['a central bank', 'CBK cuts interest rate', 'ledger.example'],
  ['a legal term', 'Court remands clerk over bribery', 'ledger.example'],
  ['a region that contains a US name', 'Peru opens Latin American bribery case', 'ledger.example'],
  [
    'a country beside an ambiguous US term',
    'Greek clerk admits social security fraud',
    'ledger.gr',
  ],
  ['a country at a US station', 'Mayor in Spain charged with bribery', 'wxyz.com'],
  ['a multinational', 'Renault weighs merger', 'ft.com'],
  ['a small deal in a foreign outlet', 'Fintech startup raises $12 million', 'ledger.in'],
  ['a local warning', 'Police warn of parking scam', 'bbc.co.uk'],
  ['a country beside US dollars', 'Thai actor admits US$3 million tax evasion', 'ledger.example'],
  ['a sanctioned country', 'Russian general arrested for bribery', 'ledger.example'],
  ['a local crypto case', 'Greek police break up crypto scam', 'ledger.example'],
  ['a foreign outlet', 'Builder admits $2m tax fraud', 'ledger.co.nz'],
  ['an outlet with its own dollar', 'Acme to acquire Globex for $40 million', 'ledger.com.au'],
  ['an international outlet', 'Lenders raise mortgage rates again', 'theguardian.com'],
])('drops a story identified as foreign by %s', (_evidence, headline, hostname) => {
  expect(categorizeHeadline(headline, hostname)).toEqual({ status: 'dropped', reason: 'foreign' });
});

test.each([
  ['a US party beside another country', 'U.S. charges French banker with bribery', 'ledger.fr'],
  ['a US agency in a foreign outlet', 'FBI warns of toll text scam', 'ledger.co.uk'],
  ['a state named after a country', 'New Mexico clerk charged with bribery', 'ledger.example'],
  ['a US government outlet', 'Canadian Man Admits Money Laundering', 'justice.gov'],
  ['a namesake town at a US station', 'Manchester man admits tax fraud', 'wxyz.com'],
  ['a nationality at a US station', 'Chinese national admits money laundering', 'wxyz.com'],
  ['an ambiguous US term', 'Georgia man admits role in Nigerian scam', 'ledger.example'],
  ['a US company in a deal', 'Microsoft to acquire German software maker', 'ledger.de'],
  ['a dollar deal in a foreign outlet', 'Acme to acquire Globex for $4 billion', 'ledger.in'],
  ['a dollar amount in an international outlet', 'Acme CFO admits $2m tax fraud', 'ft.com'],
  ['general scam advice', 'How to spot a delivery scam', 'bbc.co.uk'],
  ['a global crypto case', 'Hackers steal $90M from Japanese crypto exchange', 'ledger.example'],
  ['a target of sanctions', 'Shipper fined for evading Iran sanctions', 'ledger.example'],
  ['a war as the cause of a rate change', 'Iran war lifts mortgage rates', 'ledger.example'],
])('keeps a story with %s', (_evidence, headline, hostname) => {
  expect(categorizeHeadline(headline, hostname).status).toBe('categorized');
});
