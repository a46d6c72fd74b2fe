import { normalizeHeadline } from '../../headlines/normalize-headline';
import { hashToken } from '../hash-token';

const MASK_BIT_COUNT = 30;

export interface HashedHeadline {
  normalizedHeadline: string;
  /** One per distinct token. */
  tokenHashes: number[];
  /** A Bloom filter of `tokenHashes`, with one bit per token. */
  tokenMask: number;
}

export function createTokenSet(normalizedHeadline: string): Set<string> {
  return new Set(normalizedHeadline.split(' '));
}

export function hashHeadline(headline: string): HashedHeadline {
  const normalizedHeadline = normalizeHeadline(headline);
  const tokenHashes = [...createTokenSet(normalizedHeadline)].map(hashToken);
  const tokenMask = tokenHashes.reduce((mask, hash) => mask | (1 << (hash % MASK_BIT_COUNT)), 0);
  return { normalizedHeadline, tokenHashes, tokenMask };
}

/** Returns a lower bound on the number of tokens of `headline` that `other` lacks. */
export function estimateMissingTokenCount(headline: HashedHeadline, other: HashedHeadline): number {
  let bitCount = 0;
  for (let mask = headline.tokenMask & ~other.tokenMask; mask !== 0; mask &= mask - 1)
    bitCount += 1;
  return bitCount;
}
