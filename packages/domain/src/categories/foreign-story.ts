import { CATEGORIES, type CategoryKey } from './category';
import type { KeywordMatches } from './keyword-index';
import {
  FOREIGN_PARTY,
  FOREIGN_WAR,
  GLOBAL_CRYPTO_CASE,
  SANCTIONED_COUNTRY,
} from './keywords/other-countries';
import { CONSUMER_WARNING, DOLLAR_AMOUNT } from './keywords/shared-vocabulary';
import { US_COMPANY, US_PARTY } from './keywords/united-states';
import { getOutletRegion } from './outlet-region';

export const REGION_KEYWORD_LISTS = [
  US_PARTY,
  US_COMPANY,
  FOREIGN_PARTY,
  SANCTIONED_COUNTRY,
  FOREIGN_WAR,
  GLOBAL_CRYPTO_CASE,
  CONSUMER_WARNING,
  DOLLAR_AMOUNT,
];

/** Countries whose outlets write their own currency with a bare "$". */
const OTHER_DOLLAR_SUFFIX = /\.(?:au|ca|hk|nz|sg)$/;

/** Returns whether the headline or its outlet points to another country, with no US party. */
export function isForeignStory(
  category: CategoryKey,
  matches: KeywordMatches,
  hostname: string,
): boolean {
  if (matches.has(US_PARTY)) return false;
  const isBigMoney = CATEGORIES[category].group === 'big_money';
  if (isBigMoney && matches.has(US_COMPANY)) return false;
  if (category === 'crypto' && matches.has(GLOBAL_CRYPTO_CASE)) return false;

  const outletRegion = getOutletRegion(hostname);
  if (outletRegion === 'us_government') return false;
  if (matches.has(FOREIGN_PARTY)) return true;
  const isWarEffect = category === 'rates' && matches.has(FOREIGN_WAR);
  if (matches.has(SANCTIONED_COUNTRY) && !isWarEffect) return category !== 'laundering_sanctions';
  if (outletRegion === 'unknown' || matches.has(US_COMPANY)) return false;

  // The headline names no country. Deals, crypto cases and scam advice apply worldwide, whereas
  // an outlet's unqualified tax, rate or court story is about its home country.
  const isGlobalTopic =
    isBigMoney ||
    category === 'crypto' ||
    (category === 'scam_alerts' && matches.has(CONSUMER_WARNING));
  const hasDollarAmount = matches.has(DOLLAR_AMOUNT) && !OTHER_DOLLAR_SUFFIX.test(hostname);
  return outletRegion === 'international'
    ? !(isGlobalTopic || hasDollarAmount)
    : !(isGlobalTopic && hasDollarAmount);
}
