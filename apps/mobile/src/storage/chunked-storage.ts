/**
 * AsyncStorage for text of any length. Android stores a value above about 2 MB but cannot read it
 * back, so long text is stored in chunks and its own key holds the list of chunk keys.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

const MAX_CHUNK_BYTES = 512 * 1024;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = Math.floor(MAX_CHUNK_BYTES / 3);
const CHUNK_KEY_PREFIX = 'chunk/';

function getChunkKeyPrefix(key: string): string {
  return `${CHUNK_KEY_PREFIX}${encodeURIComponent(key)}/`;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Writes `text` under keys that differ from `existingChunkKeys`, and returns them one per line. */
async function writeChunks(
  key: string,
  text: string,
  existingChunkKeys: string[],
): Promise<string> {
  const prefix = getChunkKeyPrefix(key);
  const existingIndexes = existingChunkKeys.map((chunkKey) =>
    Number(chunkKey.slice(prefix.length)),
  );
  const firstIndex = Math.max(-1, ...existingIndexes) + 1;
  const chunks = new Map(
    splitText(text).map((chunk, index) => [`${prefix}${firstIndex + index}`, chunk]),
  );
  await AsyncStorage.multiSet([...chunks]);
  return [...chunks.keys()].join('\n');
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readText(key: string): Promise<string | null> {
  const text = await AsyncStorage.getItem(key);
  if (!text?.startsWith(CHUNK_KEY_PREFIX)) return text;
  const chunks = await Promise.all(
    text.split('\n').map((chunkKey) => AsyncStorage.getItem(chunkKey)),
  );
  return chunks.join('');
}

/**
 * Stores the JSON `text` under `key`, or removes the key if `text` is null. The single write to
 * `key` commits the change, so an interrupted call leaves the previous or the new text, whole.
 */
export async function writeText(key: string, text: string | null): Promise<void> {
  const obsoleteChunkKeys = await listKeys(getChunkKeyPrefix(key));
  if (text === null) await AsyncStorage.removeItem(key);
  else if (text.length <= MAX_CHUNK_LENGTH) await AsyncStorage.setItem(key, text);
  else await AsyncStorage.setItem(key, await writeChunks(key, text, obsoleteChunkKeys));
  if (obsoleteChunkKeys.length > 0) await AsyncStorage.multiRemove(obsoleteChunkKeys);
}
