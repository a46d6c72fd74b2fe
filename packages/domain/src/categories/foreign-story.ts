import { CATEGORIES, type CategoryKey } from './category';
import type { KeywordMatches } from './keyword-index';
import { FOREIGN_MULTINATIONAL } from './keywords/foreign-institutions';
import {
  FOREIGN_PARTY,
  FOREIGN_WAR,
  GLOBAL_CRYPTO_CASE,
  SANCTIONED_COUNTRY,
  US_LOCAL_USAGE,
} from './keywords/other-countries';
import {
  BILLION_DOLLAR_AMOUNT,
  CONSUMER_ADVICE,
  DOLLAR_AMOUNT,
} from './keywords/shared-vocabulary';
import { AMBIGUOUS_US_PARTY, US_COMPANY, US_PARTY } from './keywords/united-states';
import { getOutletRegion, type OutletRegion } from './outlet-region';

export const REGION_KEYWORD_LISTS = [
  US_PARTY,
  AMBIGUOUS_US_PARTY,
  US_COMPANY,
  US_LOCAL_USAGE,
  FOREIGN_PARTY,
  FOREIGN_MULTINATIONAL,
  SANCTIONED_COUNTRY,
  FOREIGN_WAR,
  GLOBAL_CRYPTO_CASE,
  CONSUMER_ADVICE,
  DOLLAR_AMOUNT,
  BILLION_DOLLAR_AMOUNT,
];

/** Countries whose outlets write their own currency with a bare "$". */
const OTHER_DOLLAR_SUFFIX = /\.(?:au|ca|hk|nz|sg)$/;

/** Deals, crypto cases and scam advice apply worldwide; a tax, rate or court story is national. */
function isGlobalTopic(category: CategoryKey, matches: KeywordMatches): boolean {
  if (category === 'scam_alerts') return matches.has(CONSUMER_ADVICE);
  return category === 'crypto' || CATEGORIES[category].group === 'big_money';
}

/** Decides by the outlet, for a headline that names no country. */
function isOutletHomeStory(
  category: CategoryKey,
  matches: KeywordMatches,
  hostname: string,
  outletRegion: OutletRegion,
): boolean {
  if (outletRegion !== 'international' && outletRegion !== 'foreign') return false;
  if (matches.has(US_COMPANY)) return false;
  if (matches.has(FOREIGN_MULTINATIONAL)) return true;

  const hasDollarAmount = matches.has(DOLLAR_AMOUNT) && !OTHER_DOLLAR_SUFFIX.test(hostname);
  const isGlobal = isGlobalTopic(category, matches);
  if (outletRegion === 'international') return !(isGlobal || hasDollarAmount);

  // Foreign outlets also state their own country's smaller deals in US dollars.
  const isDeal = category === 'mna' || category === 'tech_ai';
  if (isDeal && !matches.has(BILLION_DOLLAR_AMOUNT)) return true;
  return !(isGlobal && hasDollarAmount);
}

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
  if (outletRegion === 'us_local' && matches.has(US_LOCAL_USAGE)) return false;
  if (matches.has(AMBIGUOUS_US_PARTY)) {
    return outletRegion === 'foreign' && matches.has(FOREIGN_PARTY);
  }
  if (matches.has(FOREIGN_PARTY)) return true;
  const isWarEffect = category === 'rates' && matches.has(FOREIGN_WAR);
  if (matches.has(SANCTIONED_COUNTRY) && !isWarEffect) return category !== 'laundering_sanctions';
  return isOutletHomeStory(category, matches, hostname, outletRegion);
}
