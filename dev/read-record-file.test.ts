import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

import { readRecordFile } from './read-record-file';

const CLEAN_TEXT = '{"title":"Nuñez admits fraud"}\n{"title":"Acme\u2028settles"}\n';
const EXPECTED_RECORDS = [{ title: 'Nuñez admits fraud' }, { title: 'Acme\u2028settles' }];

async function writeTemporaryFile(fileName, content) {
  const directory = await mkdtemp(join(tmpdir(), 'record-file-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

test.each([
  ['LF line endings', 'records.jsonl', CLEAN_TEXT],
  ['CRLF line endings', 'records.jsonl', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['no final newline', 'records.jsonl', CLEAN_TEXT.trimEnd()],
  ['blank lines', 'records.jsonl', `\n${CLEAN_TEXT.replaceAll('\n', '\n \t\n')}`],
  ['a byte order mark', 'records.jsonl', `\ufeff${CLEAN_TEXT}`],
  ['gzip compression', 'records.jsonl.gz', gzipSync(`\ufeff${CLEAN_TEXT}`)],
])('reads the same records from a file with %s', async (_description, fileName, content) => {
  const filePath = await writeTemporaryFile(fileName, content);

  expect(await readRecordFile(filePath)).toEqual(EXPECTED_RECORDS);
});

test.each([
  ['{"title":', 'invalid JSON'],
  ['[{"title":"Acme"}]', 'expected one JSON object per line'],
  ['null', 'expected one JSON object per line'],
])('names the file and the line number of the line %s', async (line, expectedReason) => {
  const filePath = await writeTemporaryFile('records.jsonl', `{}\n\n${line}\n`);

  await expect(readRecordFile(filePath)).rejects.toThrow(`${filePath}, line 3: ${expectedReason}`);
});

test('names a .gz file that is not gzipped', async () => {
  const filePath = await writeTemporaryFile('records.jsonl.gz', CLEAN_TEXT);

  await expect(readRecordFile(filePath)).rejects.toThrow(`cannot read ${filePath}`);
});

test('names a missing file', async () => {
  await expect(readRecordFile('missing.jsonl')).rejects.toThrow('cannot read missing.jsonl');
});
