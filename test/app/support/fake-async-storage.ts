/** Android's cursor window: a larger value can be written but not read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

type FailurePredicate = (operation: 'list' | 'read' | 'write', key: string) => boolean;

export const storedValues = new Map<string, string>();

let shouldFail: FailurePredicate | null = null;

/** Makes each storage operation for which `predicate` returns true reject. Null restores them. */
export function setStorageFailure(predicate: FailurePredicate | null): void {
  shouldFail = predicate;
}

function checkOperation(...[operation, key]: Parameters<FailurePredicate>): void {
  if (shouldFail?.(operation, key)) throw new Error(`simulated ${operation} failure: key=${key}`);
}

/** An in-memory AsyncStorage with Android's size limit, whose batch calls are not atomic. */
export const fakeAsyncStorage = {
  async getAllKeys() {
    checkOperation('list', '');
    return [...storedValues.keys()];
  },
  async getItem(key: string) {
    checkOperation('read', key);
    const value = storedValues.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },
  async setItem(key: string, value: string) {
    checkOperation('write', key);
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    storedValues.set(key, Buffer.from(value).toString());
  },
  async removeItem(key: string) {
    checkOperation('write', key);
    storedValues.delete(key);
  },
  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await fakeAsyncStorage.setItem(key, value);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) await fakeAsyncStorage.removeItem(key);
  },
};
