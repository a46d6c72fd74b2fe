import { expect, test } from 'vitest';

import { PostingIndex } from './posting-index';

function createPosting(sequence: number, keys: string[], partitionId = 1) {
  return { partitionId, keys, entry: { sequence } };
}

test('orders the entries of a key by sequence, whatever the order of addition', () => {
  const index = new PostingIndex();
  for (const sequence of [3, 1, 2]) index.addPosting(createPosting(sequence, ['fraud']));

  expect(index.listPartitions([1])[0].entriesByKey.get('fraud')).toEqual([
    { sequence: 1 },
    { sequence: 2 },
    { sequence: 3 },
  ]);
});

test('releases the keys and partitions that a removal empties', () => {
  const index = new PostingIndex();
  const removedPostings = [createPosting(1, ['fraud', 'acme']), createPosting(2, ['fraud'], 2)];
  for (const posting of [...removedPostings, createPosting(3, ['fraud'])])
    index.addPosting(posting);

  index.removePostings(removedPostings);

  expect(index.listPartitions([1, 2])).toEqual([
    { entriesByKey: new Map([['fraud', [{ sequence: 3 }]]]), entryCount: 1 },
  ]);
});
