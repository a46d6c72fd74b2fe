import { expect, test } from 'vitest';

import { getOutletRegion } from './outlet-region';

test.each([
  ['www.justice.gov', 'us_government'],
  ['www.theguardian.com', 'international'],
  ['bbc.co.uk', 'international'],
  ['ledger.com.au', 'foreign'],
  ['tax.gov.uk', 'foreign'],
  ['ledger.com.co', 'foreign'],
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
