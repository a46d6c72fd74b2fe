import type { CategoryKey } from './category';
import type { KeywordMatches } from './keyword-index';
import { FOREIGN_PARTY, SANCTIONED_COUNTRY } from './keywords/other-countries';
import { DOLLAR_AMOUNT } from './keywords/shared-vocabulary';
import { US_COMPANY, US_PARTY } from './keywords/united-states';
import { getOutletRegion } from './outlet-region';

export const REGION_KEYWORD_LISTS = [
  US_PARTY,
  US_COMPANY,
  FOREIGN_PARTY,
  SANCTIONED_COUNTRY,
  DOLLAR_AMOUNT,
];

/** Returns whether the headline or its outlet points to another country, with no US party. */
export function isForeignStory(
  category: CategoryKey,
  matches: KeywordMatches,
  hostname: string,
): boolean {
  const outletRegion = getOutletRegion(hostname);
  if (outletRegion === 'us_government' || matches.has(US_PARTY)) return false;

  const isDeal = category === 'mna' || category === 'tech_ai';
  if (isDeal && matches.has(US_COMPANY)) return false;
  if (matches.has(FOREIGN_PARTY)) return true;
  if (category === 'crypto') return false;
  if (matches.has(SANCTIONED_COUNTRY)) return category !== 'laundering_sanctions';
  if (category === 'celebrity_homes' && matches.has(DOLLAR_AMOUNT)) return false;
  return outletRegion === 'foreign' && !matches.has(US_COMPANY);
}
