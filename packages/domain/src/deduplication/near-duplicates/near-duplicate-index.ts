import {
  isWithinMergeWindow,
  MERGE_WINDOW_MS,
  type IndexedHeadline,
  type IndexedStory,
} from '../indexed-story';
import { PostingIndex, type Partition, type Posting } from '../posting-index';
import { estimateMissingTokenCount, type HashedHeadline } from './hash-headline';
import {
  calculateJaccardSimilarity,
  calculateMinSharedCount,
  listComparableSizes,
  MIN_JACCARD_SIMILARITY,
} from './jaccard-similarity';

/** The search ends after this many matches, because a story can have thousands of variants. */
const MAX_MATCH_COUNT = 8;
const PARTITIONS_PER_PERIOD = 1024;

/** A whole normalized headline, or the hash of one token. */
type Key = string | number;

/** A partition holds the headlines of one 48-hour period that have `tokenCount` distinct tokens. */
function getPartitionId(publishedTime: number, tokenCount: number): number {
  return Math.floor(publishedTime / MERGE_WINDOW_MS) * PARTITIONS_PER_PERIOD + tokenCount;
}

function createPosting(headline: IndexedHeadline): Posting<Key, IndexedHeadline> {
  const { normalizedHeadline, tokenHashes, publishedTime } = headline;
  return {
    partitionId: getPartitionId(publishedTime, tokenHashes.length),
    keys: [normalizedHeadline, ...tokenHashes],
    entry: headline,
  };
}

/** Tests whether `candidate` lacks at most `maxMissingCount` of `tokenHashes`. */
function hasEnoughTokens(
  candidate: HashedHeadline,
  tokenHashes: readonly number[],
  maxMissingCount: number,
): boolean {
  let missingCount = 0;
  for (const hash of tokenHashes) {
    if (!candidate.tokenHashes.includes(hash)) missingCount += 1;
    if (missingCount > maxMissingCount) return false;
  }
  return true;
}

/**
 * Finds equal headlines and those with a Jaccard similarity of at least 0.8, without approximation.
 */
export class NearDuplicateIndex {
  readonly #postings = new PostingIndex<Key, IndexedHeadline>();
  readonly #frequencyByTokenHash = new Map<number, number>();

  addHeadline(headline: IndexedHeadline): void {
    this.#postings.addPosting(createPosting(headline));
    this.#updateFrequencies(headline, 1);
  }

  removeHeadlines(headlines: readonly IndexedHeadline[]): void {
    this.#postings.removePostings(headlines.map(createPosting));
    for (const headline of headlines) this.#updateFrequencies(headline, -1);
  }

  /** Returns the stories within the merge window that have the same normalized headline. */
  listStoriesWithHeadline(headline: HashedHeadline, publishedTime: number): IndexedStory[] {
    const stories: IndexedStory[] = [];
    for (const partition of this.#listPartitions(publishedTime, headline.tokenHashes.length)) {
      for (const { story } of partition.entriesByKey.get(headline.normalizedHeadline) ?? []) {
        if (isWithinMergeWindow(story, publishedTime)) stories.push(story);
      }
    }
    return stories;
  }

  /** Returns the story within the merge window that has the most similar near duplicate. */
  findSimilarStory(headline: HashedHeadline, publishedTime: number): IndexedStory | undefined {
    const matches: { story: IndexedStory; similarity: number }[] = [];
    for (const { story, normalizedHeadline } of this.#iterateCandidates(headline, publishedTime)) {
      if (!isWithinMergeWindow(story, publishedTime)) continue;
      const similarity = calculateJaccardSimilarity(
        headline.normalizedHeadline,
        normalizedHeadline,
      );
      if (similarity >= MIN_JACCARD_SIMILARITY) matches.push({ story, similarity });
      if (matches.length === MAX_MATCH_COUNT) break;
    }
    return matches.sort((left, right) => right.similarity - left.similarity)[0]?.story;
  }

  /**
   * Yields the headlines that share enough token hashes, by prefix filtering: a headline that may
   * lack at most two of the tokens has one of any three, so the rarest three are enough to find it.
   */
  *#iterateCandidates(headline: HashedHeadline, publishedTime: number): Generator<IndexedHeadline> {
    const { tokenHashes } = headline;
    const tokens = tokenHashes
      .map((hash) => ({ hash, frequency: this.#frequencyByTokenHash.get(hash) ?? 0 }))
      .sort((left, right) => left.frequency - right.frequency);
    const hashesByRarity = tokens.map(({ hash }) => hash);
    const unseenCount = tokens.filter(({ frequency }) => frequency === 0).length;

    for (const size of listComparableSizes(tokens.length)) {
      const maxMissingCount = tokens.length - calculateMinSharedCount(tokens.length, size);
      if (unseenCount > maxMissingCount) break;
      for (const partition of this.#listPartitions(publishedTime, size)) {
        for (const hash of hashesByRarity.slice(unseenCount, maxMissingCount + 1)) {
          for (const candidate of partition.entriesByKey.get(hash) ?? []) {
            if (estimateMissingTokenCount(headline, candidate) > maxMissingCount) continue;
            if (hasEnoughTokens(candidate, hashesByRarity, maxMissingCount)) yield candidate;
          }
        }
      }
    }
  }

  /** Returns the partitions for `tokenCount` in the period of `publishedTime` and its neighbors. */
  #listPartitions(publishedTime: number, tokenCount: number): Partition<Key, IndexedHeadline>[] {
    const partitionId = getPartitionId(publishedTime, tokenCount);
    return this.#postings.listPartitions([
      partitionId - PARTITIONS_PER_PERIOD,
      partitionId,
      partitionId + PARTITIONS_PER_PERIOD,
    ]);
  }

  #updateFrequencies({ tokenHashes }: HashedHeadline, increment: number): void {
    for (const hash of tokenHashes) {
      const frequency = (this.#frequencyByTokenHash.get(hash) ?? 0) + increment;
      if (frequency === 0) this.#frequencyByTokenHash.delete(hash);
      else this.#frequencyByTokenHash.set(hash, frequency);
    }
  }
}
