const NO_POSTINGS: readonly never[] = [];

/**
 * An inverted index with numbered partitions. Posting lists are ordered by `sequence`, so its state
 * depends only on the entries that it holds, not on the order of additions and removals.
 */
export class PostingIndex<Key, Entry extends { sequence: number }> {
  readonly #partitions = new Map<number, { postings: Map<Key, Entry[]>; entryCount: number }>();

  addEntry(partitionId: number, keys: readonly Key[], entry: Entry): void {
    const partition = this.#partitions.get(partitionId) ?? {
      postings: new Map<Key, Entry[]>(),
      entryCount: 0,
    };
    this.#partitions.set(partitionId, partition);
    partition.entryCount += 1;
    for (const key of keys) {
      const entries = partition.postings.get(key);
      if (entries) insertInSequence(entries, entry);
      else partition.postings.set(key, [entry]);
    }
  }

  /** The arguments must equal those of the `addEntry` call. */
  removeEntry(partitionId: number, keys: readonly Key[], entry: Entry): void {
    const partition = this.#partitions.get(partitionId);
    if (!partition) return;
    for (const key of keys) {
      const entries = partition.postings.get(key) ?? [];
      entries.splice(entries.indexOf(entry), 1);
      if (entries.length === 0) partition.postings.delete(key);
    }
    partition.entryCount -= 1;
    if (partition.entryCount === 0) this.#partitions.delete(partitionId);
  }

  getPostings(partitionId: number, key: Key): readonly Entry[] {
    return this.#partitions.get(partitionId)?.postings.get(key) ?? NO_POSTINGS;
  }

  countEntries(partitionId: number): number {
    return this.#partitions.get(partitionId)?.entryCount ?? 0;
  }
}

function insertInSequence<Entry extends { sequence: number }>(
  entries: Entry[],
  entry: Entry,
): void {
  let index = entries.length;
  while ((entries[index - 1]?.sequence ?? -1) > entry.sequence) index -= 1;
  if (index === entries.length) entries.push(entry);
  else entries.splice(index, 0, entry);
}
