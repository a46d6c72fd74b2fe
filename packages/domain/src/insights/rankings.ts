import type { Story } from '../stories/story';

export const RANKING_LENGTH = 10;

export type CountEntry<Key> = [key: Key, count: number];

export function sumCounts<Key>(countLists: readonly CountEntry<Key>[][]): CountEntry<Key>[] {
  const totals = new Map<Key, number>();
  for (const counts of countLists) {
    // Without a JIT, `for…of` and destructuring make this loop several times slower.
    counts.forEach((entry) => totals.set(entry[0], (totals.get(entry[0]) ?? 0) + entry[1]));
  }
  return [...totals];
}

/** Ties order by key, so the top ten of several top tens is the top ten of all their items. */
function selectTopItems<Item>(
  items: readonly Item[],
  limit: number,
  getValue: (item: Item) => number,
  getKey: (item: Item) => string,
): Item[] {
  // A typed array sorts without a comparator, which leaves few items for the slower sort below.
  const minValue = new Float64Array(items.map(getValue)).sort().at(-limit) ?? -Infinity;
  return items
    .filter((item) => getValue(item) >= minValue)
    .sort(
      (left, right) => getValue(right) - getValue(left) || (getKey(left) < getKey(right) ? -1 : 1),
    )
    .slice(0, limit);
}

/** Returns the `limit` entries with the highest counts, highest first. */
export function selectTopCounts<Key extends string>(
  counts: readonly CountEntry<Key>[],
  limit = Infinity,
): CountEntry<Key>[] {
  return selectTopItems(
    counts,
    limit,
    (entry) => entry[1],
    (entry) => entry[0],
  );
}

function selectTopStories(stories: readonly Story[], getValue: (story: Story) => number): Story[] {
  return selectTopItems(stories, RANKING_LENGTH, getValue, (story) => story.id);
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
