import type { Story } from '../stories/story';

export const RANKING_LENGTH = 10;

export type CountEntry<Key> = [key: Key, count: number];

export function sumCounts<Key>(
  countLists: readonly Iterable<CountEntry<Key>>[],
): CountEntry<Key>[] {
  const totals = new Map<Key, number>();
  for (const counts of countLists) {
    // Without a JIT, destructuring each entry doubles the time of this loop.
    for (const entry of counts) totals.set(entry[0], (totals.get(entry[0]) ?? 0) + entry[1]);
  }
  return [...totals];
}

/** Orders by count, highest first, then by key. */
export function sortByCount<Key extends string>(
  counts: readonly CountEntry<Key>[],
): CountEntry<Key>[] {
  return [...counts].sort((left, right) => right[1] - left[1] || (left[0] < right[0] ? -1 : 1));
}

/** Ties order by id, so the top ten of several top tens is the top ten of all their stories. */
function selectTopStories(stories: readonly Story[], getValue: (story: Story) => number): Story[] {
  return [...stories]
    .sort((left, right) => getValue(right) - getValue(left) || (left.id < right.id ? -1 : 1))
    .slice(0, RANKING_LENGTH);
}

export function selectLargestAmounts(stories: readonly Story[]): Story[] {
  return selectTopStories(
    stories.filter((story) => story.amountUsd !== null),
    (story) => story.amountUsd ?? 0,
  );
}

export function selectMostCovered(stories: readonly Story[]): Story[] {
  return selectTopStories(stories, (story) => story.sources.length);
}
