import { normalizeHeadline } from '../../headlines/normalize-headline';
import { hashToken } from '../hash-token';

export interface HashedHeadline {
  normalizedHeadline: string;
  /** One per distinct token. */
  tokenHashes: number[];
}

export function createTokenSet(normalizedHeadline: string): Set<string> {
  return new Set(normalizedHeadline.split(' '));
}

export function hashHeadline(headline: string): HashedHeadline {
  const normalizedHeadline = normalizeHeadline(headline);
  const tokenHashes = [...createTokenSet(normalizedHeadline)].map(hashToken);
  return { normalizedHeadline, tokenHashes };
}
