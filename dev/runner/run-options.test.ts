import { resolve } from 'node:path';
import { expect, test } from 'vitest';

import { parseRunOptions } from './run-options';

test('defaults to the sample and the development entry', () => {
  expect(parseRunOptions([], '/')).toEqual({ newsSource: { type: 'sample' }, isNative: false });
});

test('combines --live with --native', () => {
  expect(parseRunOptions(['--live', '--native'], '/')).toEqual({
    newsSource: { type: 'live' },
    isNative: true,
  });
});

test('resolves the replay file against workingDirectory', () => {
  expect(parseRunOptions(['--replay', '../news.jsonl'], '/home/project').newsSource).toEqual({
    type: 'replay',
    filePath: resolve('/home/news.jsonl'),
  });
});

test.each(['--replay', '--replay news.jsonl --live', '--unknown', 'news.jsonl'])(
  'rejects "%s" with the usage line',
  (commandLine) => {
    expect(() => parseRunOptions(commandLine.split(' '), '/')).toThrow('Usage: npm run dev');
  },
);
