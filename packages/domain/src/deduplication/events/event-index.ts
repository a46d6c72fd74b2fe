import { getEpochDay } from '../../time/epoch-day';
import { isWithinMergeWindow, type IndexedHeadline, type IndexedStory } from '../indexed-story';
import { PostingIndex, type Partition, type Posting } from '../posting-index';
import type { HeadlineProfile } from '../profiles/headline-profile';
import { getAmountId } from '../profiles/term';
import { selectTopKeys } from '../select-top-keys';
import { isMergeBlocked } from './blocking-rules';
import type { RarityById } from './event-similarity';
import { calculateMatchScore, MIN_MATCH_SCORE } from './match-score';

/** UTC days relative to the article's. Candidates are read nearest day first. */
const CANDIDATE_DAY_OFFSETS = [0, -1, 1, -2, 2];
const STATISTICS_DAY_OFFSETS = [-4, -3, -2, -1, 0, 1, 2];
/** Added to the size of the window, so that a nearly empty index considers every term rare. */
const PRIOR_HEADLINE_COUNT = 200;
const MAX_SCANNED_POSTING_COUNT = 64;
const MAX_CANDIDATE_COUNT = 4;
/** Among matches, favors the larger story, so that two stories about one event do not both grow. */
const PREFERENCE_PER_DOUBLING = 0.05;

function listKeys({ termIds, amountsUsd }: HeadlineProfile): number[] {
  return termIds.concat(amountsUsd.map(getAmountId));
}

/** Omits the keys of the story's earlier headlines, so a key has at most one entry per story. */
function createPosting(
  headline: IndexedHeadline,
  profile: HeadlineProfile,
): Posting<number, IndexedHeadline> {
  const { profiles } = headline.story;
  const earlierKeys = profiles.slice(0, profiles.indexOf(profile)).flatMap(listKeys);
  return {
    partitionId: getEpochDay(headline.publishedTime),
    keys: listKeys(profile).filter((key) => !earlierKeys.includes(key)),
    entry: headline,
  };
}

/** Finds the story that reports the same event as a differently worded headline. */
export class EventIndex {
  readonly #postings = new PostingIndex<number, IndexedHeadline>();

  /** Ignores a headline without a profile, as does `removeHeadlines`. */
  addHeadline(headline: IndexedHeadline): void {
    if (headline.profile) this.#postings.addPosting(createPosting(headline, headline.profile));
  }

  removeHeadlines(headlines: readonly IndexedHeadline[]): void {
    this.#postings.removePostings(
      headlines.flatMap((headline) =>
        headline.profile ? createPosting(headline, headline.profile) : [],
      ),
    );
  }

  findMatchingStory(profile: HeadlineProfile, publishedTime: number): IndexedStory | undefined {
    const rarityById = this.#calculateRarities(profile, publishedTime);
    const sharedRarityByStory = this.#sumSharedRarities(rarityById, publishedTime);
    const rankByStory = new Map<IndexedStory, number>();
    for (const story of selectTopKeys(sharedRarityByStory, MAX_CANDIDATE_COUNT)) {
      const ageMs = Math.abs(publishedTime - story.earliestTime);
      const score = calculateMatchScore(profile, story.profiles, ageMs, rarityById);
      if (score < MIN_MATCH_SCORE || isMergeBlocked(profile, story.profiles)) continue;
      rankByStory.set(story, score + PREFERENCE_PER_DOUBLING * Math.log2(story.profiles.length));
    }
    return selectTopKeys(rankByStory, 1)[0];
  }

  #listDays(publishedTime: number, dayOffsets: number[]): Partition<number, IndexedHeadline>[] {
    const day = getEpochDay(publishedTime);
    return this.#postings.listPartitions(dayOffsets.map((offset) => day + offset));
  }

  /** Returns the inverse document frequency of each key, scaled to 1 for a key of one story. */
  #calculateRarities(profile: HeadlineProfile, publishedTime: number): RarityById {
    const days = this.#listDays(publishedTime, STATISTICS_DAY_OFFSETS);
    const headlineCount = days.reduce((sum, day) => sum + day.entryCount, PRIOR_HEADLINE_COUNT);
    const rarityById = new Map<number, number>();
    for (const key of listKeys(profile)) {
      let storyCount = 0;
      for (const day of days) storyCount += day.entriesByKey.get(key)?.length ?? 0;
      rarityById.set(key, 1 - Math.log(Math.max(1, storyCount)) / Math.log(headlineCount));
    }
    return rarityById;
  }

  /**
   * Returns the total rarity of the keys that each story in the window shares. It reads the rarest
   * keys first, and stops at the first list that would exceed `MAX_SCANNED_POSTING_COUNT`.
   */
  #sumSharedRarities(rarityById: RarityById, publishedTime: number): Map<IndexedStory, number> {
    const days = this.#listDays(publishedTime, CANDIDATE_DAY_OFFSETS);
    const totalByStory = new Map<IndexedStory, number>();
    let scannedCount = 0;
    for (const [key, rarity] of [...rarityById].sort((left, right) => right[1] - left[1])) {
      for (const day of days) {
        const headlines = day.entriesByKey.get(key) ?? [];
        scannedCount += headlines.length;
        if (scannedCount > MAX_SCANNED_POSTING_COUNT) return totalByStory;
        for (const { story } of headlines) {
          if (!isWithinMergeWindow(story, publishedTime)) continue;
          totalByStory.set(story, (totalByStory.get(story) ?? 0) + rarity);
        }
      }
    }
    return totalByStory;
  }
}
