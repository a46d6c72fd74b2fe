import { z } from 'zod';

import { setStorageFailure, storedValues } from '../../../../test/app/support/fake-async-storage';
import { createPersistedCollection } from './persisted-collection';

function createCounters() {
  return createPersistedCollection('counters', z.number());
}

function incrementCounter(counters, id) {
  return counters.update((records) => [[id, (records.get(id) ?? 0) + 1]]);
}

async function readStoredCounters() {
  const counters = createCounters();
  await counters.hydrate();
  return Object.fromEntries(counters.getRecords());
}

beforeEach(() => {
  storedValues.set('counters/first', '{"version":1,"data":10}');
  storedValues.set('counters/second', '{"version":1,"data":20}');
});

test('concurrent updates before hydration all apply to the stored value', async () => {
  const counters = createCounters();
  await Promise.all([1, 2, 3].map(() => incrementCounter(counters, 'first')));
  expect(await readStoredCounters()).toEqual({ first: 13, second: 20 });
});

test('a failed write rejects and leaves the state unchanged', async () => {
  const counters = createCounters();
  setStorageFailure((operation) => operation === 'write');
  await expect(incrementCounter(counters, 'first')).rejects.toThrow('simulated write failure');
  expect(counters.getRecords().get('first')).toBe(10);
});

test('an update writes nothing while the keys cannot be listed', async () => {
  setStorageFailure((operation) => operation === 'list');
  await expect(incrementCounter(createCounters(), 'first')).rejects.toThrow(
    'simulated list failure',
  );
  expect(storedValues.get('counters/first')).toBe('{"version":1,"data":10}');
});

describe('a record whose read fails', () => {
  beforeEach(() =>
    setStorageFailure((operation, key) => operation === 'read' && key === 'counters/first'),
  );

  test('does not prevent the others from loading', async () => {
    expect(await readStoredCounters()).toEqual({ second: 20 });
  });

  test('is not overwritten', async () => {
    await expect(incrementCounter(createCounters(), 'first')).rejects.toThrow('unreadable record');
  });

  test('is read again once the storage recovers', async () => {
    const counters = createCounters();
    await counters.hydrate();
    setStorageFailure(null);
    await incrementCounter(counters, 'first');
    expect(counters.getRecords().get('first')).toBe(11);
  });

  test('is removed by clear', async () => {
    await createCounters().clear();
    expect(storedValues.size).toBe(0);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a wrong type', '{"version":1,"data":"ten"}'],
  ['an unknown version', '{"version":2,"data":10}'],
])('a record with %s', (_, invalidText) => {
  beforeEach(() => void storedValues.set('counters/first', invalidText));

  test('does not prevent the others from loading', async () => {
    expect(await readStoredCounters()).toEqual({ second: 20 });
  });

  test('stays in storage when it is only read', async () => {
    await readStoredCounters();
    expect(storedValues.get('counters/first')).toBe(invalidText);
  });

  test('keeps a backup when its key is written again', async () => {
    await incrementCounter(createCounters(), 'first');
    expect(storedValues.get('invalid/counters/first')).toBe(invalidText);
  });
});
