import { stemmer } from 'stemmer';

import { normalizeHeadline } from '../../headlines/normalize-headline';
import { COMMON_WORDS, UNCOMMON_WORDS } from '../vocabulary/dictionary';
import { STOP_WORDS } from '../vocabulary/stop-words';
import { listLexiconEntries, type LexiconEntry } from './lexicon';

export interface Word {
  /** Normalized, without a possessive suffix. */
  text: string;
  stem: string;
  isCapitalized: boolean;
  /** The next word is capitalized whether or not it is a name. */
  endsSentence: boolean;
  isStopWord: boolean;
  isCommon: boolean;
  isInDictionary: boolean;
  lexiconEntries: readonly LexiconEntry[];
}

const CHUNK_SEPARATOR = /[\s/\u2010-\u2015-]/;
const POSSESSIVE_SUFFIX = /['\u2019]s\b/gi;
const SENTENCE_END = /[.:?!]$/;
const MAX_CACHED_CHUNK_COUNT = 30_000;

/** Normalizing and stemming dominate the cost of a headline, and most words recur. */
const wordsByChunk = new Map<string, Word[]>();

function analyzeChunk(chunk: string): Word[] {
  const normalizedChunk = normalizeHeadline(chunk.replace(POSSESSIVE_SUFFIX, ''));
  if (normalizedChunk === '') return [];

  return normalizedChunk.split(' ').map((text) => {
    const stem = stemmer(text);
    return {
      text,
      stem,
      isCapitalized: chunk !== chunk.toLowerCase(),
      endsSentence: SENTENCE_END.test(chunk),
      isStopWord: STOP_WORDS.has(text),
      isCommon: COMMON_WORDS.has(text),
      isInDictionary: COMMON_WORDS.has(text) || UNCOMMON_WORDS.has(text),
      lexiconEntries: listLexiconEntries(stem),
    };
  });
}

/** Splits `headline` into words, and looks each one up in the vocabulary. */
export function analyzeWords(headline: string): Word[] {
  if (wordsByChunk.size > MAX_CACHED_CHUNK_COUNT) wordsByChunk.clear();

  const words: Word[] = [];
  for (const chunk of headline.split(CHUNK_SEPARATOR)) {
    let chunkWords = wordsByChunk.get(chunk);
    if (!chunkWords) {
      chunkWords = analyzeChunk(chunk);
      wordsByChunk.set(chunk, chunkWords);
    }
    for (const word of chunkWords) words.push(word);
  }
  return words;
}
