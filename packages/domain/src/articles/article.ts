import type { CategoryKey } from '../categories/category';

/** An aggregator record that passed validation, sanitizing and categorization. */
export interface Article {
  url: string;
  /** The registrable domain, which identifies the outlet. */
  outletDomain: string;
  /** Equals `outletDomain` when the aggregator knows no name. */
  outletName: string;
  headline: string;
  /** Never later than `firstSeenAt`. */
  publishedAt: Date;
  firstSeenAt: Date;
  category: CategoryKey;
  matchedKeywords: string[];
  amountText: string | null;
  amountUsd: number | null;
}
