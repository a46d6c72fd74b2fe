import { groupBy } from '@dollar-docket/domain/collections/group-by';
import type { StoryText } from '@dollar-docket/domain/stories/folded-story-text';
import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';

import { getWatchIndexToken, listIndexTokens } from '../devices/watch-index-token';

/** The texts of one story in one match field: its headlines, or the names of its sources. */
export interface TextChange {
  storyId: string;
  changedAt: Date;
  scannedTexts: string[];
  currentTexts: string[];
}

interface TermMatches {
  term: string;
  indexToken: string;
  /** Most recently changed first. */
  storyIds: string[];
  /** The `changedAt` of each element of `storyIds`. */
  changeTimes: Date[];
}

interface IndexedChange extends Pick<TextChange, 'storyId' | 'changedAt'> {
  token: string;
  scannedStory: StoryText;
  addedStory: StoryText;
}

type ChangeIndex = Map<string, IndexedChange[]>;

/** Each text fills both fields that a matcher reads, so the result suits either match field. */
function createStoryText(texts: readonly string[]): StoryText {
  return { headline: '', sources: texts.map((text) => ({ name: text, headline: text, url: '' })) };
}

/** Maps each token of a text that has not been scanned to the stories that gained it. */
export function buildChangeIndex(changes: readonly TextChange[]): ChangeIndex {
  const indexedChanges = changes.flatMap(({ storyId, changedAt, scannedTexts, currentTexts }) => {
    const addedTexts = currentTexts.filter((text) => !scannedTexts.includes(text));
    const scannedStory = createStoryText(scannedTexts);
    const addedStory = createStoryText(addedTexts);
    const tokens = [...new Set(addedTexts.flatMap(listIndexTokens))];
    return tokens.map((token) => ({ token, storyId, changedAt, scannedStory, addedStory }));
  });
  return groupBy(indexedChanges, (change) => change.token);
}

/** Returns the stories that match `criteria` for the first time, so no story matches twice. */
export function findWatchMatches(changeIndex: ChangeIndex, criteria: WatchCriteria): TermMatches {
  const findMatchingSource = createWatchMatcher(criteria);
  const indexToken = getWatchIndexToken(criteria);
  const changes = (changeIndex.get(indexToken) ?? [])
    .filter(
      (change) => findMatchingSource(change.addedStory) && !findMatchingSource(change.scannedStory),
    )
    .sort((left, right) => right.changedAt.getTime() - left.changedAt.getTime());
  return {
    term: criteria.term,
    indexToken,
    storyIds: changes.map((change) => change.storyId),
    changeTimes: changes.map((change) => change.changedAt),
  };
}
