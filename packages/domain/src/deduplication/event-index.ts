import { millisecondsInDay } from 'date-fns/constants';

import { isMergeBlocked } from './blocking-rules';
import { getAmountKey, type HeadlineProfile } from './headline-profile';
import { isWithinMergeWindow, type IndexedHeadline, type IndexedStory } from './indexed-story';
import { calculateMatchScore, MIN_MATCH_SCORE } from './match-score';
import { PostingIndex } from './posting-index';
import { selectTopKeys } from './select-top-keys';

/** UTC days relative to the article's. Candidates are read nearest day first. */
const CANDIDATE_DAY_OFFSETS = [0, -1, 1, -2, 2];
const STATISTICS_DAY_OFFSETS = [...CANDIDATE_DAY_OFFSETS, -3, -4];
/** Added to the size of the window, so that a nearly empty index considers every term rare. */
const PRIOR_HEADLINE_COUNT = 200;
const MAX_SCANNED_POSTING_COUNT = 256;
const MAX_CANDIDATE_COUNT = 6;
/** Among matches, favors the larger story, so that two stories about one event do not both grow. */
const PREFERENCE_PER_DOUBLING = 0.05;

function listPostingKeys({ terms, amountsUsd }: HeadlineProfile): string[] {
  return [...terms.map((term) => term.text), ...amountsUsd.map(getAmountKey)];
}

/** Omits the keys of earlier headlines, so the length of a posting list is a number of stories. */
function listNewPostingKeys({ profiles }: IndexedStory, profile: HeadlineProfile): string[] {
  const earlierKeys = new Set(
    profiles.slice(0, profiles.indexOf(profile)).flatMap(listPostingKeys),
  );
  return listPostingKeys(profile).filter((key) => !earlierKeys.has(key));
}

function getUtcDay(time: number): number {
  return Math.floor(time / millisecondsInDay);
}

/** Finds the story that reports the same event as a differently worded headline. */
export class EventIndex {
  readonly #postings = new PostingIndex<string, IndexedHeadline>();

  /** `profile` must be in `headline.story.profiles`, here and in `removeHeadline`. */
  addHeadline(headline: IndexedHeadline, profile: HeadlineProfile): void {
    const keys = listNewPostingKeys(headline.story, profile);
    this.#postings.addEntry(getUtcDay(headline.publishedTime), keys, headline);
  }

  removeHeadline(headline: IndexedHeadline, profile: HeadlineProfile): void {
    const keys = listNewPostingKeys(headline.story, profile);
    this.#postings.removeEntry(getUtcDay(headline.publishedTime), keys, headline);
  }

  findMatchingStory(profile: HeadlineProfile, publishedTime: number): IndexedStory | undefined {
    const rarityByKey = this.#calculateRarities(profile, getUtcDay(publishedTime));
    const matches = this.#listCandidates(rarityByKey, publishedTime).flatMap((story) => {
      const ageMs = Math.abs(publishedTime - story.earliestTime);
      const score = calculateMatchScore(profile, story.profiles, ageMs, rarityByKey);
      if (score < MIN_MATCH_SCORE || isMergeBlocked(profile, story.profiles)) return [];
      return { story, rank: score + PREFERENCE_PER_DOUBLING * Math.log2(story.profiles.length) };
    });
    return matches.sort((left, right) => right.rank - left.rank)[0]?.story;
  }

  /** Returns the inverse document frequency of each key, scaled to 1 for a key of at most one story. */
  #calculateRarities(profile: HeadlineProfile, day: number): Map<string, number> {
    const days = STATISTICS_DAY_OFFSETS.map((offset) => day + offset);
    const headlineCount = days.reduce(
      (count, windowDay) => count + this.#postings.countEntries(windowDay),
      PRIOR_HEADLINE_COUNT,
    );
    const rarityByKey = new Map<string, number>();
    for (const key of listPostingKeys(profile)) {
      const storyCount = days.reduce(
        (count, windowDay) => count + this.#postings.getPostings(windowDay, key).length,
        0,
      );
      rarityByKey.set(key, 1 - Math.log(Math.max(1, storyCount)) / Math.log(headlineCount));
    }
    return rarityByKey;
  }

  /** Returns the stories with the highest total rarity of shared keys, reading the rarest keys first. */
  #listCandidates(rarityByKey: Map<string, number>, publishedTime: number): IndexedStory[] {
    const day = getUtcDay(publishedTime);
    const totalByStory = new Map<IndexedStory, number>();
    let remainingCount = MAX_SCANNED_POSTING_COUNT;
    for (const key of selectTopKeys(rarityByKey, rarityByKey.size)) {
      const rarity = rarityByKey.get(key) ?? 0;
      for (const offset of CANDIDATE_DAY_OFFSETS) {
        if (remainingCount === 0) break;
        const postings = this.#postings.getPostings(day + offset, key).slice(-remainingCount);
        remainingCount -= postings.length;
        for (const { story } of postings) {
          if (!isWithinMergeWindow(story, publishedTime)) continue;
          totalByStory.set(story, (totalByStory.get(story) ?? 0) + rarity);
        }
      }
    }
    return selectTopKeys(totalByStory, MAX_CANDIDATE_COUNT);
  }
}
