export interface Partition<Key, Entry> {
  entriesByKey: Map<Key, Entry[]>;
  entryCount: number;
}

export interface Posting<Key, Entry> {
  partitionId: number;
  keys: readonly Key[];
  entry: Entry;
}

function insertInSequence<Entry extends { sequence: number }>(
  entries: Entry[],
  entry: Entry,
): void {
  const index = entries.findIndex((other) => other.sequence > entry.sequence);
  entries.splice(index === -1 ? entries.length : index, 0, entry);
}

function removeInPlace<Entry>(entries: Entry[], removedEntries: ReadonlySet<Entry>): void {
  let keptCount = 0;
  for (const entry of entries) {
    if (removedEntries.has(entry)) continue;
    entries[keptCount] = entry;
    keptCount += 1;
  }
  entries.length = keptCount;
}

/**
 * An inverted index with numbered partitions. The entries of a key are ordered by `sequence`, so
 * its state depends only on the entries that it holds, not on the order of additions and removals.
 */
export class PostingIndex<Key, Entry extends { sequence: number }> {
  readonly #partitionsById = new Map<number, Partition<Key, Entry>>();
  #maxSequence = 0;

  addPosting({ partitionId, keys, entry }: Posting<Key, Entry>): void {
    let partition = this.#partitionsById.get(partitionId);
    if (!partition) {
      partition = { entriesByKey: new Map(), entryCount: 0 };
      this.#partitionsById.set(partitionId, partition);
    }
    partition.entryCount += 1;
    this.#maxSequence = Math.max(this.#maxSequence, entry.sequence);
    for (const key of keys) {
      const entries = partition.entriesByKey.get(key);
      if (!entries) partition.entriesByKey.set(key, [entry]);
      else if (entry.sequence === this.#maxSequence) entries.push(entry);
      else insertInSequence(entries, entry);
    }
  }

  /** Takes many postings at once, so that a long list is rewritten once and not once per entry. */
  removePostings(postings: readonly Posting<Key, Entry>[]): void {
    const removedEntries = new Set(postings.map((posting) => posting.entry));
    const rewrittenLists = new Set<Entry[]>();
    for (const { partitionId, keys } of postings) {
      const partition = this.#partitionsById.get(partitionId);
      if (!partition) continue;
      for (const key of keys) {
        const entries = partition.entriesByKey.get(key);
        if (!entries || rewrittenLists.has(entries)) continue;
        rewrittenLists.add(entries);
        removeInPlace(entries, removedEntries);
        if (entries.length === 0) partition.entriesByKey.delete(key);
      }
      partition.entryCount -= 1;
      if (partition.entryCount === 0) this.#partitionsById.delete(partitionId);
    }
  }

  /** Returns the partitions among `partitionIds` that have entries. */
  listPartitions(partitionIds: readonly number[]): Partition<Key, Entry>[] {
    return partitionIds
      .map((partitionId) => this.#partitionsById.get(partitionId))
      .filter((partition) => partition !== undefined);
  }
}
