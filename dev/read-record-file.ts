import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

async function readText(filePath: string): Promise<string> {
  try {
    const bytes = await readFile(filePath);
    // TextDecoder removes a leading byte order mark.
    return new TextDecoder().decode(/\.gz$/i.test(filePath) ? gunzipSync(bytes) : bytes);
  } catch (error) {
    throw new Error(`cannot read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

function parseRecord(line: string, location: string): Record<string, unknown> {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`${location}: invalid JSON: ${(error as Error).message}`, { cause: error });
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error(`${location}: expected one JSON object per line`);
  }
  return value as Record<string, unknown>;
}

/**
 * Reads a UTF-8 JSON Lines file, which is gzipped if `filePath` ends in ".gz". Skips blank lines.
 * @throws If the file is unreadable or a line is not a JSON object, naming the file and the line.
 */
export async function readRecordFile(filePath: string): Promise<Record<string, unknown>[]> {
  const lines = (await readText(filePath)).split(/\r\n|\r|\n/);
  return lines.flatMap((line, index) =>
    line.trim() === '' ? [] : [parseRecord(line, `${filePath}, line ${index + 1}`)],
  );
}
