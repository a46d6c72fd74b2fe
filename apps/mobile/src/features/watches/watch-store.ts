import type { Story } from '@dollar-docket/domain/stories/story';
import { watchSchema, watchTermSchema, type Watch } from '@dollar-docket/domain/watches/watch';
import { findWatchError } from '@dollar-docket/domain/watches/validate-watch';
import { mergeWatchMatches, watchMatchSchema } from '@dollar-docket/domain/watches/watch-matches';
import { z } from 'zod';

import { createPersistedCollection } from '../../storage/persisted-collection';
import { getFeed } from '../feed/feed-store';

export type WatchDraft = Pick<Watch, 'id' | 'term' | 'matchType' | 'matchField' | 'notify'>;

/** Keyed by watch id. */
export const watches = createPersistedCollection('watches', watchSchema);
/** Keyed by watch id. Each list is ordered newest first. */
export const watchMatches = createPersistedCollection('watch-matches', z.array(watchMatchSchema));

function storeMatches(
  targetWatches: readonly Watch[],
  stories: readonly Story[],
  matchedAt: string,
): Promise<void> {
  return watchMatches.update((records) =>
    targetWatches.flatMap((watch) => {
      const storedMatches = records.get(watch.id) ?? [];
      const matches = mergeWatchMatches(watch, storedMatches, stories, matchedAt);
      const isUnchanged =
        matches.length === storedMatches.length &&
        matches.every((match, index) => match.story === storedMatches[index]?.story);
      return isUnchanged ? [] : [[watch.id, matches] as const];
    }),
  );
}

/** Adds the matches among `stories` to every watch. New matches are unread. */
export function recordWatchMatches(stories: readonly Story[]): Promise<void> {
  return storeMatches([...watches.getRecords().values()], stories, new Date().toISOString());
}

/** Returns the message for the user if `draft` is invalid, a duplicate or over the limit. */
export function findDraftError(draft: WatchDraft): string | undefined {
  const otherWatches = [...watches.getRecords().values()].filter((watch) => watch.id !== draft.id);
  return findWatchError(draft, otherWatches);
}

/**
 * Adds or replaces a watch that passed `findDraftError`. Stories that already
 * match count as read.
 */
export async function saveWatch(draft: WatchDraft): Promise<void> {
  const now = new Date().toISOString();
  const watch: Watch = {
    createdAt: now,
    lastViewedAt: now,
    serverSubscribed: false,
    ...watches.getRecords().get(draft.id),
    ...draft,
    term: watchTermSchema.parse(draft.term),
  };
  await watches.update(() => [[watch.id, watch]]);
  await storeMatches([watch], getFeed()?.stories ?? [], watch.lastViewedAt);
}

export async function deleteWatch(watchId: string): Promise<void> {
  await watches.update(() => [[watchId, null]]);
  await watchMatches.update(() => [[watchId, null]]);
}

export function markWatchViewed(watchId: string): Promise<void> {
  return watches.update((records) => {
    const watch = records.get(watchId);
    return watch ? [[watchId, { ...watch, lastViewedAt: new Date().toISOString() }]] : [];
  });
}
