import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { readJsonLines } from './read-json-lines';

const NO_LIMITS = { maxBytes: Infinity, maxLineCount: Infinity, maxLineLength: Infinity };

async function* splitBytes(text, chunkSize) {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield bytes.subarray(offset, offset + chunkSize);
  }
}

async function readValues(text, limits = {}, chunkSize = 3) {
  const values = [];
  await readJsonLines(splitBytes(text, chunkSize), { ...NO_LIMITS, ...limits }, (value) =>
    values.push(value),
  );
  return values;
}

test('returns each value within maxLineLength, for any chunk size', async () => {
  const valuesArbitrary = fastCheck.array(fastCheck.string({ unit: 'grapheme' }));
  const sizeArbitrary = fastCheck.integer({ min: 1, max: 40 });

  await fastCheck.assert(
    fastCheck.asyncProperty(
      valuesArbitrary,
      sizeArbitrary,
      sizeArbitrary,
      async (values, chunkSize, maxLineLength) => {
        const lines = values.map((value) => JSON.stringify(value));

        expect(await readValues(lines.join('\n'), { maxLineLength }, chunkSize)).toStrictEqual(
          values.map((value, index) => (lines[index].length <= maxLineLength ? value : undefined)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('ignores a byte order mark, carriage returns and blank lines', async () => {
  expect(await readValues('\ufeff1\r\n\r\n \n2\r\n')).toStrictEqual([1, 2]);
});

test('returns undefined for a malformed line and continues', async () => {
  expect(await readValues('1\n{"title":\n2')).toStrictEqual([1, undefined, 2]);
});

test('accepts input exactly at its limits', async () => {
  expect(await readValues('1\n2\n', { maxBytes: 4, maxLineCount: 2 })).toStrictEqual([1, 2]);
});

test.each([
  [{ maxBytes: 3 }, 'file exceeds maxBytes=3'],
  [{ maxLineCount: 1 }, 'file exceeds maxLineCount=1'],
])('rejects input beyond %o', async (limits, expectedMessage) => {
  await expect(readValues('1\n2\n', limits)).rejects.toThrow(expectedMessage);
});
