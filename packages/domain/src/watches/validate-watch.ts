import { foldWatchTerm } from './match-watch';
import { MAX_WATCH_COUNT, watchTermSchema, type WatchCriteria } from './watch';

/** Returns the message for the user if a watch with `criteria` cannot join `otherWatches`. */
export function findWatchError(
  criteria: WatchCriteria,
  otherWatches: readonly WatchCriteria[],
): string | undefined {
  const { error } = watchTermSchema.safeParse(criteria.term);
  if (error) return error.issues[0]?.message;

  const foldedTerm = foldWatchTerm(criteria);
  const isDuplicate = otherWatches.some(
    (watch) => watch.matchField === criteria.matchField && foldWatchTerm(watch) === foldedTerm,
  );
  if (isDuplicate) return 'Already watching';
  if (otherWatches.length >= MAX_WATCH_COUNT) {
    return `You can have up to ${MAX_WATCH_COUNT} watches. Delete one to add another.`;
  }
  return undefined;
}
