import { setStorageFailure, storedValues } from '../../../../test/app/support/fake-async-storage';
import { readText, writeText } from './chunked-storage';

const PREVIOUS_TEXT = JSON.stringify('p'.repeat(400_000));
const NEXT_TEXT = JSON.stringify('n'.repeat(600_000));

test.each(['', 'x'])(
  'long text with surrogate pairs after the prefix %j is read back unchanged',
  async (prefix) => {
    const text = JSON.stringify(prefix + '💰'.repeat(600_000));
    await writeText('key', text);
    expect((await readText('key')) === text).toBe(true);
  },
);

test('no stored value exceeds 512 KB', async () => {
  await writeText('key', JSON.stringify('€'.repeat(1_000_000)));
  const byteCounts = [...storedValues.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512 * 1024);
});

test('removing a key removes its chunks', async () => {
  await writeText('key', PREVIOUS_TEXT);
  await writeText('key', NEXT_TEXT);
  await writeText('key', null);
  expect(storedValues.size).toBe(0);
});

describe.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a write that is interrupted after %i operations',
  (operationLimit) => {
    beforeEach(async () => {
      await writeText('key', PREVIOUS_TEXT);
      let operationCount = 0;
      setStorageFailure((operation) => operation === 'write' && operationCount++ >= operationLimit);
      await expect(writeText('key', NEXT_TEXT)).rejects.toThrow('simulated');
      setStorageFailure(null);
    });

    test('leaves the previous or the next text, whole', async () => {
      expect([PREVIOUS_TEXT, NEXT_TEXT].includes(await readText('key'))).toBe(true);
    });

    test('leaves no chunk after the following write', async () => {
      await writeText('key', '1');
      expect([...storedValues.keys()]).toEqual(['key']);
    });
  },
);
