import { normalizeHeadline } from '../headlines/normalize-headline';

export interface HashedHeadline {
  normalizedHeadline: string;
  /** One per distinct token. Numbers take less memory than strings and compare faster. */
  tokenHashes: number[];
}

/** Returns the FNV-1a hash of `token`, shortened to 30 bits so that V8 stores it unboxed. */
function hashToken(token: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < token.length; index += 1) {
    hash = Math.imul(hash ^ token.charCodeAt(index), 0x01000193);
  }
  return hash >>> 2;
}

export function createTokenSet(normalizedHeadline: string): Set<string> {
  return new Set(normalizedHeadline.split(' '));
}

export function hashHeadline(headline: string): HashedHeadline {
  const normalizedHeadline = normalizeHeadline(headline);
  return {
    normalizedHeadline,
    tokenHashes: [...createTokenSet(normalizedHeadline)].map(hashToken),
  };
}
