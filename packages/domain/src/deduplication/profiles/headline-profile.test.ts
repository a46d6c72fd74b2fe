import { expect, test } from 'vitest';

import { createArticle } from '../../../../../test/support/article-factory';
import { normalizeHeadline } from '../../headlines/normalize-headline';
import { createHeadlineProfile } from './headline-profile';

test.each([
  ['Senate takes up overdraft fee cap', 'legislation'],
  ['State senator charged with bribery', undefined],
  ['Congressman admits tax evasion', undefined],
  ['Treasury eases shipping sanctions', 'reversal'],
  ['Mortgage rate eases to 6.1%', undefined],
  ['Retailers slam sales tax increase', 'reaction'],
  ['Sales tax increase would cost jobs, study finds', 'study'],
])('%j reports the development %s', (headline, expected) => {
  const profile = createHeadlineProfile(createArticle(headline), normalizeHeadline(headline));
  expect(profile.development).toBe(expected);
});
