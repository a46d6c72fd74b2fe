import { expect, test } from 'vitest';

import { getOutletRegion } from './outlet-region';

test.each([
  ['www.justice.gov', 'us_government'],
  ['www.theguardian.com', 'international'],
  ['bbc.co.uk', 'international'],
  ['ledger.com.au', 'foreign'],
  ['tax.gov.uk', 'foreign'],
  ['ledger.com.co', 'foreign'],
  ['army.mil.co', 'foreign'],
  ['en.ledger.com', 'foreign'],
  ['news.inquirer.net', 'foreign'],
  ['inquirer.com', 'unknown'],
  ['uk.ledger.com', 'international'],
  ['www.wxyz.com', 'us_local'],
  ['fox5ledger.com', 'us_local'],
  ['ghanaledger.com', 'foreign'],
  ['hong-kong-ledger.example', 'foreign'],
  ['indialedger.com', 'foreign'],
  ['indianaledger.com', 'unknown'],
  ['ledger.co', 'unknown'],
  ['ledger.tv', 'unknown'],
  ['ledger.us', 'unknown'],
])('classifies %s as %s', (hostname, expectedRegion) => {
  expect(getOutletRegion(hostname)).toBe(expectedRegion);
});
