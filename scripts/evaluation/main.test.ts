import { execa } from 'execa';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { hashText } from '../../server/src/ingestion/hash-text';

const RECORDS = [
  { title: 'Acme settles Medicare fraud claims', labels: ['healthcare'], eventId: 'acme' },
  { title: 'First snow falls', labels: ['rates'], eventId: 'snow' },
  { title: 'Acme resolves Medicare fraud case', labels: ['healthcare'], eventId: 'other' },
].map((fields, index) => ({
  ...fields,
  date: '2026-03-03T14:00:00.000Z',
  url: `https://outlet-${index}.example/article?utm_source=feed`,
  domain: `outlet-${index}.example`,
  lang: 'en',
}));

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'evaluation-'));
});

afterAll(() => rm(directory, { recursive: true }));

function runEvaluation(...commandArguments: string[]) {
  return execa(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), ...commandArguments],
    { env: { INIT_CWD: directory }, reject: false },
  );
}

describe('a labelled, gzipped file', () => {
  let output: string;

  beforeAll(async () => {
    const text = RECORDS.map((record) => JSON.stringify(record)).join('\n');
    await writeFile(join(directory, 'rows.jsonl.gz'), gzipSync(text));
    output = (await runEvaluation('rows.jsonl.gz', '--predictions', 'output.jsonl', '--errors'))
      .stdout;
  });

  test('prints the metrics', () => {
    expect(output.replace(/ +/g, ' ').split('\n')).toEqual(
      expect.arrayContaining([
        'healthcare 1.000 (2/2) 1.000 (2/2)',
        'rates n/a 0.000 (0/1)',
        'All categories 1.000 (2/2) 0.667 (2/3)',
        'Duplicate rate 0.0% (0/1)',
        'Hidden-event rate 50.0% (1/2)',
      ]),
    );
  });

  test('lists the errors', () => {
    expect(output).toContain('expected rates, actual dropped: First snow falls');
    expect(output).toContain(`other: ${RECORDS[2].title}\n    merged with: ${RECORDS[0].title}`);
  });

  test("writes one prediction per row, with the row's own URL", async () => {
    const storyId = hashText('acme settles medicare fraud claims');
    const lines = (await readFile(join(directory, 'output.jsonl'), 'utf8')).trimEnd().split('\n');

    expect(lines.map((line) => JSON.parse(line))).toEqual([
      { url: RECORDS[0].url, category: 'healthcare', storyId },
      { url: RECORDS[1].url, category: null, storyId: null },
      { url: RECORDS[2].url, category: 'healthcare', storyId },
    ]);
  });
});

test('exits with status 1 and a one-line message for an empty file', async () => {
  await writeFile(join(directory, 'empty.jsonl'), '');

  expect(await runEvaluation('empty.jsonl')).toMatchObject({
    exitCode: 1,
    stderr: `${join(directory, 'empty.jsonl')} has no rows`,
  });
});
