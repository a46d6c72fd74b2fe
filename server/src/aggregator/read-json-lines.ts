export interface JsonLinesLimits {
  maxBytes: number;
  maxLineCount: number;
  maxLineLength: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Passes the value of each non-blank line of UTF-8 `chunks` to `onValue`, or undefined if the line
 * is malformed or exceeds `maxLineLength`. Holds one chunk and one line in memory.
 * @throws If the input exceeds `maxBytes` or `maxLineCount`.
 */
export async function readJsonLines(
  chunks: AsyncIterable<Uint8Array>,
  { maxBytes, maxLineCount, maxLineLength }: JsonLinesLimits,
  onValue: (value: unknown) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  let byteCount = 0;
  let lineCount = 0;
  let partialLine = '';

  function processLine(line: string): void {
    lineCount += 1;
    if (lineCount > maxLineCount) throw new Error(`file exceeds maxLineCount=${maxLineCount}`);
    if (line.length > maxLineLength) onValue(undefined);
    else if (line.trim() !== '') onValue(parseJson(line));
  }

  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Error(`file exceeds maxBytes=${maxBytes}`);
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    // One character beyond the limit is enough to recognize an overlong line when it ends.
    partialLine = (lines.pop() ?? '').slice(0, maxLineLength + 1);
    lines.forEach(processLine);
  }
  if (partialLine !== '') processLine(partialLine);
}
