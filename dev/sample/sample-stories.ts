import type { CategoryKey } from '@dollar-docket/domain/categories/category';

import benefits from './stories/benefits.json';
import bribery from './stories/bribery.json';
import celebrityHomes from './stories/celebrity-homes.json';
import crypto from './stories/crypto.json';
import healthcare from './stories/healthcare.json';
import investmentPonzi from './stories/investment-ponzi.json';
import launderingSanctions from './stories/laundering-sanctions.json';
import mna from './stories/mna.json';
import rates from './stories/rates.json';
import refunds from './stories/refunds.json';
import scamAlerts from './stories/scam-alerts.json';
import taxChanges from './stories/tax-changes.json';
import taxCustoms from './stories/tax-customs.json';
import techAi from './stories/tech-ai.json';

/** One fictional event. */
export interface SampleStory {
  /** The age of the first article at startup. A story with a negative age is published later. */
  ageHours: number;
  /** The outlet of the first article. The other articles take the next entries of OUTLET_NAMES. */
  firstOutlet: string;
  /** One article per headline, each from a different outlet. */
  headlines: string[];
  /** The number of additional outlets that repeat the first headline verbatim. */
  reprintCount?: number;
}

export const OUTLET_NAMES = [
  'Harbor Ledger',
  'Gulf Dispatch',
  'Prairie Post',
  'Market Courier',
  'Lakeside Herald',
  'Valley Signal',
  'Capitol Lantern',
  'Summit Examiner',
  'Ironbridge Times',
  'Coastline Journal',
  'Redwood Bulletin',
  'Tri-County Beacon',
  'Mesa Sentinel',
  'Granite Wire',
  'Bayfront Observer',
  'Canal Street Report',
  'Northgate Tribune',
  'Delta Chronicle',
  'Pinehill Gazette',
  'Riverbend Record',
];

export const SAMPLE_STORIES: Record<CategoryKey, SampleStory[]> = {
  tax_customs: taxCustoms,
  healthcare,
  benefits,
  investment_ponzi: investmentPonzi,
  crypto,
  laundering_sanctions: launderingSanctions,
  bribery,
  scam_alerts: scamAlerts,
  tax_changes: taxChanges,
  rates,
  refunds,
  mna,
  tech_ai: techAi,
  celebrity_homes: celebrityHomes,
};
