import { expect, test } from 'vitest';

import { parseOptions } from './parse-options';

test('resolves both paths against the working directory', () => {
  expect(
    parseOptions(['rows.jsonl', '--predictions', '../output.jsonl', '--errors'], '/data/news'),
  ).toEqual({
    inputPath: '/data/news/rows.jsonl',
    predictionsPath: '/data/output.jsonl',
    listsErrors: true,
  });
});

test.each([
  [[], 'expected one FILE, received 0'],
  [['first.jsonl', 'second.jsonl'], 'expected one FILE, received 2'],
  [['rows.jsonl', '--verbose'], "Unknown option '--verbose'"],
  [['rows.jsonl', '--predictions'], 'argument missing'],
  [['rows.jsonl', '--predictions', './rows.jsonl'], 'OUTPUT_FILE would overwrite FILE'],
])('rejects %j with the reason and the usage line', (commandArguments, reason) => {
  expect(() => parseOptions(commandArguments, '/data')).toThrow(new RegExp(`${reason}.*\nUsage: `));
});
